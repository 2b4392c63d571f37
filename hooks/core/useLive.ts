import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { Unwatch, Watcher } from '@/services/documents';
import { describeError } from '@/services/errors';
import type { RootState } from '@/store/reducer';
import { answerSaved, selectSaved } from '@/store/savedCopy';

import { useAppDispatch, useAppSelector, useIsOnline } from './useStore';

export interface Loadable<Value> {
  /** Undefined until there is an answer or a saved copy. Null means that it does not exist. */
  value: Value | undefined;
  error: string | null;
  retry: () => void;
}

export interface Source<Value> {
  /** Names the answer in the saved copy. Null asks for nothing. */
  key: string | null;
  watch: (watcher: Watcher<Value>) => Unwatch;
  /** A new value asks again, while the old answer stays on screen. */
  version?: unknown;
  /** The part of an answer that is worth saving. */
  trim?: (value: Value) => Value;
  /** Finds the saved answer, if it may be under another key too. */
  recall?: (state: RootState) => unknown;
}

/** The server's latest answer, and until it comes, the one that was saved last time. */
export function useLive<Value>({
  key,
  watch,
  version,
  trim,
  recall,
}: Source<Value>): Loadable<Value> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [answer, setAnswer] = useState<{ key: string; value: Value } | null>(null);
  const [failure, setFailure] = useState<{ key: string; error: string } | null>(null);
  const [attempt, setAttempt] = useState(0);
  const live = answer?.key === key ? answer.value : undefined;
  const saved = useAppSelector((state) => {
    if (!key || live !== undefined) return undefined;
    return recall ? recall(state) : selectSaved(state, key);
  });

  // Not `useEffectEvent`, which React 19.2 never renews inside a memo component.
  const latest = useRef({ watch, trim });
  useLayoutEffect(() => {
    latest.current = { watch, trim };
  });

  useEffect(() => {
    if (!key || !isOnline) return;
    const source = latest.current;
    return source.watch({
      onValue: (value) => {
        setAnswer({ key, value });
        setFailure(null);
        dispatch(answerSaved({ key, value: source.trim ? source.trim(value) : value }));
      },
      onError: (error) => setFailure({ key, error: describeError(error) }),
    });
  }, [key, version, attempt, isOnline, dispatch]);

  const retry = useCallback(() => {
    setFailure(null);
    setAttempt((count) => count + 1);
  }, []);

  return {
    value: live === undefined ? (saved as Value | undefined) : live,
    error: failure?.key === key && isOnline ? failure.error : null,
    retry,
  };
}

/** Lets `useLive` wait for one answer instead of listening. */
export function once<Value>(ask: () => Promise<Value>): Source<Value>['watch'] {
  return ({ onValue, onError }) => {
    let isWanted = true;
    ask().then(
      (value) => isWanted && onValue(value),
      (error: unknown) => isWanted && onError(error),
    );
    return () => {
      isWanted = false;
    };
  };
}
