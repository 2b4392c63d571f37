import { addressOn } from '@/domain/messages/reachability';
import { SEND_CHANNELS } from '@/domain/messages/types';

import type { Contact, ContactAddress } from './types';

export const MAX_OTHER_ADDRESSES = 10;

export function isSameAddress(a: ContactAddress, b: ContactAddress): boolean {
  return a.channel === b.channel && a.value === b.value;
}

export function isMainAddress(contact: Contact, { channel, value }: ContactAddress): boolean {
  return addressOn(channel, contact) === value;
}

/** Every address of the contact, the main ones first. */
export function addressesOf(contact: Contact): ContactAddress[] {
  const main = SEND_CHANNELS.flatMap((channel) => {
    const value = addressOn(channel, contact);
    return value ? [{ channel, value }] : [];
  });
  return [...main, ...contact.otherAddresses];
}

/** Those of `addresses` that are not the contact's main ones, each once. */
export function besidesMain(contact: Contact, addresses: ContactAddress[]): ContactAddress[] {
  return addresses.filter(
    (address, index) =>
      !isMainAddress(contact, address) &&
      addresses.findIndex((other) => isSameAddress(address, other)) === index,
  );
}
