import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { afterArrival, newContact, withoutLinks, type Arrival } from '@/domain/contacts/arrival';
import type { Contact } from '@/domain/contacts/types';
import { addressOn } from '@/domain/messages/reachability';

import { spreadName } from '../contacts/records';
import type { Changes } from '../core/changes';
import { doc, readExisting, type Found } from '../core/documents';
import type { Tenant } from '../core/server';
import { openConversation, showConversation } from '../messages/conversations';
import { claimAddresses, flagsOf, readAddresses, type Address } from './addresses';

export interface Admission {
  /** As they will be once the changes are committed. */
  contact: Contact;
  isNew: boolean;
  addedTags: string[];
}

function holdersOf(addresses: Address[]): string[] {
  return addresses.flatMap(({ record }) => record.contactId ?? []);
}

/** Stages a contact with all that comes with one. Nobody may hold `addresses` yet. */
export function createContact(
  tenant: Tenant,
  changes: Changes,
  id: string,
  arrival: Arrival,
  addresses: Address[],
): Contact {
  const contact = {
    ...newContact(id, arrival, tenant.workspace.country, tenant.now()),
    ...flagsOf(addresses),
  };
  claimAddresses(changes, id, addresses);
  changes.create(doc(tenant, 'contacts', id), contact);
  openConversation(tenant, changes, contact);
  return contact;
}

async function welcomeBack(
  tenant: Tenant,
  changes: Changes,
  seen: Found<Contact>,
  arrival: Arrival,
  addresses: Address[],
): Promise<Contact> {
  const before = seen.data();
  const duplicateId = holdersOf(addresses).find((id) => id !== before.id);
  const contact = afterArrival(before, duplicateId ? { ...arrival, phone: null } : arrival);

  if (duplicateId && !before.possibleDuplicateIds.includes(duplicateId)) {
    contact.possibleDuplicateIds = [...before.possibleDuplicateIds, duplicateId];
    changes.update(doc(tenant, 'contacts', duplicateId), {
      possibleDuplicateIds: FieldValue.arrayUnion(contact.id),
    });
  }
  const gained = addresses.filter(
    ({ channel }) => addressOn(channel, contact) !== addressOn(channel, before),
  );
  const flags = flagsOf(gained);
  claimAddresses(changes, contact.id, gained);
  contact.smsOptOut ||= flags.smsOptOut;
  contact.emailOptOut ||= flags.emailOptOut;
  contact.emailBounced ||= flags.emailBounced;

  if (contact.name !== before.name) await spreadName(tenant, changes, contact);
  if (before.deletedAt !== null) await showConversation(tenant, changes, contact.id);
  if (!isDeepStrictEqual(contact, before)) changes.setSeen(seen, contact);
  return contact;
}

/**
 * The one way in. Forms, event sign-ups, messages and calls all find or create their contact
 * here, inside `atomically`, so that ten arrivals at once still make one contact.
 */
export async function admitContact(
  tenant: Tenant,
  changes: Changes,
  typed: Arrival,
): Promise<Admission> {
  const arrival = { ...typed, name: withoutLinks(typed.name ?? '') };
  const addresses = await readAddresses(tenant, arrival);
  const [knownId] = holdersOf(addresses);

  if (!knownId) {
    const contact = createContact(tenant, changes, randomUUID(), arrival, addresses);
    return { contact, isNew: true, addedTags: contact.tags };
  }
  const seen = await readExisting(doc(tenant, 'contacts', knownId), 'contact');
  const contact = await welcomeBack(tenant, changes, seen, arrival, addresses);
  const addedTags = contact.tags.filter((tag) => !seen.data().tags.includes(tag));
  return { contact, isNew: false, addedTags };
}
