import { timelineActivitiesQuery, timelineMessagesQuery } from '@/domain/contacts/queries';
import { interleave, type TimelineEntry } from '@/domain/contacts/timeline';

import { useList, type PagedRows } from './core/useList';

/** A contact's messages, calls and activities as one paged list, newest first. */
export function useTimeline(contactId: string): PagedRows<TimelineEntry> {
  const messages = useList(timelineMessagesQuery(contactId));
  const activities = useList(timelineActivitiesQuery(contactId));
  const lists: PagedRows<TimelineEntry>[] = [messages, activities];
  const loaded = lists.flatMap(({ value, hasMore }) => (value ? [{ rows: value, hasMore }] : []));
  return {
    value: loaded.length === lists.length ? interleave(loaded) : undefined,
    error: messages.error ?? activities.error,
    hasMore: messages.hasMore || activities.hasMore,
    loadMore: () => lists.forEach((list) => list.loadMore()),
    retry: () => lists.forEach((list) => list.retry()),
  };
}
