import ical, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';

import type { LiveEvent, Registration } from '@/domain/events/types';
import type { CalendarFile } from '@/domain/messages/types';

import type { Tenant } from '../core/server';
import { ticketUrlOf } from './ticketLinks';

/**
 * One guest's entry. A calendar replaces it when a file comes with the same id and a higher
 * sequence. `PUBLISH` is for downloading, and the other two methods for email.
 */
export function calendarFileFor(
  tenant: Tenant,
  event: LiveEvent,
  registration: Registration,
  method: CalendarFile['method'],
): CalendarFile {
  const { workspace, providers } = tenant;
  const ticketUrl = ticketUrlOf(tenant, registration.id);
  const isOnline = event.format === 'online';
  const calendar = ical({ prodId: '//Tendril//Events//EN', method: ICalCalendarMethod[method] });
  const entry = calendar.createEvent({
    id: `${registration.id}@${workspace.id}`,
    sequence: event.version + registration.version,
    stamp: new Date(tenant.now()),
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    summary: event.title,
    description: `${isOnline ? 'Join from your ticket' : 'Your ticket'}: ${ticketUrl}`,
    location: isOnline ? ticketUrl : event.venue,
    url: ticketUrl,
    status: method === 'CANCEL' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  if (providers.mailer) {
    // Not the inbox address, where a calendar's "Accepted" would count as the guest's reply.
    // The format has no way to escape a double quote in a name.
    const name = workspace.name.replaceAll('"', "'");
    entry.organizer({ name, email: providers.mailer.fromAddress });
  }
  if (method !== 'PUBLISH' && registration.email) {
    const status = ICalAttendeeStatus.ACCEPTED;
    entry.createAttendee({ email: registration.email, status, rsvp: false });
  }
  return { method, content: `${calendar.toString()}\r\n` };
}
