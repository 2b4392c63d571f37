import type { Filter, ListQuery } from '@/domain/core/listQuery';

export const CALL_VIEW_LABELS = { all: 'All', missed: 'Missed', voicemails: 'Voicemails' };
export type CallView = keyof typeof CALL_VIEW_LABELS;

const VIEW_FILTERS: Record<CallView, Filter<'calls'>[]> = {
  all: [],
  missed: [
    ['direction', '==', 'in'],
    ['status', 'in', ['missed', 'voicemail']],
  ],
  voicemails: [
    ['direction', '==', 'in'],
    ['status', '==', 'voicemail'],
  ],
};

// A row can cost a second read, for the name of the member in it.
const CALLS_A_PAGE = 20;

export function callsQuery(view: CallView): ListQuery<'calls'> {
  return {
    collection: 'calls',
    where: VIEW_FILTERS[view],
    orderBy: ['createdAt', 'desc'],
    pageSize: CALLS_A_PAGE,
  };
}

export const anyoneOnDutyQuery: ListQuery<'members'> = {
  collection: 'members',
  where: [
    ['status', '==', 'active'],
    ['onDuty', '==', true],
  ],
  orderBy: ['displayName', 'asc'],
  pageSize: 1,
};
