import type { SaveState } from '@/hooks/useDrafts';

/** An editor shows this as its subtitle. */
export const SAVE_STATE_LABELS: Record<SaveState, string> = {
  saved: 'Saved',
  saving: 'Saving…',
  savedOnDevice: 'Saved on this device',
};
