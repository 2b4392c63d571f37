import type { Timestamp } from 'firebase-admin/firestore';

import type { Instant } from '@/domain/core/time';
import type { ChangeOfPlan } from '@/domain/events/content';
import type { Notice } from '@/domain/events/notices';
import { reminderDueAt } from '@/domain/events/reminders';
import {
  REMINDER_KINDS,
  type GuestStatus,
  type LiveEvent,
  type ReminderKind,
} from '@/domain/events/types';

import type { Changes } from '../../core/changes';
import { privateCollection } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { idFrom } from '../../core/tokens';

export type MailingTask =
  | { kind: 'remind'; reminder: ReminderKind }
  /** `lastPlace` leaves out whoever signed up after the change. */
  | { kind: 'announceChange'; change: ChangeOfPlan; lastPlace: number }
  | { kind: 'announceCancellation' }
  | { kind: 'message'; messageId: string; group: GuestStatus; notice: Notice; memberId: string };

export type Task = MailingTask | { kind: 'fillSeats' } | { kind: 'markNoShows' } | { kind: 'end' };

/** Work on an event that is due later or grows with its guests. It is staged with its cause. */
export interface Chore {
  id: string;
  workspaceId: string;
  eventId: string;
  task: Task;
  status: 'due' | 'done';
  dueAt: Instant;
  /** The guests up to this place in line have been seen to. */
  afterPlace: number;
  expireAt: Timestamp | null;
}

/** An event has one chore of each kind, and one for each reminder and each message. */
export function choreDoc(tenant: Tenant, eventId: string, task: Task) {
  const reminder = task.kind === 'remind' ? task.reminder : '';
  const messageId = task.kind === 'message' ? task.messageId : '';
  const id = idFrom(eventId, task.kind, reminder, messageId);
  return privateCollection<Chore>(tenant, 'eventChores').doc(id);
}

export function newChore(tenant: Tenant, eventId: string, task: Task): Chore {
  return {
    id: choreDoc(tenant, eventId, task).id,
    workspaceId: tenant.workspace.id,
    eventId,
    task,
    status: 'due',
    dueAt: tenant.now(),
    afterPlace: 0,
    expireAt: null,
  };
}

/** Takes the place of the same chore if there is one, which then starts from the top. */
export function scheduleChore(
  tenant: Tenant,
  changes: Changes,
  eventId: string,
  task: Task,
  dueAt = tenant.now(),
) {
  changes.set(choreDoc(tenant, eventId, task), { ...newChore(tenant, eventId, task), dueAt });
}

export function scheduleReminders(tenant: Tenant, changes: Changes, event: LiveEvent) {
  for (const reminder of REMINDER_KINDS) {
    const task: Task = { kind: 'remind', reminder };
    const dueAt = reminderDueAt(reminder, event);
    if (dueAt > tenant.now()) scheduleChore(tenant, changes, event.id, task, dueAt);
    else changes.delete(choreDoc(tenant, event.id, task));
  }
}
