import { useCallback, useEffect, useMemo, useRef } from 'react';

import type { Collections } from '@/domain/collections';
import type { ListQuery } from '@/domain/core/listQuery';
import type { Draft, DraftCollection } from '@/domain/drafts/types';
import { newId } from '@/services/ids';
import { editDraft, selectDraft, waitUntilSaved, withUnsavedEdits } from '@/store/drafts';
import { draftDiscarded, draftKey, draftVanished } from '@/store/outbox';

import { useAction } from './core/useAction';
import { useDocument } from './core/useDocument';
import { useList, type PagedRows } from './core/useList';
import type { Loadable } from './core/useLive';
import { useRequireOnline, useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useAppDispatch, useAppSelector, useAppStore, useIsOnline } from './core/useStore';

type ContentOf<Name extends DraftCollection> = Collections[Name]['content'];

export type SaveState = 'saved' | 'saving' | 'savedOnDevice';

export interface DraftHandle<Name extends DraftCollection> extends Loadable<
  Collections[Name] | null
> {
  /** Teammates see a draft read-only. */
  isMine: boolean;
  saveState: SaveState;
  /** Keeps the change on the device at once and saves it soon. Its identity never changes. */
  edit: (change: (content: ContentOf<Name>) => ContentOf<Name>) => void;
  /** Await this before asking the server to act on the draft. Throws if it cannot be saved. */
  flush: () => Promise<void>;
  /** Call once the server has deleted the draft. */
  forget: () => void;
}

/** A page, sequence or event with its unsaved edits, and the means to edit it. */
export function useDraft<Name extends DraftCollection>(
  collection: Name,
  draftId: string,
): DraftHandle<Name> {
  const store = useAppStore();
  const uid = useSession().member.id;
  const isOnline = useIsOnline();
  const requireOnline = useRequireOnline();
  const key = draftKey(collection, draftId);
  const { value: heard, error, retry } = useDocument(collection, draftId);
  const stored = useAppSelector((state) => selectDraft(state, key, heard));
  const unsaved = useAppSelector((state) => state.outbox.drafts[key]);
  const lastSave = useAppSelector((state) => state.lastSaves[key]);
  const draft = useMemo(() => {
    // Our own save comes back as new objects. Keeping the old ones spares the editor a redraw.
    const isEcho = stored && lastSave?.revision === stored.revision;
    return withUnsavedEdits(
      isEcho ? { ...stored, content: lastSave.content } : stored,
      unsaved,
      uid,
    );
  }, [stored, lastSave, unsaved, uid]);

  const lastHeard = useRef<Draft | null | undefined>(heard);
  useEffect(() => {
    if (lastHeard.current && heard === null) store.dispatch(draftVanished(key));
    lastHeard.current = heard;
  }, [heard, key, store]);

  const edit = useCallback<DraftHandle<Name>['edit']>(
    (change) => {
      const state = store.getState();
      const base = selectDraft(state, key, lastHeard.current);
      const current = withUnsavedEdits(base, state.outbox.drafts[key], uid);
      if (current?.ownerId !== uid) return;
      const content = change(current.content as ContentOf<Name>);
      if (content === current.content) return;
      store.dispatch(editDraft(collection, draftId, content, base?.revision ?? 0));
    },
    [store, key, uid, collection, draftId],
  );

  const unsavedState = isOnline ? 'saving' : 'savedOnDevice';
  return {
    value: draft as Collections[Name] | null | undefined,
    error,
    retry,
    isMine: draft?.ownerId === uid,
    saveState: unsaved ? unsavedState : 'saved',
    edit,
    flush: async () => {
      requireOnline();
      await waitUntilSaved(store, key);
    },
    forget: () => store.dispatch(draftDiscarded(key)),
  };
}

/** Returns a function that makes a draft, offline too, and gives back its id. */
export function useCreateDraft<Name extends DraftCollection>(collection: Name) {
  const dispatch = useAppDispatch();
  return (content: ContentOf<Name>, draftId = newId()): string => {
    dispatch(editDraft(collection, draftId, content, 0));
    return draftId;
  };
}

/** A list of drafts with their unsaved edits, after any that the server does not have yet. */
export function useDraftList<Name extends DraftCollection>(
  query: ListQuery<Name>,
): PagedRows<Collections[Name]> {
  const list = useList(query);
  const uid = useSession().member.id;
  const unsaved = useAppSelector((state) => state.outbox.drafts);
  const stored: Draft[] = list.value ?? [];
  const brandNew = Object.values(unsaved)
    .filter((save) => save.collection === query.collection && save.baseRevision === 0)
    .filter((save) => !stored.some(({ id }) => id === save.draftId));
  const drafts = [
    ...brandNew.map((save) => withUnsavedEdits(null, save, uid)),
    ...stored.map((row) => withUnsavedEdits(row, unsaved[draftKey(query.collection, row.id)], uid)),
  ] as Collections[Name][];
  return { ...list, value: list.value || drafts.length > 0 ? drafts : undefined };
}

export function useTransferDraft(collection: DraftCollection, draftId: string) {
  const call = useServer();
  const store = useAppStore();
  const requireOnline = useRequireOnline();
  return useAction(async (memberId: string) => {
    requireOnline();
    await waitUntilSaved(store, draftKey(collection, draftId));
    await call('transferDraft', { collection, draftId, memberId });
  });
}
