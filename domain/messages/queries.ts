import type { Filter, ListQuery } from '@/domain/core/listQuery';

import type { Channel } from './types';

/** The navigation shows "9+" past this, so that its badge costs the same in any workspace. */
export const MAX_UNREAD_SHOWN = 9;

// A row can cost a second read, for the member it names.
const ROWS_PER_PAGE = 20;

interface InboxFilters {
  /** Null asks for the unassigned ones. */
  assigneeId?: string | null;
  channel?: Channel | null;
  onlyUnread?: boolean;
}

export function inboxQuery(filters: InboxFilters): ListQuery<'conversations'> {
  const { assigneeId, channel, onlyUnread } = filters;
  const where: Filter<'conversations'>[] = [['inInbox', '==', true]];
  if (assigneeId !== undefined) where.push(['assigneeId', '==', assigneeId]);
  if (channel) where.push(['channel', '==', channel]);
  if (onlyUnread) where.push(['isUnread', '==', true]);
  return {
    collection: 'conversations',
    where,
    orderBy: ['lastMessageAt', 'desc'],
    pageSize: ROWS_PER_PAGE,
  };
}

export const unreadBadgeQuery: ListQuery<'conversations'> = {
  ...inboxQuery({ onlyUnread: true }),
  pageSize: MAX_UNREAD_SHOWN + 1,
};

export function threadQuery(contactId: string): ListQuery<'messages'> {
  return {
    collection: 'messages',
    where: [['contactId', '==', contactId]],
    orderBy: ['createdAt', 'desc'],
    pageSize: ROWS_PER_PAGE,
  };
}
