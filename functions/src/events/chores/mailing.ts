import { eventCancellation, planChange, reminder, type Notice } from '@/domain/events/notices';
import { reminderDueAt, reminderStaleAt } from '@/domain/events/reminders';
import { holdsSeat, isOn } from '@/domain/events/seats';
import type { GuestStatus, LiveEvent, Registration, ReminderKind } from '@/domain/events/types';

import type { Changes } from '../../core/changes';
import { readList } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { tellGuest } from '../guestMessages';
import { logGuestActivity, signalStatus } from '../statusEffects';
import { inLine, withContacts, type Guest } from '../records';
import type { Chore, MailingTask } from './schedule';

const GUESTS_PER_COMMIT = 100;
const STILL_COMING: GuestStatus[] = ['going', 'attended', 'waiting'];

interface Mailing {
  groups: GuestStatus[];
  /** Null passes this guest by. */
  noticeFor: (registration: Registration) => Notice | null;
}

function reminderMailing(tenant: Tenant, event: LiveEvent, kind: ReminderKind): Mailing | null {
  const isTimely = isOn(event, tenant.now()) && tenant.now() < reminderStaleAt(kind, event);
  if (!isTimely || !event.reminders[kind].isOn) return null;
  const notice = reminder(event, kind);
  const dueAt = reminderDueAt(kind, event);
  return {
    groups: ['going'],
    noticeFor: ({ seatedAt }) => ((seatedAt ?? 0) < dueAt ? notice : null),
  };
}

/** Null if the task has lost its point since it was scheduled. */
function mailingFor(tenant: Tenant, event: LiveEvent, task: MailingTask): Mailing | null {
  switch (task.kind) {
    case 'remind':
      return reminderMailing(tenant, event, task.reminder);
    case 'announceChange':
      if (!isOn(event, tenant.now())) return null;
      return {
        groups: STILL_COMING,
        noticeFor: ({ place, status }) =>
          place <= task.lastPlace ? planChange(event, task.change, holdsSeat(status)) : null,
      };
    case 'announceCancellation':
      return {
        groups: STILL_COMING,
        noticeFor: ({ status }) => eventCancellation(holdsSeat(status)),
      };
    case 'message':
      return { groups: [task.group], noticeFor: () => task.notice };
  }
}

/** Guests of a cancelled event keep their status, but sequences treat them as cancelled. */
async function releaseGuest(tenant: Tenant, changes: Changes, event: LiveEvent, guest: Guest) {
  const { contact, registration } = guest;
  logGuestActivity(tenant, changes, { event, contactId: contact.id }, { verb: 'Event cancelled:' });
  await signalStatus(tenant, changes, {
    contact,
    registration: { ...registration, status: 'cancelled' },
  });
}

/** Stages the messages for the next guests in line. Returns the place to go on from, if any. */
export async function mailNextGuests(
  tenant: Tenant,
  changes: Changes,
  event: LiveEvent,
  { id: cause, afterPlace, task }: Chore & { task: MailingTask },
): Promise<number | null> {
  const mailing = mailingFor(tenant, event, task);
  if (!mailing) return null;
  const page = await readList(
    inLine(tenant, event.id, mailing.groups).startAfter(afterPlace).limit(GUESTS_PER_COMMIT),
  );
  const guests = await withContacts(tenant, page);
  const sentByMemberId = task.kind === 'message' ? task.memberId : undefined;
  for (const guest of guests) {
    const notice = mailing.noticeFor(guest.registration);
    if (notice) tellGuest(tenant, changes, { event, guest, notice, cause, sentByMemberId });
  }
  if (task.kind === 'announceCancellation') {
    await Promise.all(guests.map((guest) => releaseGuest(tenant, changes, event, guest)));
  }
  return page[GUESTS_PER_COMMIT - 1]?.place ?? null;
}
