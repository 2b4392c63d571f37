import type { ListQuery } from '@/domain/core/listQuery';

/** The navigation shows "9+" past this, so that its badge costs the same in any workspace. */
export const MAX_UNREAD_SHOWN = 9;

export const unreadBadgeQuery: ListQuery<'conversations'> = {
  collection: 'conversations',
  where: [
    ['inInbox', '==', true],
    ['isUnread', '==', true],
  ],
  orderBy: ['lastMessageAt', 'desc'],
  pageSize: MAX_UNREAD_SHOWN + 1,
};
