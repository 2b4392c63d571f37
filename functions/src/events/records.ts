import type { Contact } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';
import type { GuestStatus, Registration } from '@/domain/events/types';

import { collection, doc, exists, read, readData } from '../core/documents';
import { readAbout } from '../core/readAbout';
import type { Tenant } from '../core/server';

export interface Guest {
  registration: Registration;
  contact: Contact;
}

/** Reads an event that a member wants to act on, or refuses because it is not published. */
export async function readLiveEvent(tenant: Tenant, eventId: string) {
  const seen = await read(doc(tenant, 'liveEvents', eventId));
  if (!exists(seen)) throw new Refusal('not-found', 'This event is not published');
  return seen;
}

export async function readUncancelledEvent(tenant: Tenant, eventId: string) {
  const seen = await readLiveEvent(tenant, eventId);
  if (seen.data().cancelledAt !== null) {
    throw new Refusal('failed-precondition', 'This event was cancelled');
  }
  return seen;
}

export function registrationsOf(tenant: Tenant, eventId: string) {
  return collection(tenant, 'registrations').where('eventId', '==', eventId);
}

export async function registrationsOfContact(tenant: Tenant, contactId: string) {
  return (await readAbout(collection(tenant, 'registrations'), contactId)).map((one) => one.data());
}

/** These groups of guests, in the order in which they signed up. */
export function inLine(tenant: Tenant, eventId: string, statuses: readonly GuestStatus[]) {
  return registrationsOf(tenant, eventId).where('status', 'in', statuses).orderBy('place');
}

export async function withContacts(tenant: Tenant, registrations: Registration[]) {
  const guests = await Promise.all(
    registrations.map(async (registration): Promise<Guest | null> => {
      const contact = await readData(doc(tenant, 'contacts', registration.contactId));
      return contact && { registration, contact };
    }),
  );
  return guests.filter((guest) => guest !== null);
}
