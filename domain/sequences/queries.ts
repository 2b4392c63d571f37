import type { ListQuery } from '@/domain/core/listQuery';

import { STATS_SHARDS } from './results';
import type { EnrollmentStatus } from './types';

/** A page is short because each row also reads its sequence's counts. */
export const sequencesQuery: ListQuery<'sequences'> = {
  collection: 'sequences',
  orderBy: ['createdAt', 'desc'],
  pageSize: 10,
};

export const liveSequencesQuery: ListQuery<'liveSequences'> = {
  collection: 'liveSequences',
  orderBy: ['title', 'asc'],
};

/** The events that a trigger or a goal can name, published or not. */
export const eventChoicesQuery: ListQuery<'events'> = {
  collection: 'events',
  orderBy: ['createdAt', 'desc'],
};

export function eventSequencesQuery(eventId: string): ListQuery<'liveSequences'> {
  return { ...liveSequencesQuery, where: [['eventIds', 'array-contains', eventId]] };
}

export function sequenceStatsQuery(sequenceId: string): ListQuery<'sequenceStats'> {
  return {
    collection: 'sequenceStats',
    where: [['sequenceId', '==', sequenceId]],
    orderBy: ['id', 'asc'],
    pageSize: STATS_SHARDS,
  };
}

export function formLinksQuery(sequenceId: string): ListQuery<'formLinks'> {
  return {
    collection: 'formLinks',
    where: [['sequenceId', '==', sequenceId]],
    orderBy: ['id', 'asc'],
  };
}

export function enrollmentsQuery(
  sequenceId: string,
  status: EnrollmentStatus,
): ListQuery<'enrollments'> {
  return {
    collection: 'enrollments',
    where: [
      ['sequenceId', '==', sequenceId],
      ['status', '==', status],
    ],
    orderBy: ['createdAt', 'desc'],
  };
}

export function activeEnrollmentsQuery(contactId: string): ListQuery<'enrollments'> {
  return {
    collection: 'enrollments',
    where: [
      ['contactId', '==', contactId],
      ['status', '==', 'active'],
    ],
    orderBy: ['createdAt', 'desc'],
    pageSize: 5,
  };
}

export function stoppedByReplyQuery(contactId: string): ListQuery<'enrollments'> {
  return {
    collection: 'enrollments',
    where: [
      ['contactId', '==', contactId],
      ['mayContinue', '==', true],
    ],
    orderBy: ['createdAt', 'desc'],
    pageSize: 1,
  };
}

/** The message of a sequence that has been queued the longest. */
export function longestQueuedQuery(sequenceId: string): ListQuery<'messages'> {
  return {
    collection: 'messages',
    where: [
      ['origin.sequenceId', '==', sequenceId],
      ['status', '==', 'queued'],
    ],
    orderBy: ['createdAt', 'asc'],
    pageSize: 1,
  };
}
