import { addressesOf, isMainAddress } from '@/domain/contacts/addresses';
import type { Contact } from '@/domain/contacts/types';

import type { Changes } from '../core/changes';
import { doc, exists, read, readExisting } from '../core/documents';
import type { Tenant } from '../core/server';
import { changeAddress, flagsOf, readAddress, type Address } from '../intake/addresses';

/** Only the person can undo their own opt-out, so it outweighs one that a member recorded. */
function firmestOptOut(addresses: Address[]) {
  const choices = addresses.map(({ record }) => record.optedOutBy);
  return choices.find((by) => by === 'person') ?? choices.find(Boolean) ?? null;
}

/**
 * Gives the merged contact every address, and returns its flags. An opt-out that stood on any of
 * the contacts it was made from now stands on the address that it is reached at.
 */
export async function mergeAddresses(
  tenant: Tenant,
  changes: Changes,
  merged: Contact,
  madeFrom: Contact[],
) {
  const all = await Promise.all(
    addressesOf(merged).map(async ({ channel, value }) => ({
      ...(await readAddress(tenant, channel, value)),
      value,
    })),
  );
  const inUse = all.filter((address) => madeFrom.some((each) => isMainAddress(each, address)));
  const main: Address[] = [];
  for (const address of all) {
    const record = { ...address.record, contactId: merged.id };
    if (isMainAddress(merged, address)) {
      record.optedOutBy = firmestOptOut(inUse.filter(({ channel }) => channel === address.channel));
      main.push({ ...address, record });
    }
    changeAddress(changes, address, record);
  }
  return flagsOf(main);
}

export async function mergeConversations(
  tenant: Tenant,
  changes: Changes,
  merged: Contact,
  duplicateId: string,
) {
  const [kept, dropped] = await Promise.all([
    readExisting(doc(tenant, 'conversations', merged.id), 'contact'),
    read(doc(tenant, 'conversations', duplicateId)),
  ]);
  const ours = kept.data();
  const theirs = dropped.data();
  const latest = theirs && theirs.lastMessageAt > ours.lastMessageAt ? theirs : ours;
  const unreadCount = ours.unreadCount + (theirs?.unreadCount ?? 0);
  if (exists(dropped)) changes.deleteSeen(dropped);
  changes.setSeen(kept, {
    ...latest,
    id: merged.id,
    contactId: merged.id,
    contactName: merged.name,
    inInbox: latest.lastMessageAt > 0,
    assigneeId: ours.assigneeId ?? theirs?.assigneeId ?? null,
    lastEmail: latest.lastEmail ?? ours.lastEmail ?? theirs?.lastEmail ?? null,
    unreadCount,
    isUnread: unreadCount > 0,
  });
}
