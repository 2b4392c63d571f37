import { firstCallQuery, salesCallsQuery } from '@/domain/calendar/queries';
import { DAYS_IN_WEEK, weekStartOf } from '@/domain/calendar/weeks';
import { dayOf, type Day } from '@/domain/core/time';

import { useNow } from './core/useFormat';
import { useKeptState } from './core/useKeptState';
import { useList } from './core/useList';
import { useSession } from './core/useSession';

export type CalendarSpan = 'day' | 'week';

/** The day that the calendar is open at. Left on today, it moves on at midnight. */
export function useCalendarDay() {
  const today = dayOf(useNow(), useSession().workspace.timezone);
  const [chosen, setChosen] = useKeptState<Day | null>('calendar.day', null);
  const setDay = (day: Day) => setChosen(day === today ? null : day);
  return { today, day: chosen ?? today, setDay };
}

export function useCalendar() {
  const { timezone, country } = useSession().workspace;
  const { today, day, setDay } = useCalendarDay();
  const [span, setSpan] = useKeptState<CalendarSpan>('calendar.span', 'day');
  const weekStart = weekStartOf(day, country);
  const calls = useList(
    span === 'day'
      ? salesCallsQuery(day, 1, timezone)
      : salesCallsQuery(weekStart, DAYS_IN_WEEK, timezone),
  );
  return { calls, timezone, today, day, setDay, weekStart, span, setSpan };
}

export type Calendar = ReturnType<typeof useCalendar>;

export function useHasCalls(day: Day): boolean {
  const { timezone } = useSession().workspace;
  return Boolean(useList(firstCallQuery(day, timezone)).value?.length);
}
