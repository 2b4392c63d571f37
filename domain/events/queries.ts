import { searchKeyFor } from '@/domain/contacts/search';
import type { ListQuery } from '@/domain/core/listQuery';

import { SEATED_STATUSES } from './seats';
import type { GuestStatus } from './types';

export function liveEventsQuery({ isPast }: { isPast: boolean }): ListQuery<'liveEvents'> {
  return {
    collection: 'liveEvents',
    where: [['isPast', '==', isPast]],
    orderBy: ['startAt', isPast ? 'desc' : 'asc'],
  };
}

export const unpublishedEventsQuery: ListQuery<'events'> = {
  collection: 'events',
  where: [['live', '==', null]],
  orderBy: ['updatedAt', 'desc'],
};

/** One group of guests, in the order in which they signed up. */
export function guestsQuery(eventId: string, status: GuestStatus): ListQuery<'registrations'> {
  return {
    collection: 'registrations',
    where: [
      ['eventId', '==', eventId],
      ['status', '==', status],
    ],
    orderBy: ['place', 'asc'],
  };
}

/** Everyone with a seat, by name. */
export function doorQuery(eventId: string): ListQuery<'registrations'> {
  return {
    collection: 'registrations',
    where: [
      ['eventId', '==', eventId],
      ['status', 'in', SEATED_STATUSES],
    ],
    orderBy: ['sortName', 'asc'],
  };
}

/** Searches every group. Null if nothing was typed. */
export function guestSearchQuery(
  eventId: string,
  typed: string,
): ListQuery<'registrations'> | null {
  const key = searchKeyFor(typed);
  if (!key) return null;
  return {
    collection: 'registrations',
    where: [
      ['eventId', '==', eventId],
      ['searchKeys', 'array-contains', key],
    ],
    orderBy: ['sortName', 'asc'],
  };
}
