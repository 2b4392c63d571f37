import { SECOND, type Instant } from '@/domain/core/time';

const MAX_STEPS = 100;
const TYPING_PAUSE = 1.5 * SECOND;

/** What Undo and Redo lead to. The present value is kept elsewhere, in the draft. */
export interface History<Value> {
  past: Value[];
  future: Value[];
  /** The field that was changed last, so that a run of typing in it is one step. */
  typing: { field: string; at: Instant } | null;
}

export const NO_HISTORY: History<never> = { past: [], future: [], typing: null };

export function remember<Value>(
  { past, typing: last }: History<Value>,
  before: Value,
  typing: History<Value>['typing'],
): History<Value> {
  const continues = typing && last?.field === typing.field && typing.at - last.at < TYPING_PAUSE;
  return { past: continues ? past : [...past, before].slice(-MAX_STEPS), future: [], typing };
}

type Step<Value> = { value: Value; history: History<Value> } | null;

export function stepBack<Value>({ past, future }: History<Value>, present: Value): Step<Value> {
  const value = past.at(-1);
  if (value === undefined) return null;
  return {
    value,
    history: { past: past.slice(0, -1), future: [present, ...future], typing: null },
  };
}

export function stepForward<Value>({ past, future }: History<Value>, present: Value): Step<Value> {
  const [value, ...later] = future;
  if (value === undefined) return null;
  return { value, history: { past: [...past, present], future: later, typing: null } };
}
