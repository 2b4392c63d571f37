import { useState } from 'react';

import type { CallRoutes } from '@/constants/routes/calls';
import { whyNotCallable } from '@/domain/calls/reach';
import { contactsQuery } from '@/domain/contacts/queries';
import { formatWhileTyping, parsePhone } from '@/domain/core/phone';

import { useDocument } from './core/useDocument';
import { useFormat } from './core/useFormat';
import { useList } from './core/useList';
import { useSession } from './core/useSession';

const MAX_TYPED_LENGTH = 20;

function keysIn(text: string): string {
  return text.replace(/[^\d+]/g, '').slice(0, MAX_TYPED_LENGTH);
}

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
    // Deleting a bracket or a dash would only bring it back, so the digit before it goes too.
    const lostOnlyPunctuation = text.slice(0, -1) === next && keysIn(next) === keysIn(text);
    const keys = lostOnlyPunctuation ? keysIn(next).slice(0, -1) : keysIn(next);
    setTyped(formatWhileTyping(keys, workspace.country));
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
