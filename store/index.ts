import { configureStore } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';

import { createOutboxSender } from './outboxSender';
import { rootReducer, type RootState } from './reducer';
import { guardStorage } from './storage';
import type { Environment } from './thunk';

/** Each has a storage key of its own, so trimming the saved copy can never touch the outbox. */
const KEPT_ON_DEVICE: (keyof RootState)[] = ['session', 'savedCopy', 'outbox', 'typing'];

export function createStore(environment: Environment) {
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (defaults) =>
      // The two development checks would walk the whole saved copy at every keystroke.
      defaults({
        thunk: { extraArgument: environment },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createOutboxSender(environment)),
    enhancers: (defaults) =>
      defaults().concat(
        rememberEnhancer(guardStorage(environment.storage), KEPT_ON_DEVICE, { prefix: 'tendril.' }),
      ),
  });
}

export type AppStore = ReturnType<typeof createStore>;
