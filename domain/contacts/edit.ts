import type { InferType } from 'yup';

import type { SendChannel } from '@/domain/messages/types';

import { addressesOf, besidesMain, isMainAddress } from './addresses';
import type { contactSchema } from './callables';
import { searchKeysOf } from './search';
import type { Contact } from './types';

export type ContactFields = InferType<typeof contactSchema>;

/**
 * A contact after a member's edit. Typing one of their other addresses swaps it with the main one,
 * and clearing the main one lets the next take its place.
 */
export function afterEdit(before: Contact, fields: ContactFields): Contact {
  const nextOn = (channel: SendChannel) =>
    before.otherAddresses.find((address) => address.channel === channel)?.value ?? null;
  const typed = { ...before, ...fields };
  const swapped = before.otherAddresses.filter((address) => isMainAddress(typed, address));
  const kept = addressesOf(before).filter(
    (address) =>
      !isMainAddress(before, address) || swapped.some(({ channel }) => channel === address.channel),
  );

  const phone = fields.phone ?? nextOn('sms');
  const edited = { ...typed, phone, email: fields.email ?? nextOn('email') };
  const otherAddresses = besidesMain(edited, kept);
  // A yes was given for the old number, while a no stands for any.
  const keepsConsent = phone === before.phone || before.smsConsent === 'declined';
  return {
    ...edited,
    otherAddresses,
    isNamed: before.isNamed || fields.name !== before.name,
    smsConsent: keepsConsent ? before.smsConsent : 'notAsked',
    searchKeys: searchKeysOf({ ...edited, otherAddresses }),
  };
}
