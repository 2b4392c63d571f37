import { useState } from 'react';

import type { CallRoutes } from '@/constants/routes/calls';
import { afterTyping } from '@/domain/calls/dialing';
import { whyNotCallable } from '@/domain/calls/reach';
import { contactsQuery } from '@/domain/contacts/queries';
import { parsePhone } from '@/domain/core/phone';

import { useDocument } from './core/useDocument';
import { useFormat } from './core/useFormat';
import { useList } from './core/useList';
import { useSession } from './core/useSession';

function useNameOfNumber(phone: string | null): string | undefined {
  const contacts = useList(phone ? contactsQuery({ search: phone }) : null).value;
  return contacts?.find((contact) => contact.phone === phone && contact.isNamed)?.name;
}

/** The number in the dialer, whose it is, and why it cannot be called. */
export function useDialer(start: CallRoutes['Dialer']) {
  const { workspace } = useSession();
  const format = useFormat();
  const [chosen, setChosen] = useState(start);
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const contact = useDocument('contacts', chosen.contactId).value;

  const chosenPhone = chosen.phone ?? contact?.phone;
  const text = typed ?? (chosenPhone ? format.phone(chosenPhone) : '');
  const phone = parsePhone(text, workspace.country);
  const hasNoPhone = typed === null && contact && !chosenPhone;

  function change(next: string) {
    setTyped(afterTyping(text, next, workspace.country));
    setError(null);
  }

  return {
    text,
    phone,
    name: useNameOfNumber(phone),
    error: hasNoPhone ? `${contact.name} has no phone number` : error,
    change,
    press: (key: string) => change(text + key),
    erase: () => change(text.slice(0, -1)),

    chooseContact(contactId: string) {
      setChosen({ contactId });
      setTyped(null);
      setError(null);
    },

    /** Hands the number to `place`, or else shows why it cannot be called. */
    dial(place: (to: string) => unknown) {
      if (!phone) return setError('Enter a full phone number, with its area code');
      const obstacle = whyNotCallable(phone, workspace);
      if (obstacle) setError(obstacle);
      else place(phone);
    },
  };
}

export type Dialer = ReturnType<typeof useDialer>;

/** Null if the member has none, and undefined until that is known. */
export function useOwnForwardingPhone() {
  return useDocument('forwardingPhones', useSession().member.id).value;
}
