import { dayOf, type Instant } from '@/domain/core/time';
import type { Member } from '@/domain/workspaces/types';

import type { Task } from './types';

export const DUE_GROUP_LABELS = { overdue: 'Overdue', today: 'Today', later: 'Later' };
export type DueGroup = keyof typeof DUE_GROUP_LABELS;

/** A task is due for the whole of its day, so it turns overdue at the workspace's midnight. */
export function dueGroupOf(dueAt: Instant, zone: string, now: Instant): DueGroup {
  const dueDay = dayOf(dueAt, zone);
  const today = dayOf(now, zone);
  if (dueDay === today) return 'today';
  return dueDay < today ? 'overdue' : 'later';
}

export function mayEditTask(task: Task, member: Member): boolean {
  return member.role === 'owner' || member.id === task.assigneeId || member.id === task.authorId;
}
