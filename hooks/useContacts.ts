import { useDeferredValue } from 'react';

import { contactsQuery, tagsQuery } from '@/domain/contacts/queries';

import { useDocument } from './core/useDocument';
import { useList } from './core/useList';

export function useContact(contactId: string | null | undefined) {
  return useDocument('contacts', contactId);
}

export function useContactSearch(search: string) {
  return useList(contactsQuery({ search: useDeferredValue(search) }));
}

export function useTagList() {
  return useList(tagsQuery);
}
