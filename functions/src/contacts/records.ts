import type { AboutContact, Contact } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';

import type { Changes } from '../core/changes';
import { doc, pagesOf, privateCollection, readExisting } from '../core/documents';
import type { Tenant } from '../core/server';

/** The collections whose documents are `AboutContact`. */
const NAMING_COLLECTIONS = [
  'conversations',
  'submissions',
  'enrollments',
  'registrations',
  'tasks',
  'salesCalls',
  'paymentLinks',
  'reviewRequests',
  'calls',
];

/** Reads a contact that a member wants to act on, or refuses because it is gone. */
export async function readContact(tenant: Tenant, contactId: string) {
  const seen = await readExisting(doc(tenant, 'contacts', contactId), 'contact');
  if (seen.data().deletedAt !== null) {
    throw new Refusal('failed-precondition', 'This contact was deleted');
  }
  return seen;
}

/** Brings every copy of the contact's name up to date. */
export async function spreadName(tenant: Tenant, changes: Changes, contact: Contact) {
  await Promise.all(
    NAMING_COLLECTIONS.map(async (name) => {
      const records = privateCollection<AboutContact>(tenant, name);
      for await (const page of pagesOf(records.where('contactId', '==', contact.id))) {
        for (const { ref } of page) changes.update(ref, { contactName: contact.name });
      }
    }),
  );
}
