import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName, Collections } from '@/domain/collections';

export type HopefulEdit = {
  [Name in CollectionName]: { collection: Name; id: string; patch: Partial<Collections[Name]> };
}[CollectionName];

interface ShownEdit {
  editId: string;
  collection: CollectionName;
  id: string;
  patch: object;
}

/** Changes that are shown before the server has agreed. Dropping one reverts it. */
export const hopefulEditsSlice = createSlice({
  name: 'hopefulEdits',
  initialState: [] as ShownEdit[],
  reducers: {
    editShown: (edits, { payload }: PayloadAction<ShownEdit>) => [...edits, payload],
    editDropped: (edits, { payload }: PayloadAction<string>) =>
      edits.filter(({ editId }) => editId !== payload),
  },
});

export const { editShown, editDropped } = hopefulEditsSlice.actions;

export function withEdits<Row extends { id: string }>(
  row: Row,
  collection: CollectionName,
  edits: ShownEdit[],
): Row {
  return edits
    .filter((edit) => edit.collection === collection && edit.id === row.id)
    .reduce((edited, { patch }) => ({ ...edited, ...patch }), row);
}
