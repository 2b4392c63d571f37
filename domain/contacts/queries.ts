import type { Filter, ListQuery } from '@/domain/core/listQuery';
import { threadQuery } from '@/domain/messages/queries';

import { searchKeyFor } from './search';
import type { Stage } from './types';

/** Counting this many costs one read, so past it the list says "1,000+". */
export const MAX_CONTACTS_COUNTED = 1000;

const TIMELINE_PAGE_SIZE = 12;

export interface ContactFilters {
  search: string;
  stage: Stage | null;
  tag: string | null;
}

/** Firestore looks in only one array a query, so a search leaves the tag to whoever asked. */
export function contactsQuery(filters: Partial<ContactFilters>): ListQuery<'contacts'> {
  const { search = '', stage, tag } = filters;
  const key = searchKeyFor(search);
  const where: Filter<'contacts'>[] = [['deletedAt', '==', null]];
  if (stage) where.push(['stage', '==', stage]);
  if (key) where.push(['searchKeys', 'array-contains', key]);
  else if (tag) where.push(['tags', 'array-contains', tag]);
  return { collection: 'contacts', where, orderBy: ['createdAt', 'desc'] };
}

export const tagsQuery: ListQuery<'tags'> = {
  collection: 'tags',
  orderBy: ['name', 'asc'],
  pageSize: 50,
};

export function timelineMessagesQuery(contactId: string): ListQuery<'messages'> {
  return { ...threadQuery(contactId), pageSize: TIMELINE_PAGE_SIZE };
}

export function timelineActivitiesQuery(contactId: string): ListQuery<'activities'> {
  return {
    collection: 'activities',
    where: [['contactId', '==', contactId]],
    orderBy: ['createdAt', 'desc'],
    pageSize: TIMELINE_PAGE_SIZE,
  };
}
