import type { ListQuery } from '@/domain/core/listQuery';

export const reviewRequestsQuery: ListQuery<'reviewRequests'> = {
  collection: 'reviewRequests',
  orderBy: ['sentAt', 'desc'],
  // Smaller than other lists' pages, since each row also reads its message.
  pageSize: 20,
};
