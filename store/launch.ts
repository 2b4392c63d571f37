import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

/** What is true of this run of the app. */
export const launchSlice = createSlice({
  name: 'launch',
  initialState: { isRestored: false, isOnline: true },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REMEMBER_REHYDRATED, (state) => ({ ...state, isRestored: true })),
});

export const { connectionChanged } = launchSlice.actions;
