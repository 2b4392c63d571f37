import type { ListQuery } from '@/domain/core/listQuery';
import type { Day } from '@/domain/core/time';

import { CHART_DAYS, firstChartDay } from './results';

export const pagesQuery: ListQuery<'pages'> = {
  collection: 'pages',
  orderBy: ['createdAt', 'desc'],
  // Each row also reads its totals.
  pageSize: 20,
};

export function submissionsQuery(pageId: string): ListQuery<'submissions'> {
  return {
    collection: 'submissions',
    where: [['pageId', '==', pageId]],
    orderBy: ['createdAt', 'desc'],
  };
}

export function pageVersionsQuery(pageId: string): ListQuery<'pageVersions'> {
  return {
    collection: 'pageVersions',
    where: [['pageId', '==', pageId]],
    orderBy: ['number', 'desc'],
    pageSize: 10,
  };
}

export function pageDaysQuery(pageId: string, lastDay: Day): ListQuery<'pageDays'> {
  return {
    collection: 'pageDays',
    where: [
      ['pageId', '==', pageId],
      ['day', '>=', firstChartDay(lastDay)],
      ['day', '<=', lastDay],
    ],
    orderBy: ['day', 'desc'],
    pageSize: CHART_DAYS,
  };
}

export function pageSourcesQuery(pageId: string): ListQuery<'pageSources'> {
  return {
    collection: 'pageSources',
    where: [['pageId', '==', pageId]],
    orderBy: ['views', 'desc'],
    pageSize: 8,
  };
}
