import { addDays, formatIn, type Day } from '@/domain/core/time';

export const DAYS_IN_WEEK = 7;

const SUNDAY_FIRST_COUNTRIES = 'BR CA CO HK ID IL IN JP KR MX PE PH PR SA SG TH TW US ZA'.split(
  ' ',
);

/** The Sunday or Monday that starts this day's week on the calendars of `country`. */
export function weekStartOf(day: Day, country: string): Day {
  const firstWeekday = SUNDAY_FIRST_COUNTRIES.includes(country) ? 0 : 1;
  const daysIntoWeek = (new Date(day).getUTCDay() - firstWeekday + DAYS_IN_WEEK) % DAYS_IN_WEEK;
  return addDays(day, -daysIntoWeek);
}

export function daysOfWeek(weekStart: Day): Day[] {
  return Array.from({ length: DAYS_IN_WEEK }, (_, index) => addDays(weekStart, index));
}

/** Formats with a date-fns pattern. A day reads the same in every zone. */
export function formatDay(day: Day, pattern: string): string {
  return formatIn(Date.parse(day), 'UTC', pattern);
}
