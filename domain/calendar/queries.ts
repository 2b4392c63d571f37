import type { ListQuery } from '@/domain/core/listQuery';
import { addDays, instantAt, type Day } from '@/domain/core/time';

// Smaller than other lists' pages, since each row may also read its member.
const CALLS_PER_PAGE = 20;

export function salesCallsQuery(
  from: Day,
  dayCount: number,
  zone: string,
): ListQuery<'salesCalls'> {
  return {
    collection: 'salesCalls',
    where: [
      ['startAt', '>=', instantAt(from, zone)],
      ['startAt', '<', instantAt(addDays(from, dayCount), zone)],
    ],
    orderBy: ['startAt', 'asc'],
    pageSize: CALLS_PER_PAGE,
  };
}

/** Tells with one read whether a day has any call. */
export function firstCallQuery(day: Day, zone: string): ListQuery<'salesCalls'> {
  return { ...salesCallsQuery(day, 1, zone), pageSize: 1 };
}
