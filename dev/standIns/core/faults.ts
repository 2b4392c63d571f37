import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@/domain/core/time';

export const PROVIDER_LABELS = {
  smtp: 'Email out',
  imap: 'Email in',
  telephony: 'Texts and calls',
  payments: 'Payments',
  meta: 'Facebook and Instagram',
  youtube: 'YouTube',
};

export const FAULT_LABELS = {
  none: 'Working',
  down: 'Down',
  throttled: 'Throttling',
  refusing: 'Refusing for good',
  slow: 'Slow',
  dropping: 'Hanging up after accepting',
};

export type ProviderName = keyof typeof PROVIDER_LABELS;
export type Fault = keyof typeof FAULT_LABELS;

const SLOW_ANSWER = 8 * SECOND;

/** One switch for each provider, which its stand-in consults on every request. */
export function createFaults() {
  const switches = new Map<ProviderName, { fault: Fault; times: number }>();
  const holds = new Map<ProviderName, () => Promise<unknown>>();

  function current(provider: ProviderName): Fault {
    const state = switches.get(provider);
    return state && state.times > 0 ? state.fault : 'none';
  }

  return {
    current,

    /** Applies to the next `times` requests, or else until it is set to `none`. */
    set(provider: ProviderName, fault: Fault, { times = Infinity } = {}) {
      switches.set(provider, { fault, times });
    },

    /** Keeps requests waiting until `release`, so that a test can act while one is under way. */
    hold(provider: ProviderName) {
      const events = new EventEmitter();
      const released = once(events, 'released');
      holds.set(provider, () => {
        events.emit('reached');
        return released;
      });
      return {
        reached: once(events, 'reached'),
        release() {
          holds.delete(provider);
          events.emit('released');
        },
      };
    },

    /** For a stand-in: waits if it is slow or held, and returns the fault to act out. */
    async meet(provider: ProviderName): Promise<Fault> {
      await holds.get(provider)?.();
      const fault = current(provider);
      const state = switches.get(provider);
      if (state) state.times -= 1;
      if (fault === 'slow') await sleep(SLOW_ANSWER, null, { ref: false });
      return fault;
    },
  };
}

export type Faults = ReturnType<typeof createFaults>;
