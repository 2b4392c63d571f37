import type { Arrival } from '@/domain/contacts/arrival';
import type { Contact } from '@/domain/contacts/types';
import type { Day, Instant } from '@/domain/core/time';
import { addressOn } from '@/domain/messages/reachability';
import type { SendChannel } from '@/domain/messages/types';

import type { Changes } from '../core/changes';
import { doc, docIn, privateCollection, read, readData, type Seen } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';

/**
 * One for each phone, email and Messenger id, under a hash of it. It keeps the address unique to a
 * contact, and it outlives the contact so that an opt-out does too.
 */
export interface AddressRecord {
  contactId: string | null;
  optedOutBy: 'person' | 'member' | null;
  /** When the person last opted out or back in. Their texts can reach us out of order. */
  decidedAt: Instant | null;
  hasBounced: boolean;
  automaticSends: { day: Day; count: number } | null;
}

export interface Address {
  channel: SendChannel;
  record: AddressRecord;
  seen: Seen<AddressRecord>;
}

const UNKNOWN_ADDRESS: AddressRecord = {
  contactId: null,
  optedOutBy: null,
  decidedAt: null,
  hasBounced: false,
  automaticSends: null,
};

export function addressRecords(tenant: Tenant) {
  return privateCollection<AddressRecord>(tenant, 'addresses');
}

export function addressKey(tenant: Tenant, channel: SendChannel, value: string): string {
  return idFrom(tenant.workspace.id, channel, value);
}

export async function readAddressByKey(
  tenant: Tenant,
  channel: SendChannel,
  key: string,
): Promise<Address> {
  const seen = await read(docIn(addressRecords(tenant), key));
  return { channel, seen, record: seen.data() ?? UNKNOWN_ADDRESS };
}

export function readAddress(tenant: Tenant, channel: SendChannel, value: string) {
  return readAddressByKey(tenant, channel, addressKey(tenant, channel, value));
}

/** The records of whichever addresses are given, the email's first. */
export function readAddresses(
  tenant: Tenant,
  { email, phone, messengerId }: Pick<Arrival, 'email' | 'phone' | 'messengerId'>,
): Promise<Address[]> {
  return Promise.all([
    ...(email ? [readAddress(tenant, 'email', email)] : []),
    ...(phone ? [readAddress(tenant, 'sms', phone)] : []),
    ...(messengerId ? [readAddress(tenant, 'messenger', messengerId)] : []),
  ]);
}

export function changeAddress(changes: Changes, address: Address, patch: Partial<AddressRecord>) {
  changes.setSeen(address.seen, { ...address.record, ...patch });
}

/** The contact's copy of what these addresses' records say. */
export function flagsOf(
  addresses: Address[],
): Pick<Contact, 'smsOptOut' | 'emailOptOut' | 'emailBounced'> {
  const phone = addresses.find(({ channel }) => channel === 'sms')?.record;
  const email = addresses.find(({ channel }) => channel === 'email')?.record;
  return {
    smsOptOut: Boolean(phone?.optedOutBy),
    emailOptOut: Boolean(email?.optedOutBy),
    emailBounced: Boolean(email?.hasBounced),
  };
}

/** Gives the contact each of these addresses that nobody holds. */
export function claimAddresses(changes: Changes, contactId: string, addresses: Address[]) {
  for (const address of addresses) {
    if (address.record.contactId === null) changeAddress(changes, address, { contactId });
  }
}

/** Who holds this address, and the key of their main one: a merge can leave a contact with two. */
export async function readHolder(tenant: Tenant, { channel, record, seen }: Address) {
  const contact = record.contactId
    ? await readData(doc(tenant, 'contacts', record.contactId))
    : null;
  if (!contact) return null;
  const main = addressOn(channel, contact);
  return { contact, mainKey: main ? addressKey(tenant, channel, main) : seen.id };
}

export async function markBounced(
  tenant: Tenant,
  changes: Changes,
  address: Address,
  hasBounced: boolean,
) {
  changeAddress(changes, address, { hasBounced });
  const holder = await readHolder(tenant, address);
  if (holder?.mainKey === address.seen.id) {
    changes.update(doc(tenant, 'contacts', holder.contact.id), { emailBounced: hasBounced });
  }
}
