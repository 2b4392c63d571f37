import { searchKeysOf } from '@/domain/contacts/search';
import type { Contact } from '@/domain/contacts/types';
import { fold } from '@/domain/core/text';
import { DAY, MINUTE, type Instant } from '@/domain/core/time';

import { holdsSeat, isOn } from './seats';
import type { LiveEvent, Registration } from './types';

/** Anyone can ask for a confirmation, so they must leave room in the day's cap for reminders. */
export const DAILY_CONFIRMATIONS = 3;

/** How someone asked to be reached and what they answered. */
export type GuestDetails = Pick<
  Registration,
  'guestName' | 'email' | 'phone' | 'allowsTexts' | 'answers' | 'submissionId'
>;

/** For a guest whom a member adds. Unasked, they get texts only if nothing else reaches them. */
export function detailsOfContact(contact: Contact): GuestDetails {
  const { name, isNamed, email, phone, smsConsent } = contact;
  const allowsTexts = smsConsent === 'given' || (smsConsent === 'notAsked' && email === null);
  return {
    guestName: isNamed ? name : '',
    email,
    phone,
    allowsTexts,
    answers: [],
    submissionId: null,
  };
}

/** What lets the guest list show, sort and find a guest without reading their contact. */
export function listingOf(contact: Contact, { guestName, email, phone }: GuestDetails) {
  const keys = [...searchKeysOf(contact), ...searchKeysOf({ name: guestName, email, phone })];
  return {
    contactId: contact.id,
    contactName: contact.name,
    sortName: fold(contact.name),
    searchKeys: [...new Set(keys)],
  };
}

/** A guest's registration and its event, at one moment. */
export interface Standing {
  event: LiveEvent;
  registration: Registration;
  now: Instant;
}

// A webinar can run over, and a guest whose connection drops must be able to get back in.
const ONLINE_OVERRUN = 30 * MINUTE;

export function ticketEndsAt({ format, endAt }: LiveEvent): Instant {
  return format === 'online' ? endAt + ONLINE_OVERRUN : endAt;
}

export function hasValidTicket({ event, registration, now }: Standing): boolean {
  return holdsSeat(registration.status) && event.cancelledAt === null && now < ticketEndsAt(event);
}

export function mayJoin(standing: Standing): boolean {
  return hasValidTicket(standing) && standing.event.format === 'online';
}

export function mayCancel({ event, registration: { status }, now }: Standing): boolean {
  return isOn(event, now) && (status === 'going' || status === 'waiting');
}

/** The count after one more confirmation, or null if the guest has had enough for a day. */
export function afterConfirmation({ since, count }: Registration['confirmations'], now: Instant) {
  if (now - since >= DAY) return { since: now, count: 1 };
  return count < DAILY_CONFIRMATIONS ? { since, count: count + 1 } : null;
}
