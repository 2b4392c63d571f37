import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/collections';

import { userChanged, workspaceLeft } from './session';
import { MAX_STORED_LENGTH } from './storage';

// The rest is for what JSON puts around the entries.
const MAX_SAVED_LENGTH = MAX_STORED_LENGTH - 50_000;
const MAX_ENTRY_LENGTH = MAX_SAVED_LENGTH / 2;
const MAX_ENTRIES = 400;

interface Entry {
  key: string;
  value: unknown;
  length: number;
}

export function documentKey(collection: CollectionName, id: string): string {
  return `document ${collection} ${id}`;
}

export function listKeyPrefix(collection: CollectionName): string {
  return `list ${collection} `;
}

/** The last answer to each list and document, newest first, for slow and offline moments. */
export const savedCopySlice = createSlice({
  name: 'savedCopy',
  initialState: [] as Entry[],
  reducers: {
    answerSaved(entries, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      const entry = { ...payload, length: JSON.stringify(payload).length };
      const others = entries.filter(({ key }) => key !== entry.key);
      const newestFirst = entry.length > MAX_ENTRY_LENGTH ? others : [entry, ...others];
      let total = 0;
      return newestFirst.slice(0, MAX_ENTRIES).filter(({ length }) => {
        total += length;
        return total <= MAX_SAVED_LENGTH;
      });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(workspaceLeft, () => [])
      .addCase(userChanged, (entries, { payload }) => (payload ? entries : [])),
  selectors: {
    selectSaved: (entries, key: string | null) => entries.find((entry) => entry.key === key)?.value,

    /** A document as it was last seen, whether by itself or as a row of a list. */
    selectSavedDocument(entries, collection: CollectionName, id: string) {
      for (const { key, value } of entries) {
        if (key === documentKey(collection, id)) return value;
        const rows = key.startsWith(listKeyPrefix(collection)) ? (value as { id: string }[]) : [];
        const row = rows.find((each) => each.id === id);
        if (row) return row;
      }
    },
  },
});

export const { answerSaved } = savedCopySlice.actions;
export const { selectSaved, selectSavedDocument } = savedCopySlice.selectors;
