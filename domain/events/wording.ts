import { zoneCity } from '@/domain/core/places';
import { dayOf, formatIn, formatTime } from '@/domain/core/time';

import type { EventDetails } from './types';

type Times = Pick<EventDetails, 'startAt' | 'endAt' | 'timezone'>;

/** "New York time". Abbreviations such as CST mean different things in different countries. */
export function zoneLabel(timezone: string): string {
  return timezone === 'UTC' ? 'UTC' : `${zoneCity(timezone)} time`;
}

/** "Monday, March 15, 2027". */
export function eventDate({ startAt, timezone }: Times): string {
  return formatIn(startAt, timezone, 'EEEE, MMMM d, yyyy');
}

/** "5:00 PM (New York time)". */
function eventStartTime({ startAt, timezone }: Times): string {
  return `${formatTime(startAt, timezone)} (${zoneLabel(timezone)})`;
}

/** "5:00 PM to 6:30 PM (New York time)", naming the last day if it is another. */
export function eventHours({ startAt, endAt, timezone }: Times): string {
  const isOneDay = dayOf(startAt, timezone) === dayOf(endAt, timezone);
  const end = formatIn(endAt, timezone, isOneDay ? 'h:mm a' : "MMM d 'at' h:mm a");
  return `${formatTime(startAt, timezone)} to ${end} (${zoneLabel(timezone)})`;
}

export function eventPlace({ format, venue }: Pick<EventDetails, 'format' | 'venue'>): string {
  return format === 'online' ? 'Online' : venue;
}

/** What the event's merge fields stand for in a message to one guest. */
export function eventMergeValues(event: EventDetails, ticketUrl: string) {
  return {
    event_title: event.title,
    event_date: eventDate(event),
    event_time: eventStartTime(event),
    event_place: eventPlace(event),
    ticket_link: ticketUrl,
  };
}
