import { useDeferredValue, useState } from 'react';

import { contactSchema } from '@/domain/contacts/callables';
import { contactsQuery, tagsQuery } from '@/domain/contacts/queries';
import type { Contact, Stage } from '@/domain/contacts/types';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useAction, useHopefulEdit } from './core/useAction';
import { useDocument } from './core/useDocument';
import { useFormat } from './core/useFormat';
import { useKeptState } from './core/useKeptState';
import { useCount, useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';

export function useContact(contactId: string | null | undefined) {
  return useDocument('contacts', contactId);
}

export function useContactSearch(search: string) {
  return useList(contactsQuery({ search: useDeferredValue(search) }));
}

export function useTagList() {
  return useList(tagsQuery);
}

export function useContactList() {
  const [search, setSearch] = useKeptState('contacts.search', '');
  const contacts = useContactSearch(search);
  const count = useCount(contactsQuery({ search }), { version: contacts.value });
  return { contacts, count, search, setSearch };
}

export function useContactForm(contact: Contact | null) {
  const call = useServer();
  const format = useFormat();
  const navigator = useNavigator();
  const [contactId] = useState(() => contact?.id ?? newId());
  const initial = {
    name: contact?.name ?? '',
    phone: contact?.phone ? format.phone(contact.phone) : '',
    email: contact?.email ?? '',
    tags: contact?.tags ?? [],
    source: contact?.source ?? '',
  };
  return useSchemaForm(contactSchema, initial, async (fields) => {
    await call('saveContact', { contactId, ...fields });
    if (contact) navigator.back();
    else navigator.replace('ContactDetail', { contactId });
  });
}

export function useContactActions({ id: contactId, name }: Contact) {
  const call = useServer();
  const navigator = useNavigator();
  const showHopefully = useHopefulEdit();
  const restore = useAction(() => call('restoreContact', { contactId }));
  return {
    setStage: useAction((stage: Stage) =>
      showHopefully(
        { collection: 'contacts', id: contactId, patch: { stage } },
        call('setContactStage', { contactId, stage }),
      ),
    ),
    remove: useAction(async () => {
      await call('deleteContact', { contactId });
      navigator.back();
      showDone(`${name} was deleted`, { label: 'Undo', onPress: restore.run });
    }),
  };
}
