import type { Instant } from '@/domain/core/time';

export const PRIORITIES = ['low', 'normal', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];
export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

export const MAX_TASK_TITLE_LENGTH = 200;

export interface Task {
  id: string;
  title: string;
  assigneeId: string;
  /** Always the assignee, under the name by which the rules know a document's owner. */
  ownerId: string;
  /** Null when a sequence made the task. */
  authorId: string | null;
  sequenceName: string | null;
  contactId: string | null;
  contactName: string | null;
  /** Only its day in the workspace's zone counts. */
  dueAt: Instant;
  priority: Priority;
  done: boolean;
  createdAt: Instant;
}

export interface TaskCollections {
  tasks: Task;
}
