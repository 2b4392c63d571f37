import type { Filter, ListQuery } from '@/domain/core/listQuery';

import { searchKeyFor } from './search';

export function contactsQuery({ search = '' }: { search?: string }): ListQuery<'contacts'> {
  const key = searchKeyFor(search);
  const where: Filter<'contacts'>[] = [['deletedAt', '==', null]];
  if (key) where.push(['searchKeys', 'array-contains', key]);
  return { collection: 'contacts', where, orderBy: ['createdAt', 'desc'] };
}

export const tagsQuery: ListQuery<'tags'> = {
  collection: 'tags',
  orderBy: ['name', 'asc'],
  pageSize: 50,
};
