import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { truncate } from '@/domain/core/text';
import {
  doorGuestOf,
  MAX_DOOR_LIST,
  mayFinishAttendance,
  VERDICTS,
  type Scan,
  type Verdict,
} from '@/domain/events/attendance';

import { atomically } from '../core/changes';
import { doc, pagesOf, readData } from '../core/documents';
import type { Caller, Tenant } from '../core/server';
import { startChore } from './chores/run';
import { scheduleChore } from './chores/schedule';
import { moveGuest } from './moveGuest';
import { readUncancelledEvent, registrationsOf } from './records';

const DOOR_NAME_LENGTH = 50;

export function checkIn(tenant: Tenant, registrationId: string, how: string, at = tenant.now()) {
  return moveGuest(tenant, registrationId, {
    from: ['going', 'noShow'],
    to: 'attended',
    patch: { attendedAt: Math.min(at, tenant.now()) },
    entry: { verb: 'Attended', detail: how },
  });
}

export async function scanTicket(caller: Caller, input: InputOf<'scanTicket'>): Promise<Scan> {
  const { eventId, registrationId, at } = input;
  const [registration] = await Promise.all([
    readData(doc(caller, 'registrations', registrationId)),
    readUncancelledEvent(caller, eventId),
  ]);
  if (registration?.eventId !== eventId) {
    return { verdict: registration ? 'otherEvent' : 'unknown', name: null, attendedAt: null };
  }
  const how = `Checked in by ${caller.member.displayName}`;
  const { before } = await checkIn(caller, registrationId, how, at);
  return {
    verdict: VERDICTS[before.status],
    name: before.contactName,
    attendedAt: before.attendedAt,
  };
}

async function undoCheckIn(caller: Caller, input: InputOf<'setAttendance'>) {
  const { eventId, registrationId, at } = input;
  const { attendanceFinishedAt } = (await readUncancelledEvent(caller, eventId)).data();
  await moveGuest(caller, registrationId, {
    from: ['attended'],
    to: attendanceFinishedAt === null ? 'going' : 'noShow',
    // An undo that waited in an outbox must not erase a check-in that was made after it.
    onlyIf: (event, { attendedAt }) => event.id === eventId && (attendedAt ?? 0) <= at,
    patch: { attendedAt: null },
    entry: { verb: 'Check-in undone for', detail: `By ${caller.member.displayName}` },
  });
}

export async function setAttendance(caller: Caller, input: InputOf<'setAttendance'>) {
  if (!input.isPresent) return undoCheckIn(caller, input);
  const { verdict, name } = await scanTicket(caller, input);
  if (verdict === 'welcome' || verdict === 'alreadyIn') return;
  const problems: Partial<Record<Verdict, string>> = {
    waiting: `${name} is on the waitlist, and was not checked in`,
    cancelled: `${name} had cancelled, and was not checked in`,
  };
  throw new Refusal(
    'failed-precondition',
    problems[verdict] ?? 'A ticket was not on the guest list',
  );
}

export async function getDoorList(caller: Caller, { eventId }: InputOf<'getDoorList'>) {
  const guests = [];
  for await (const page of pagesOf(registrationsOf(caller, eventId).orderBy('place'))) {
    guests.push(...page.map((found) => doorGuestOf(found.data())));
    if (guests.length >= MAX_DOOR_LIST) break;
  }
  return guests.map((guest) => ({ ...guest, name: truncate(guest.name, DOOR_NAME_LENGTH) }));
}

export async function finishAttendance(caller: Caller, { eventId }: InputOf<'finishAttendance'>) {
  await atomically(caller, async (changes) => {
    const seen = await readUncancelledEvent(caller, eventId);
    if (seen.data().attendanceFinishedAt !== null) return;
    if (!mayFinishAttendance(seen.data(), caller.now())) {
      throw new Refusal('failed-precondition', 'This event has not started yet');
    }
    changes.updateSeen(seen, { attendanceFinishedAt: caller.now(), isPast: true });
    scheduleChore(caller, changes, eventId, { kind: 'markNoShows' });
  });
  await startChore(caller, eventId, { kind: 'markNoShows' });
}
