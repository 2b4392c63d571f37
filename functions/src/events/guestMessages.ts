import { truncate } from '@/domain/core/text';
import type { Notice } from '@/domain/events/notices';
import { GUEST_CHANNELS, type GuestChannel, type LiveEvent } from '@/domain/events/types';
import { eventMergeValues } from '@/domain/events/wording';
import { addressOn, whyAutomaticBlocked } from '@/domain/messages/reachability';
import { MAX_BODY_LENGTH, type Origin } from '@/domain/messages/types';
import { fillMergeFields, mergeValuesFor } from '@/domain/sequences/mergeFields';

import type { Changes } from '../core/changes';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { queueMessage } from '../messages/outbound/queue';
import { calendarFileFor } from './calendarFile';
import type { Guest } from './records';
import { ticketUrlOf } from './ticketLinks';

/** Null where a message is sure to be refused, which spares the thread a failed one. */
function reachableAddress(tenant: Tenant, channel: GuestChannel, { registration, contact }: Guest) {
  const mayText = registration.allowsTexts && tenant.workspace.centralNumber !== null;
  if (contact.deletedAt !== null || (channel === 'sms' && !mayText)) return null;
  const address = channel === 'sms' ? registration.phone : registration.email;
  // The contact's flags speak only of its own addresses. The sender checks any other.
  if (address !== addressOn(channel, contact)) return address;
  return whyAutomaticBlocked(channel, contact, tenant.workspace, tenant.now()) ? null : address;
}

function mergeValuesOf(tenant: Tenant, event: LiveEvent, { registration }: Guest) {
  const name = registration.guestName;
  return {
    ...mergeValuesFor({ name, isNamed: name !== '' }, tenant.workspace, ''),
    ...eventMergeValues(event, ticketUrlOf(tenant, registration.id)),
  };
}

interface Telling {
  event: LiveEvent;
  guest: Guest;
  notice: Notice;
  /** Tells this message from others about the same versions of the event and the registration. */
  cause: string;
  /** Given when a member wrote it to a group. */
  sentByMemberId?: string;
}

function originOf({ event, guest, notice, sentByMemberId }: Telling): Origin {
  const label = `${notice.label} · ${event.title}`;
  if (sentByMemberId) return { kind: 'bulk', label };
  return {
    kind: 'event',
    label,
    eventId: event.id,
    eventVersion: event.version,
    registrationId: guest.registration.id,
    registrationVersion: guest.registration.version,
    usefulUntil: notice.usefulUntil ?? event.endAt,
  };
}

/** Stages a notice on each of its channels that reaches the guest. */
export function tellGuest(tenant: Tenant, changes: Changes, telling: Telling) {
  const { event, guest, notice, cause, sentByMemberId = null } = telling;
  const { registration } = guest;
  const values = mergeValuesOf(tenant, event, guest);
  for (const channel of GUEST_CHANNELS) {
    const text = notice.texts[channel];
    const address = reachableAddress(tenant, channel, guest);
    if (!text || !address) continue;
    const calendar = channel === 'email' ? notice.calendar : null;
    queueMessage(tenant, changes, {
      id: idFrom(registration.id, registration.version, event.version, cause, channel),
      contactId: registration.contactId,
      channel,
      address,
      subject: channel === 'email' ? fillMergeFields(notice.subject, values) : '',
      body: truncate(fillMergeFields(text, values), MAX_BODY_LENGTH[channel]),
      origin: originOf(telling),
      sentByMemberId,
      calendarFile: calendar && calendarFileFor(tenant, event, registration, calendar),
    });
  }
}
