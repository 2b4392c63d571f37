import { useRef, useState } from 'react';

import { contactSchema, messengerContactSchema } from '@/domain/contacts/callables';
import type { ContactFields } from '@/domain/contacts/edit';
import type { Contact } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useFormat } from './core/useFormat';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';

/** The contact who already has the phone or email that was typed, and the ways on from there. */
export interface Duplicate {
  holderId: string;
  problem: string;
  merge: () => void;
  openExisting: () => void;
  dismiss: () => void;
}

type Finish = (fields: ContactFields) => Promise<void>;

export function useContactForm(contact: Contact | null) {
  const call = useServer();
  const format = useFormat();
  const navigator = useNavigator();
  const [contactId] = useState(() => contact?.id ?? newId());
  const [clash, setClash] = useState<Pick<Duplicate, 'holderId' | 'problem'> | null>(null);
  const insteadOfSaving = useRef<Finish | null>(null);

  async function save(fields: ContactFields) {
    try {
      await call('saveContact', { contactId, ...fields });
    } catch (error) {
      if (error instanceof Refusal && error.details.relatedId) {
        setClash({ holderId: error.details.relatedId, problem: error.message });
      }
      throw error;
    }
    if (contact) navigator.back();
    else navigator.replace('ContactDetail', { contactId });
  }

  function submit(fields: ContactFields) {
    const finish = insteadOfSaving.current ?? save;
    insteadOfSaving.current = null;
    return finish(fields);
  }

  const initial = {
    name: contact?.name ?? '',
    phone: contact?.phone ? format.phone(contact.phone) : '',
    email: contact?.email ?? '',
    tags: contact?.tags ?? [],
    source: contact?.source ?? '',
  };
  const schema = contact?.messengerId ? messengerContactSchema : contactSchema;
  const form = useSchemaForm(schema, initial, submit, { followsInitial: true });

  // Both answers submit the form again, which shows the wait and lets an edited form be left.
  function answerWith(finish: Finish) {
    insteadOfSaving.current = finish;
    setClash(null);
    form.submit();
  }

  async function show(holderId: string) {
    navigator.showSection('contacts', ['ContactDetail', { contactId: holderId }]);
  }

  const duplicate: Duplicate | null = clash && {
    ...clash,
    merge: () =>
      answerWith(async (fields) => {
        await call('mergeTypedContact', { contactId, survivorId: clash.holderId, ...fields });
        showDone('Contacts merged');
        await show(clash.holderId);
      }),
    openExisting: () => answerWith(() => show(clash.holderId)),
    dismiss: () => setClash(null),
  };
  return { form, duplicate };
}
