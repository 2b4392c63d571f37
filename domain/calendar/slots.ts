import { dayOf, formatTime, instantAt, MINUTE, type Day, type Instant } from '@/domain/core/time';

import { CALL_DURATIONS, type SalesCall, type Slot } from './types';

export const LONGEST_CALL = Math.max(...CALL_DURATIONS) * MINUTE;
const HALF_HOUR = 30 * MINUTE;

export function endOf({ startAt, durationMin }: Slot): Instant {
  return startAt + durationMin * MINUTE;
}

/** A call may start at the very minute that another ends. */
export function overlaps(a: Slot, b: Slot): boolean {
  return a.startAt < endOf(b) && b.startAt < endOf(a);
}

export function hasStarted({ startAt }: Slot, now: Instant): boolean {
  return now >= startAt;
}

/** A call that was called off leaves its time free for another. */
export function holdsItsSlot({ outcome }: SalesCall): boolean {
  return outcome !== 'cancelled' && outcome !== 'rescheduled';
}

export function formatSlot(slot: Slot, zone: string): string {
  return `${formatTime(slot.startAt, zone)} – ${formatTime(endOf(slot), zone)}`;
}

/** The next half hour today, and mid-morning on any other day. */
export function suggestedStart(day: Day | undefined, zone: string, now: Instant): Instant {
  if (day && day !== dayOf(now, zone)) return instantAt(day, zone, '10:00');
  return (Math.floor(now / HALF_HOUR) + 1) * HALF_HOUR;
}
