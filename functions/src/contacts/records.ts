import type { CollectionName, Collections } from '@/domain/collections';
import type { AboutContact, Contact } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';

import type { Changes } from '../core/changes';
import { doc, pagesOf, privateCollection, readExisting, type Ref } from '../core/documents';
import type { Tenant } from '../core/server';

type CollectionWith<Field extends string> = {
  [Name in CollectionName]: Field extends keyof Collections[Name] ? Name : never;
}[CollectionName];

// Both are written as records so that the compiler names any collection that is left out.

/** The collections whose documents are `AboutContact`, besides the contact's one conversation. */
const NAMING_COLLECTIONS = Object.keys({
  submissions: true,
  enrollments: true,
  registrations: true,
  tasks: true,
  salesCalls: true,
  paymentLinks: true,
  reviewRequests: true,
  calls: true,
} satisfies Record<Exclude<CollectionWith<'contactName'>, 'conversations'>, true>);

/** These are only ever shown under their contact, so they hold no name. */
const TIMELINE_COLLECTIONS = Object.keys({
  messages: true,
  activities: true,
} satisfies Record<Exclude<CollectionWith<'contactId'>, CollectionWith<'contactName'>>, true>);

export const RECORD_COLLECTIONS = [...NAMING_COLLECTIONS, ...TIMELINE_COLLECTIONS];

type ContactLink = Record<keyof AboutContact, string | null>;

export function refuseIfDeleted({ deletedAt }: Contact) {
  if (deletedAt !== null) throw new Refusal('failed-precondition', 'This contact was deleted');
}

/** Reads a contact that a member wants to act on, or refuses because it is gone. */
export async function readContact(tenant: Tenant, contactId: string) {
  const seen = await readExisting(doc(tenant, 'contacts', contactId), 'contact');
  refuseIfDeleted(seen.data());
  return seen;
}

/** Every record about the contact in these collections. */
export async function findRecords(tenant: Tenant, contactId: string, collections: string[]) {
  const refs: Ref<ContactLink>[] = [];
  await Promise.all(
    collections.map(async (name) => {
      const records = privateCollection<ContactLink>(tenant, name);
      for await (const page of pagesOf(records.where('contactId', '==', contactId))) {
        refs.push(...page.map(({ ref }) => ref));
      }
    }),
  );
  return refs;
}

/** Brings every copy of the contact's name up to date. */
export async function spreadName(tenant: Tenant, changes: Changes, contact: Contact) {
  const refs = await findRecords(tenant, contact.id, ['conversations', ...NAMING_COLLECTIONS]);
  for (const ref of refs) changes.update(ref, { contactName: contact.name });
}

export async function moveRecords(tenant: Tenant, changes: Changes, fromId: string, to: Contact) {
  const [named, unnamed] = await Promise.all([
    findRecords(tenant, fromId, NAMING_COLLECTIONS),
    findRecords(tenant, fromId, TIMELINE_COLLECTIONS),
  ]);
  for (const ref of named) changes.update(ref, { contactId: to.id, contactName: to.name });
  for (const ref of unnamed) changes.update(ref, { contactId: to.id });
}
