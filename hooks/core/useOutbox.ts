import { useMemo } from 'react';

import type { CallableName, InputOf } from '@/domain/callables';
import { callQueued, callRemoved, callRetried, type QueuedCall } from '@/store/outbox';

import { useAppDispatch, useAppSelector } from './useStore';

/** The calls of one kind that wait in the outbox, which keeps them across restarts. */
export function useOutbox<Name extends CallableName>(name: Name) {
  const dispatch = useAppDispatch();
  const all = useAppSelector((state) => state.outbox.calls);
  const calls = useMemo(
    () => all.filter((call) => call.name === name) as QueuedCall<Name>[],
    [all, name],
  );
  return {
    calls,
    queue(call: { id: string; lane: string; input: InputOf<Name> }) {
      dispatch(callQueued({ ...call, name, queuedAt: Date.now(), refusal: null }));
    },
    retry: (id: string) => dispatch(callRetried(id)),
    discard: (id: string) => dispatch(callRemoved(id)),
  };
}
