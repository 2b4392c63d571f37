import { addDays, dayOf, instantAt, MINUTE, type Instant } from '@/domain/core/time';
import { idFrom } from '@/functions/src/core/tokens';

import type { Business } from '../../server/business';
import type { Host } from '../../server/host';
import type { DemoName } from './people';

export const DEMO_ZONE = 'America/New_York';

export function contactIdOf(name: string): string {
  return idFrom('demo', name);
}

/** What every seed is given: the demo business, its server, and a clock to move about the past. */
export function createDemo(host: Host, business: Business) {
  const today = Date.now();
  return {
    ...host,
    ...business,
    /** The real time. Nothing may happen after it. */
    today,
    contact: (name: DemoName) => business.get('contacts', contactIdOf(name)),
    /** A time on the business's clocks, on a day counted from today: -1 is yesterday. */
    day: (offset: number, clock = '10:00'): Instant =>
      instantAt(addDays(dayOf(today, DEMO_ZONE), offset), DEMO_ZONE, clock),
    minutesAgo: (minutes: number): Instant => today - minutes * MINUTE,
    /** Sends what is queued, so that it bears the time of its cause, and then moves the clock. */
    async goTo(time: Instant) {
      await host.deliver();
      host.clock.set(Math.min(time, today));
    },
  };
}

export type Demo = ReturnType<typeof createDemo>;
