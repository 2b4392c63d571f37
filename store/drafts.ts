import { Refusal } from '@/domain/core/refusal';
import { SECOND } from '@/domain/core/time';
import type { Draft, DraftCollection, DraftContent } from '@/domain/drafts/types';
import { draftAfter } from '@/services/drafts';
import { newId } from '@/services/ids';

import type { AppStore } from '.';
import { draftEdited, sendNow, type QueuedSave } from './outbox';
import type { RootState } from './reducer';

const SAVE_TIMEOUT = 20 * SECOND;

type MaybeDraft = Draft | null | undefined;

/** The outbox keeps the ids and base revision of the first edit until all of them are saved. */
export function editDraft(
  collection: DraftCollection,
  draftId: string,
  content: DraftContent,
  baseRevision: number,
) {
  const ids = { draftId, saveId: newId(), copyId: newId() };
  return draftEdited({ ...ids, collection, content, baseRevision, editedAt: Date.now() });
}

/** What the server has: as the listener heard it, or as our own last save left it. */
export function selectDraft(state: RootState, key: string, heard: MaybeDraft): MaybeDraft {
  const saved = state.lastSaves[key];
  return saved && saved.revision > (heard?.revision ?? 0) ? saved : heard;
}

export function withUnsavedEdits(
  stored: MaybeDraft,
  unsaved: QueuedSave | undefined,
  uid: string,
): MaybeDraft {
  return unsaved ? draftAfter(unsaved, uid, stored ?? undefined) : stored;
}

export function waitUntilSaved(store: AppStore, key: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(
        new Refusal('failed-precondition', "Your edits aren't saved yet. Check your connection"),
      );
    }, SAVE_TIMEOUT);
    const unsubscribe = store.subscribe(() => {
      if (store.getState().outbox.drafts[key]) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    });
    store.dispatch(sendNow());
  });
}
