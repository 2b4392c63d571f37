import type { Driver } from 'redux-remember';

import { showProblem } from '@/services/toast';

/** In characters of up to three bytes. Android stores a value over 2 MB, but cannot read it back. */
export const MAX_STORED_LENGTH = 650_000;

/** The device's storage, in which trouble with one key leaves the others alone and is told once. */
export function guardStorage(storage: Driver): Driver {
  const unwrittenKeys = new Set<string>();
  return {
    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch {
        // After a failed read, redux-remember would empty every key, the outbox too.
        return null;
      }
    },
    async setItem(key, value: string) {
      try {
        if (value.length > MAX_STORED_LENGTH) throw new RangeError(`${key} is too long to store`);
        await storage.setItem(key, value);
        unwrittenKeys.delete(key);
      } catch {
        if (unwrittenKeys.size === 0) {
          showProblem("This device can't store more. Keep Tendril open until your work is sent");
        }
        unwrittenKeys.add(key);
      }
    },
  };
}
