import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { workspaceLeft } from './session';

function keyedSlice<Name extends string>(name: Name) {
  return createSlice({
    name,
    initialState: {} as Record<string, unknown>,
    reducers: {
      changed(values, { payload }: PayloadAction<{ key: string; value: unknown }>) {
        if (payload.value === undefined) delete values[payload.key];
        else values[payload.key] = payload.value;
      },
    },
    extraReducers: (builder) => builder.addCase(workspaceLeft, () => ({})),
  });
}

/** Searches, filters and chosen segments, until the app closes. */
export const viewsSlice = keyedSlice('views');

/** Half-typed messages, which also outlast a restart. */
export const typingSlice = keyedSlice('typing');
