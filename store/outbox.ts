import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CallableName, InputOf } from '@/domain/callables';
import type { Instant } from '@/domain/core/time';
import type { Draft, DraftCollection } from '@/domain/drafts/types';
import type { DraftSave } from '@/services/drafts';

import { workspaceLeft } from './session';

export interface QueuedCall<Name extends CallableName = CallableName> {
  id: string;
  name: Name;
  /** The call may be made more than once, so this must hold whatever makes a repeat harmless. */
  input: InputOf<Name>;
  /** Calls in one lane go strictly in order, and one that is stuck holds up only its lane. */
  lane: string;
  queuedAt: Instant;
  /** Why the server said no. The call then stays until a person retries or discards it. */
  refusal: string | null;
}

export type StoredCall = Omit<QueuedCall, 'input'> & { input: unknown };

/** `edits` counts the changes, which tells whether more came while a save was under way. */
export type QueuedSave = DraftSave & { edits: number };

interface Outbox {
  calls: StoredCall[];
  drafts: Record<string, QueuedSave>;
}

const initialState: Outbox = { calls: [], drafts: {} };

/** Cuts short the sender's pause, because someone is waiting. */
export const sendNow = createAction('outbox/sendNow');

export function draftKey(collection: DraftCollection, draftId: string): string {
  return `${collection}/${draftId}`;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    callQueued({ calls }, { payload }: PayloadAction<StoredCall>) {
      calls.push(payload);
    },
    callRefused({ calls }, { payload }: PayloadAction<{ id: string; refusal: string }>) {
      const call = calls.find(({ id }) => id === payload.id);
      if (call) call.refusal = payload.refusal;
    },
    callRetried({ calls }, { payload }: PayloadAction<string>) {
      const call = calls.find(({ id }) => id === payload);
      if (call) call.refusal = null;
    },
    callRemoved(outbox, { payload }: PayloadAction<string>) {
      outbox.calls = outbox.calls.filter(({ id }) => id !== payload);
    },
    draftEdited({ drafts }, { payload }: PayloadAction<DraftSave>) {
      const key = draftKey(payload.collection, payload.draftId);
      const first = drafts[key] ?? { ...payload, edits: 0 };
      const { content, editedAt } = payload;
      drafts[key] = { ...first, content, editedAt, edits: first.edits + 1 };
    },
    draftSaved({ drafts }, { payload }: PayloadAction<{ save: QueuedSave; draft: Draft }>) {
      const { save, draft } = payload;
      const key = draftKey(save.collection, save.draftId);
      const queued = drafts[key];
      if (queued?.edits === save.edits) delete drafts[key];
      else if (queued && draft.id === save.draftId) queued.baseRevision = draft.revision;
    },
    draftDiscarded({ drafts }, { payload }: PayloadAction<string>) {
      delete drafts[payload];
    },
  },
  extraReducers: (builder) => builder.addCase(workspaceLeft, () => initialState),
  selectors: {
    selectUnsentCount: ({ calls, drafts }) => calls.length + Object.keys(drafts).length,
  },
});

export const {
  callQueued,
  callRefused,
  callRetried,
  callRemoved,
  draftEdited,
  draftSaved,
  draftDiscarded,
} = outboxSlice.actions;
export const { selectUnsentCount } = outboxSlice.selectors;

/** What each save made of its draft. It bridges the moment until the listener has heard too. */
export const lastSavesSlice = createSlice({
  name: 'lastSaves',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftVanished(drafts, { payload }: PayloadAction<string>) {
      delete drafts[payload];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(draftSaved, (drafts, { payload: { save, draft } }) => {
        drafts[draftKey(save.collection, draft.id)] = draft;
      })
      .addCase(draftDiscarded, (drafts, { payload }) => {
        delete drafts[payload];
      })
      .addCase(workspaceLeft, () => ({})),
});

export const { draftVanished } = lastSavesSlice.actions;
