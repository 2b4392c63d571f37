import type { ListQuery } from '@/domain/core/listQuery';

export const activeMembersQuery: ListQuery<'members'> = {
  collection: 'members',
  where: [['status', '==', 'active']],
  orderBy: ['displayName', 'asc'],
  // The Team screen also reads a forwarding phone for each.
  pageSize: 20,
};

/** Empty for as long as the workspace has neither sent nor received anything. */
export const firstMessageQuery: ListQuery<'messages'> = {
  collection: 'messages',
  orderBy: ['createdAt', 'asc'],
  pageSize: 1,
};
