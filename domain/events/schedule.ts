import { addDays, dayOf, formatIn, instantAt, type Instant } from '@/domain/core/time';

import type { EventDetails } from './types';

export type Schedule = Pick<EventDetails, 'startAt' | 'endAt' | 'closesAt'>;

/** The end and the closing time keep their distance from a new start. */
export function startingAt(schedule: Schedule, startAt: Instant): Schedule {
  const shift = startAt - schedule.startAt;
  const closesAt = schedule.closesAt === null ? null : schedule.closesAt + shift;
  return { startAt, endAt: schedule.endAt + shift, closesAt };
}

/** The same dates and times on the clock, in another zone. */
export function inZone(
  { startAt, endAt, closesAt, timezone }: EventDetails,
  zone: string,
): Schedule {
  const move = (time: Instant) =>
    instantAt(dayOf(time, timezone), zone, formatIn(time, timezone, 'HH:mm'));
  return { startAt: move(startAt), endAt: move(endAt), closesAt: closesAt && move(closesAt) };
}

/** The same time on the clock, which a whole number of 24 hours misses when the clocks change. */
export function daysLater(time: Instant, zone: string, days: number): Instant {
  return instantAt(addDays(dayOf(time, zone), days), zone, formatIn(time, zone, 'HH:mm'));
}
