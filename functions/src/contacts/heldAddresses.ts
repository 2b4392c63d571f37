import type { InputOf } from '@/domain/callables';
import { isSameAddress } from '@/domain/contacts/addresses';
import { searchKeysOf } from '@/domain/contacts/search';
import type { ContactAddress } from '@/domain/contacts/types';

import { atomically, type Changes } from '../core/changes';
import { exists } from '../core/documents';
import type { Caller, Tenant } from '../core/server';
import { changeAddress, readAddress } from '../intake/addresses';
import { readContact } from './records';

/** Frees addresses for another contact. A record stays only to remember a choice or a bounce. */
export async function releaseAddresses(tenant: Tenant, changes: Changes, held: ContactAddress[]) {
  const reads = held.map(({ channel, value }) => readAddress(tenant, channel, value));
  for (const address of await Promise.all(reads)) {
    const { optedOutBy, decidedAt, hasBounced } = address.record;
    if (optedOutBy || decidedAt || hasBounced) changeAddress(changes, address, { contactId: null });
    else if (exists(address.seen)) changes.deleteSeen(address.seen);
  }
}

export function removeOtherAddress(
  caller: Caller,
  { contactId, ...unwanted }: InputOf<'removeOtherAddress'>,
) {
  return atomically(caller, async (changes) => {
    const seen = await readContact(caller, contactId);
    const contact = seen.data();
    const otherAddresses = contact.otherAddresses.filter((each) => !isSameAddress(each, unwanted));
    if (otherAddresses.length === contact.otherAddresses.length) return;
    const searchKeys = searchKeysOf({ ...contact, otherAddresses });
    changes.updateSeen(seen, { otherAddresses, searchKeys });
    await releaseAddresses(caller, changes, [unwanted]);
  });
}
