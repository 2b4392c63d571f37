import fc from 'fast-check';

import { addDays, dayOf, formatNearDay, HOUR, instantAt, startOfNextDay } from '@/domain/core/time';

const ZONES = [
  'America/New_York',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Asia/Beirut',
];
const instants = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2029, 0, 1) });

test('the next day starts at its first instant in any zone', () => {
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (instant, zone) => {
      const start = startOfNextDay(instant, zone);
      expect(dayOf(start - 1, zone)).toBe(dayOf(instant, zone));
      expect(dayOf(start, zone)).toBe(addDays(dayOf(instant, zone), 1));
    }),
    {
      seed: 11,
      numRuns: 500,
      // In both places the clocks skip that midnight.
      examples: [
        [Date.UTC(2027, 8, 4, 15), 'America/Santiago'],
        [Date.UTC(2027, 2, 27, 10), 'Asia/Beirut'],
      ],
    },
  );
});

test('the day on which the clocks go back lasts 25 hours', () => {
  const zone = 'America/New_York';
  expect(instantAt('2027-11-08', zone) - instantAt('2027-11-07', zone)).toBe(25 * HOUR);
});

test('"Today" follows the workspace\'s clocks and not the device\'s', () => {
  const now = Date.parse('2027-03-16T01:00Z');
  const earlier = Date.parse('2027-03-15T20:00Z');
  expect(formatNearDay(earlier, 'America/Los_Angeles', now)).toBe('Today');
  expect(formatNearDay(earlier, 'Europe/London', now)).toBe('Yesterday');
});
