import type { InputOf } from '@/domain/callables';
import { addressesOf, isSameAddress } from '@/domain/contacts/addresses';
import { contactSchema } from '@/domain/contacts/callables';
import { afterEdit, type ContactFields } from '@/domain/contacts/edit';
import type { Contact } from '@/domain/contacts/types';
import { parseInput } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read, readData, type Found } from '../core/documents';
import type { Caller } from '../core/server';
import { refreshRegistrations } from '../events/contactGuests';
import { claimAddresses, flagsOf, readAddresses, type Address } from '../intake/addresses';
import { createContact } from '../intake/admitContact';
import { signalSequences } from '../sequences/signals';
import { releaseAddresses } from './heldAddresses';
import { refuseIfDeleted, spreadName } from './records';
import { rememberTags } from './tags';

async function refuseDuplicate(caller: Caller, contactId: string, addresses: Address[]) {
  for (const { channel, record } of addresses) {
    if (record.contactId === null || record.contactId === contactId) continue;
    const holder = await readData(doc(caller, 'contacts', record.contactId));
    const who = holder?.deletedAt ? `${holder.name}, a deleted contact,` : holder?.name;
    const field = channel === 'sms' ? 'phone' : 'email';
    const message = `${who ?? 'Another contact'} already has this ${field}`;
    throw new Refusal('already-exists', message, { field, relatedId: record.contactId });
  }
}

async function editContact(
  caller: Caller,
  changes: Changes,
  seen: Found<Contact>,
  fields: ContactFields,
): Promise<Contact> {
  const before = seen.data();
  refuseIfDeleted(before);
  const edited = afterEdit(before, fields);
  const addresses = await readAddresses(caller, edited);
  await refuseDuplicate(caller, before.id, addresses);

  const contact = { ...edited, ...flagsOf(addresses) };
  const kept = addressesOf(contact);
  const dropped = addressesOf(before).filter((old) => !kept.some((k) => isSameAddress(old, k)));
  await releaseAddresses(caller, changes, dropped);
  claimAddresses(changes, contact.id, addresses);
  changes.setSeen(seen, contact);
  await refreshRegistrations(caller, changes, before, contact);
  if (contact.name !== before.name) await spreadName(caller, changes, contact);
  return contact;
}

async function addContact(caller: Caller, changes: Changes, id: string, fields: ContactFields) {
  const addresses = await readAddresses(caller, fields);
  await refuseDuplicate(caller, id, addresses);
  return createContact(caller, changes, id, fields, addresses);
}

export function saveContact(caller: Caller, { contactId, ...typed }: InputOf<'saveContact'>) {
  const fields = { ...typed, source: typed.source || 'Added by hand' };
  return atomically(caller, async (changes) => {
    const seen = await read(doc(caller, 'contacts', contactId));
    if (!seen.data()?.messengerId) parseInput(contactSchema, fields, caller.workspace);
    const contact = exists(seen)
      ? await editContact(caller, changes, seen, fields)
      : await addContact(caller, changes, contactId, fields);

    const tags = contact.tags.filter((tag) => !seen.data()?.tags.includes(tag));
    if (tags.length === 0) return;
    rememberTags(caller, changes, tags);
    await signalSequences(caller, changes, contact, [{ kind: 'tagsAdded', tags }]);
  });
}
