import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { userChanged, workspaceLeft } from './session';

/** In characters. Android cannot read back an AsyncStorage value of more than about 2 MB. */
export const MAX_SAVED_LENGTH = 600_000;
const MAX_ENTRY_LENGTH = MAX_SAVED_LENGTH / 2;
const MAX_ENTRIES = 400;

interface Entry {
  key: string;
  value: unknown;
  length: number;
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

    /** A document that was never opened by itself may still be a row of a saved list. */
    selectSavedRow(entries, listKeyPrefix: string, id: string) {
      return entries
        .filter(({ key }) => key.startsWith(listKeyPrefix))
        .flatMap(({ value }) => value as { id: string }[])
        .find((row) => row.id === id);
    },
  },
});

export const { answerSaved } = savedCopySlice.actions;
export const { selectSaved, selectSavedRow } = savedCopySlice.selectors;
