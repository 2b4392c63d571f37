import { runTransaction } from 'firebase/firestore';

import { truncate } from '@/domain/core/text';
import type { Instant } from '@/domain/core/time';
import {
  MAX_TITLE_LENGTH,
  type Draft,
  type DraftCollection,
  type DraftContent,
} from '@/domain/drafts/types';

import type { Connection } from './backend';
import { docRef } from './documents';

const COPY_SUFFIX = ' (my copy)';

export interface DraftSave {
  collection: DraftCollection;
  draftId: string;
  content: DraftContent;
  /** The revision that the edit started from, or 0 for a new draft. */
  baseRevision: number;
  saveId: string;
  /** Where the content goes if the draft has moved on. */
  copyId: string;
  editedAt: Instant;
}

/** The draft that this save makes of `stored`, or of nothing. */
export function draftAfter(save: DraftSave, ownerId: string, stored?: Draft): Draft {
  return {
    id: save.draftId,
    ownerId,
    live: null,
    createdAt: save.editedAt,
    ...stored,
    content: save.content,
    revision: (stored?.revision ?? 0) + 1,
    saveId: save.saveId,
    updatedAt: save.editedAt,
  };
}

function follows(save: DraftSave, uid: string, stored?: Draft): boolean {
  if (!stored) return save.baseRevision === 0;
  const isLatest = stored.revision === save.baseRevision || stored.saveId === save.saveId;
  return isLatest && stored.ownerId === uid;
}

function asCopy(save: DraftSave): DraftSave {
  const title = truncate(save.content.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { ...save, draftId: save.copyId, content: { ...save.content, title } };
}

/** Saves over the draft, or as a copy if it was since edited elsewhere, handed on or deleted. */
export function saveDraft(connection: Connection, save: DraftSave): Promise<Draft> {
  return runTransaction(connection.db, async (transaction) => {
    const refOf = (id: string) => docRef(connection, save.collection, id);
    const read = async (id: string) =>
      (await transaction.get(refOf(id))).data() as Draft | undefined;

    const stored = await read(save.draftId);
    const draft = follows(save, connection.uid, stored)
      ? draftAfter(save, connection.uid, stored)
      : draftAfter(asCopy(save), connection.uid, await read(save.copyId));
    transaction.set(refOf(draft.id), draft);
    return draft;
  });
}
