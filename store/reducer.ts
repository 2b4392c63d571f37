import { combineSlices } from '@reduxjs/toolkit';

import { hopefulEditsSlice } from './hopefulEdits';
import { launchSlice } from './launch';
import { lastSavesSlice, outboxSlice } from './outbox';
import { savedCopySlice } from './savedCopy';
import { typingSlice, viewsSlice } from './screenState';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  hopefulEditsSlice,
  lastSavesSlice,
  launchSlice,
  outboxSlice,
  savedCopySlice,
  sessionSlice,
  typingSlice,
  viewsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
