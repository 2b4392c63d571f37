import type { Instant } from '@/domain/core/time';

/** A Tuesday, at 10:00 in New York and 15:00 in London, far from any change of the clocks. */
const START_OF_TESTS: Instant = Date.parse('2030-01-15T15:00:00Z');

/** A clock that stands still until it is moved. */
export function createClock(start: Instant = START_OF_TESTS) {
  let now = start;
  return {
    now: () => now,
    /** Takes an instant or an ISO date. */
    set(time: Instant | string) {
      now = new Date(time).getTime();
    },
    advance(milliseconds: number) {
      now += milliseconds;
    },
  };
}

export type Clock = ReturnType<typeof createClock>;
