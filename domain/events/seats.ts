import { countOf } from '@/domain/core/text';
import type { Instant } from '@/domain/core/time';

import type { GuestCounts, GuestStatus, LiveEvent } from './types';

export const EVENT_FULL = 'Event full';

export const NO_GUESTS: GuestCounts = {
  going: 0,
  waiting: 0,
  attended: 0,
  noShow: 0,
  cancelled: 0,
};

export const SEATED_STATUSES: readonly GuestStatus[] = ['going', 'attended', 'noShow'];

/** What a newcomer meets. With `waitlist` the event is full, but they may join the line. */
export type Availability = 'open' | 'waitlist' | 'full' | 'closed' | 'past' | 'cancelled';

export function holdsSeat(status: GuestStatus): boolean {
  return SEATED_STATUSES.includes(status);
}

export function seatsTaken(counts: GuestCounts): number {
  return SEATED_STATUSES.reduce((sum, status) => sum + counts[status], 0);
}

export function emptySeats({ capacity, counts }: LiveEvent): number {
  return (capacity ?? Infinity) - seatsTaken(counts);
}

/** Empty seats go to those who wait, so a newcomer can have only what they leave over. */
export function seatsForNewcomers(event: LiveEvent): number {
  return Math.max(0, emptySeats(event) - event.counts.waiting);
}

/** Whether the event is still to come or under way. */
export function isOn(event: LiveEvent, now: Instant): boolean {
  return event.cancelledAt === null && event.attendanceFinishedAt === null && now < event.endAt;
}

export function availabilityOf(event: LiveEvent, now: Instant): Availability {
  if (event.cancelledAt !== null) return 'cancelled';
  if (!isOn(event, now)) return 'past';
  if (event.closesAt !== null && now >= event.closesAt) return 'closed';
  if (seatsForNewcomers(event) > 0) return 'open';
  return event.hasWaitlist ? 'waitlist' : 'full';
}

/** Who hears of a change of plan, as "12 guests", or null if nobody does. */
export function guestsToTell({ counts }: LiveEvent): string | null {
  const count = seatsTaken(counts) + counts.waiting;
  return count > 0 ? countOf(count, 'guest') : null;
}

/** The counts after one guest changes status. Null stands for not being on the list. */
export function recount(counts: GuestCounts, from: GuestStatus | null, to: GuestStatus | null) {
  const next = { ...counts };
  if (from) next[from] -= 1;
  if (to) next[to] += 1;
  return next;
}
