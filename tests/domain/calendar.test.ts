import fc from 'fast-check';

import { salesCallsQuery } from '@/domain/calendar/queries';
import { overlaps, suggestedStart } from '@/domain/calendar/slots';
import { CALL_DURATIONS, type Slot } from '@/domain/calendar/types';
import { weekStartOf } from '@/domain/calendar/weeks';
import { MINUTE } from '@/domain/core/time';

const NEW_YORK = 'America/New_York';

it('two calls overlap exactly when they share a minute', () => {
  const slot = fc.record({
    startAt: fc.nat(24).map((step) => step * 5 * MINUTE),
    durationMin: fc.constantFrom(...CALL_DURATIONS),
  });
  const minutesOf = ({ startAt, durationMin }: Slot) =>
    Array.from({ length: durationMin }, (_, minute) => startAt / MINUTE + minute);

  fc.assert(
    fc.property(slot, slot, (a, b) => {
      expect(overlaps(a, b)).toBe(minutesOf(a).some((minute) => minutesOf(b).includes(minute)));
    }),
    { seed: 7, numRuns: 500 },
  );
});

it.each([
  ['US', '2027-01-03', '2027-01-03'],
  ['US', '2027-01-02', '2026-12-27'],
  ['GB', '2027-01-03', '2026-12-28'],
  ['GB', '2027-01-04', '2027-01-04'],
])('in %s, the week of %s starts on %s', (country, day, weekStart) => {
  expect(weekStartOf(day, country)).toBe(weekStart);
});

it("a day runs from midnight to midnight on the workspace's clocks, also when they change", () => {
  expect(salesCallsQuery('2027-11-07', 1, NEW_YORK).where).toEqual([
    ['startAt', '>=', Date.parse('2027-11-07T04:00Z')],
    ['startAt', '<', Date.parse('2027-11-08T05:00Z')],
  ]);
});

it.each([
  ['the next half hour today', '2027-01-07', '2027-01-07T19:30Z'],
  ['10:00 on another day', '2027-01-09', '2027-01-09T15:00Z'],
])('a new call is suggested for %s', (_, day, start) => {
  expect(suggestedStart(day, NEW_YORK, Date.parse('2027-01-07T19:00Z'))).toBe(Date.parse(start));
});
