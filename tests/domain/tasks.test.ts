import fc from 'fast-check';

import { startOfNextDay } from '@/domain/core/time';
import { dueGroupOf } from '@/domain/tasks/rules';

const NEW_YORK = 'America/New_York';

describe('the group of a task', () => {
  const eveningInNewYork = Date.parse('2030-01-16T02:00:00Z');

  it.each([
    ['2030-01-14T23:59:00-05:00', 'overdue'],
    ['2030-01-15T00:00:00-05:00', 'today'],
    ['2030-01-15T23:59:00-05:00', 'today'],
    ['2030-01-16T00:00:00-05:00', 'later'],
  ])('due %s is %s on the evening of January 15 in New York', (due, group) => {
    expect(dueGroupOf(Date.parse(due), NEW_YORK, eveningInNewYork)).toBe(group);
  });

  it("turns from today to overdue exactly at the workspace's midnight", () => {
    const instants = fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2031, 0, 1) });
    const zones = fc.constantFrom(NEW_YORK, 'Europe/London', 'Asia/Kolkata', 'Pacific/Auckland');
    fc.assert(
      fc.property(instants, zones, (dueAt, zone) => {
        const midnight = startOfNextDay(dueAt, zone);
        expect(dueGroupOf(dueAt, zone, midnight - 1)).toBe('today');
        expect(dueGroupOf(dueAt, zone, midnight)).toBe('overdue');
      }),
      { seed: 1 },
    );
  });
});
