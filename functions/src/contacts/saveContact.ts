import type { InputOf } from '@/domain/callables';
import { searchKeysOf } from '@/domain/contacts/search';
import type { Contact } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read, readData, type Found } from '../core/documents';
import type { Caller } from '../core/server';
import {
  changeAddress,
  claimAddresses,
  flagsOf,
  readAddresses,
  type Address,
} from '../intake/addresses';
import { createContact } from '../intake/admitContact';
import { signalSequences } from '../sequences/signals';
import { spreadName } from './records';
import { rememberTags } from './tags';

type Fields = Omit<InputOf<'saveContact'>, 'contactId'>;

async function refuseDuplicate(caller: Caller, contactId: string, addresses: Address[]) {
  for (const { channel, record } of addresses) {
    if (record.contactId === null || record.contactId === contactId) continue;
    const holder = await readData(doc(caller, 'contacts', record.contactId));
    const field = channel === 'sms' ? 'phone' : 'email';
    const message = `${holder?.name ?? 'Another contact'} already has this ${field}`;
    throw new Refusal('already-exists', message, { field, relatedId: record.contactId });
  }
}

async function editContact(
  caller: Caller,
  changes: Changes,
  seen: Found<Contact>,
  fields: Fields,
  addresses: Address[],
): Promise<Contact> {
  const before = seen.data();
  const keepsPhone = fields.phone === before.phone;
  const contact: Contact = {
    ...before,
    ...fields,
    ...flagsOf(addresses),
    isNamed: before.isNamed || fields.name !== before.name,
    // A yes was given for the old number, while a no stands for any.
    smsConsent: keepsPhone || before.smsConsent === 'declined' ? before.smsConsent : 'notAsked',
    searchKeys: searchKeysOf(fields),
  };
  const dropped = await readAddresses(caller, {
    phone: keepsPhone ? null : before.phone,
    email: fields.email === before.email ? null : before.email,
  });
  for (const address of dropped) changeAddress(changes, address, { contactId: null });
  claimAddresses(changes, contact.id, addresses);
  changes.setSeen(seen, contact);
  if (contact.name !== before.name) await spreadName(caller, changes, contact);
  return contact;
}

export function saveContact(caller: Caller, { contactId, ...typed }: InputOf<'saveContact'>) {
  const fields = { ...typed, source: typed.source || 'Added by hand' };
  return atomically(caller, async (changes) => {
    const [seen, addresses] = await Promise.all([
      read(doc(caller, 'contacts', contactId)),
      readAddresses(caller, fields),
    ]);
    await refuseDuplicate(caller, contactId, addresses);

    const tagsBefore = seen.data()?.tags ?? [];
    const contact = exists(seen)
      ? await editContact(caller, changes, seen, fields, addresses)
      : createContact(caller, changes, contactId, fields, addresses);

    const tags = contact.tags.filter((tag) => !tagsBefore.includes(tag));
    if (tags.length === 0) return;
    rememberTags(caller, changes, tags);
    await signalSequences(caller, changes, contact, [{ kind: 'tagsAdded', tags }]);
  });
}
