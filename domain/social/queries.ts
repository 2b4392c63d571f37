import type { ListQuery } from '@/domain/core/listQuery';

import type { Network } from './types';

const POSTS_PER_PAGE = 15;

export const socialAccountsQuery: ListQuery<'socialAccounts'> = {
  collection: 'socialAccounts',
  orderBy: ['id', 'asc'],
};

export function socialPostsQuery(network?: Network): ListQuery<'socialPosts'> {
  return {
    collection: 'socialPosts',
    where: network ? [['network', '==', network]] : [],
    orderBy: ['createdAt', 'desc'],
    pageSize: POSTS_PER_PAGE,
  };
}
