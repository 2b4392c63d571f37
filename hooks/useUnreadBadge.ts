import { MAX_UNREAD_SHOWN, unreadBadgeQuery } from '@/domain/messages/queries';

import { useList } from './core/useList';

/** How many conversations are unread, as the navigation shows it, or null if none is. */
export function useUnreadBadge(): string | null {
  const count = useList(unreadBadgeQuery).value?.length ?? 0;
  if (count === 0) return null;
  return count > MAX_UNREAD_SHOWN ? `${MAX_UNREAD_SHOWN}+` : String(count);
}
