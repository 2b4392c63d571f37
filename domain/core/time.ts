import { format } from 'date-fns/format';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { knownZone } from './knownZone';

/** Milliseconds since 1970. Every time is stored this way and shown in a named zone. */
export type Instant = number;

/** A date on the calendar, as `2027-01-31`. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Formats with a date-fns pattern that names no zone. Prefer the named formats below. */
export function formatIn(instant: Instant, zone: string, pattern: string): string {
  return format(toZonedTime(instant, knownZone(zone)), pattern);
}

export function dayOf(instant: Instant, zone: string): Day {
  return formatIn(instant, zone, 'yyyy-MM-dd');
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
}

/** The instant at which the clocks in `zone` show `clock` on `day`, or an hour on if they skip it. */
export function instantAt(day: Day, zone: string, clock = '00:00'): Instant {
  const wanted = `${day}T${clock}`;
  const instant = fromZonedTime(`${wanted}:00`, knownZone(zone)).getTime();
  const isSkipped =
    !Number.isNaN(instant) && formatIn(instant, zone, "yyyy-MM-dd'T'HH:mm") < wanted;
  return isSkipped ? instant + HOUR : instant;
}

export function startOfNextDay(instant: Instant, zone: string): Instant {
  return instantAt(addDays(dayOf(instant, zone), 1), zone);
}

export function formatTime(instant: Instant, zone: string): string {
  return formatIn(instant, zone, 'h:mm a');
}

export function formatDate(instant: Instant, zone: string): string {
  return formatIn(instant, zone, 'MMM d, yyyy');
}

export function formatDateTime(instant: Instant, zone: string): string {
  return formatIn(instant, zone, "EEE, MMM d, yyyy 'at' h:mm a");
}

/** "Today", "Tomorrow", "Yesterday", "Mon, Mar 15", or the full date in another year. */
export function formatNearDay(instant: Instant, zone: string, now: Instant): string {
  const day = dayOf(instant, zone);
  const today = dayOf(now, zone);
  if (day === today) return 'Today';
  if (day === addDays(today, 1)) return 'Tomorrow';
  if (day === addDays(today, -1)) return 'Yesterday';
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatIn(instant, zone, 'EEE, MMM d') : formatDate(instant, zone);
}

export function formatNearDateTime(instant: Instant, zone: string, now: Instant): string {
  return `${formatNearDay(instant, zone, now)} at ${formatTime(instant, zone)}`;
}

/** As short as a list row needs: the time today, and otherwise the day. */
export function formatRecent(instant: Instant, zone: string, now: Instant): string {
  const isToday = dayOf(instant, zone) === dayOf(now, zone);
  return isToday ? formatTime(instant, zone) : formatNearDay(instant, zone, now);
}
