import type { ListQuery } from '@/domain/core/listQuery';

export const activeMembersQuery: ListQuery<'members'> = {
  collection: 'members',
  where: [['status', '==', 'active']],
  orderBy: ['displayName', 'asc'],
};
