import { MAX_TAGS } from '@/domain/core/fields';
import { formatPhone } from '@/domain/core/phone';
import { tidyLine, truncate } from '@/domain/core/text';
import type { Instant } from '@/domain/core/time';

import { searchKeysOf } from './search';
import { MAX_NAME_LENGTH, type Contact, type TextConsent } from './types';

/** What we learn about someone as they sign up, write or call. Addresses are already clean. */
export interface Arrival {
  source: string;
  name?: string;
  phone?: string | null;
  email?: string | null;
  messengerId?: string | null;
  tags?: string[];
  trafficSource?: string | null;
  smsConsent?: TextConsent;
}

/**
 * A stranger's name goes into messages that we send, so nothing in it may become a link:
 * whole addresses are dropped, and a space after each dot keeps "St.John" but breaks "evil.com".
 */
export function withoutLinks(name: string): string {
  const plain = tidyLine(name)
    .split(' ')
    .filter((word) => !/:\/\/|^www\.|@/i.test(word))
    .join(' ')
    .replace(/[<>[\]{}\\/:]/g, ' ')
    .replace(/[.。．｡](?=[^\s.,]{2}|\d)/g, '. ');
  return truncate(tidyLine(plain), MAX_NAME_LENGTH);
}

export function newContact(id: string, arrival: Arrival, country: string, now: Instant): Contact {
  const { phone = null, email = null, messengerId = null } = arrival;
  const standInName = email ?? (phone ? formatPhone(phone, country) : 'Messenger user');
  const name = arrival.name || standInName;
  return {
    id,
    name,
    isNamed: Boolean(arrival.name),
    phone,
    email,
    messengerId,
    lastMessengerAt: null,
    otherAddresses: [],
    tags: arrival.tags ?? [],
    stage: 'lead',
    source: arrival.source,
    trafficSource: arrival.trafficSource ?? null,
    ownerMemberId: null,
    smsConsent: phone ? (arrival.smsConsent ?? 'notAsked') : 'notAsked',
    smsOptOut: false,
    emailOptOut: false,
    emailBounced: false,
    possibleDuplicateIds: [],
    searchKeys: searchKeysOf({ name, phone, email }),
    createdAt: now,
    deletedAt: null,
  };
}

function consentAfter(contact: Contact, phone: string | null, arrival: Arrival): TextConsent {
  const { smsConsent = 'notAsked' } = arrival;
  if (!phone || phone !== arrival.phone) return contact.smsConsent;
  // A box left unticked must not take away texts that a known number already gets.
  return smsConsent === 'given' || contact.phone === null ? smsConsent : contact.smsConsent;
}

/**
 * A known contact after they arrive again. Anyone can type anyone's address into a form, so this
 * only adds: nothing is overwritten, and an empty phone or email is filled only for a Lead.
 */
export function afterArrival(contact: Contact, arrival: Arrival): Contact {
  const isLead = contact.stage === 'lead';
  const name = !contact.isNamed && arrival.name ? arrival.name : contact.name;
  const phone = contact.phone ?? (isLead ? (arrival.phone ?? null) : null);
  const email = contact.email ?? (isLead ? (arrival.email ?? null) : null);
  return {
    ...contact,
    name,
    isNamed: contact.isNamed || Boolean(arrival.name),
    phone,
    email,
    tags: [...new Set([...contact.tags, ...(arrival.tags ?? [])])].slice(0, MAX_TAGS),
    trafficSource: contact.trafficSource ?? arrival.trafficSource ?? null,
    smsConsent: consentAfter(contact, phone, arrival),
    searchKeys: searchKeysOf({ ...contact, name, phone, email }),
    deletedAt: null,
  };
}
