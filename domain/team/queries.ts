import type { ListQuery } from '@/domain/core/listQuery';

export const invitesQuery: ListQuery<'invites'> = {
  collection: 'invites',
  orderBy: ['createdAt', 'desc'],
  pageSize: 10,
};
