import type { Filter, ListQuery } from '@/domain/core/listQuery';

interface TaskFilter {
  /** Null for everyone's. */
  assigneeId: string | null;
  done: boolean;
}

export function tasksQuery({ assigneeId, done }: TaskFilter): ListQuery<'tasks'> {
  const where: Filter<'tasks'>[] = [['done', '==', done]];
  if (assigneeId) where.push(['assigneeId', '==', assigneeId]);
  return { collection: 'tasks', where, orderBy: ['dueAt', done ? 'desc' : 'asc'] };
}
