import { useCallback } from 'react';

import { typingSlice, viewsSlice } from '@/store/screenState';

import { useAppDispatch, useAppSelector } from './useStore';

/** Like `useState`, but it outlasts leaving the screen or rotating the device. */
export function useKeptState<Value>(key: string, initial: Value) {
  const dispatch = useAppDispatch();
  const kept = useAppSelector((state) => state.views[key]);
  const setValue = useCallback(
    (value: Value) => void dispatch(viewsSlice.actions.changed({ key, value })),
    [dispatch, key],
  );
  return [kept === undefined ? initial : (kept as Value), setValue] as const;
}

/** Half-typed text, which outlasts a restart too. */
export function useKeptText(key: string) {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => String(state.typing[key] ?? ''));
  const setText = useCallback(
    (value: string) =>
      void dispatch(typingSlice.actions.changed({ key, value: value || undefined })),
    [dispatch, key],
  );
  return [text, setText] as const;
}
