import { useState } from 'react';

import { SECOND } from '@/domain/core/time';
import { newId } from '@/services/ids';
import { showError } from '@/services/toast';
import { editDropped, editShown, type HopefulEdit } from '@/store/hopefulEdits';

import { useAppDispatch } from './useStore';

// The server's answer can arrive a moment before the listener has the change itself.
const LISTENER_GRACE = 2 * SECOND;

export interface Action<Args extends unknown[] = []> {
  /** Never rejects. Resolves to whether the work succeeded. */
  run: (...args: Args) => Promise<boolean>;
  isRunning: boolean;
}

/** Wraps work that a tap starts: it tracks the wait, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [running, setRunning] = useState(0);
  async function run(...args: Args) {
    setRunning((count) => count + 1);
    try {
      await work(...args);
      return true;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setRunning((count) => count - 1);
    }
  }
  return { run, isRunning: running > 0 };
}

/** Returns a function that shows an edit everywhere at once, and reverts it if `saving` fails. */
export function useHopefulEdit() {
  const dispatch = useAppDispatch();
  return async (edit: HopefulEdit, saving: Promise<unknown>) => {
    const editId = newId();
    const drop = () => dispatch(editDropped(editId));
    dispatch(editShown({ ...edit, editId }));
    try {
      await saving;
      setTimeout(drop, LISTENER_GRACE);
    } catch (error) {
      drop();
      throw error;
    }
  };
}
