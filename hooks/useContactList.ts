import {
  contactsQuery,
  MAX_CONTACTS_COUNTED,
  type ContactFilters,
} from '@/domain/contacts/queries';
import { countOf, formatCount } from '@/domain/core/text';

import { useKeptState } from './core/useKeptState';
import { useCount, useList } from './core/useList';
import { useSettledSearch } from './useSettledSearch';

const EVERYONE: ContactFilters = { search: '', stage: null, tag: null };

function describeCount(count: number | undefined): string | null {
  if (count === undefined) return null;
  return count < MAX_CONTACTS_COUNTED
    ? countOf(count, 'contact')
    : `${formatCount(count)}+ contacts`;
}

export function useContactList() {
  const [filters, setFilters] = useKeptState('contacts.filters', EVERYONE);
  const { stage, tag } = filters;
  const search = useSettledSearch(filters.search);
  const query = contactsQuery({ search, stage, tag });
  const found = useList(query);
  // The query cannot look for a tag and search at once, so then the tag is looked for here.
  const value = found.value?.filter((contact) => !tag || contact.tags.includes(tag));
  const count = useCount(tag && search ? null : query, {
    version: found.value,
    upTo: MAX_CONTACTS_COUNTED,
  });

  return {
    contacts: { ...found, value },
    total: describeCount(count),
    filters,
    isFiltered: Boolean(search || stage || tag),
    changeFilters: (change: Partial<ContactFilters>) => setFilters({ ...filters, ...change }),
    showEveryone: () => setFilters(EVERYONE),
  };
}
