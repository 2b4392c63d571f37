import { contactsQuery, tagsQuery } from '@/domain/contacts/queries';

import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import { useSettledSearch } from './useSettledSearch';

export function useContact(contactId: string | null | undefined) {
  return useDocument('contacts', contactId);
}

export function useContactSearch(search: string) {
  return useList(contactsQuery({ search: useSettledSearch(search) }));
}

export function useTagList() {
  return useList(tagsQuery);
}
