import { waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { createStore } from '@/store';
import { rootReducer } from '@/store/reducer';
import {
  answerSaved,
  documentKey,
  listKeyPrefix,
  selectSaved,
  selectSavedDocument,
} from '@/store/savedCopy';
import { userChanged } from '@/store/session';
import { guardStorage, MAX_STORED_LENGTH } from '@/store/storage';

const stateAfter = (actions) => actions.reduce(rootReducer, undefined);
const answerOf = (key, length) => answerSaved({ key, value: 'x'.repeat(length) });
const manyAnswers = (length) => Array.from({ length: 500 }, (_, n) => answerOf(`${n}`, length));

test('the saved copy never outgrows what Android can read back', () => {
  const { savedCopy } = stateAfter(manyAnswers(5000));
  expect(JSON.stringify(savedCopy).length).toBeLessThan(MAX_STORED_LENGTH);
});

test('a full saved copy gives up its oldest answers first', () => {
  const state = stateAfter(manyAnswers(5000));
  expect(selectSaved(state, '0')).toBeUndefined();
  expect(selectSaved(state, '499')).toBeDefined();
});

test('one huge answer does not push out the others', () => {
  const { savedCopy } = stateAfter([answerOf('small', 10), answerOf('huge', MAX_STORED_LENGTH)]);
  expect(savedCopy).toMatchObject([{ key: 'small' }]);
});

test('signing out wipes the saved copy', () => {
  expect(stateAfter([answerOf('contacts', 10), userChanged(null)]).savedCopy).toEqual([]);
});

test('a document is recalled from a list that has seen it more recently', () => {
  const state = stateAfter([
    answerSaved({ key: documentKey('pages', 'a'), value: { id: 'a', revision: 1 } }),
    answerSaved({ key: listKeyPrefix('pages'), value: [{ id: 'a', revision: 2 }] }),
  ]);
  expect(selectSavedDocument(state, 'pages', 'a')).toEqual({ id: 'a', revision: 2 });
});

test('a saved copy that cannot be read does not take the outbox with it', async () => {
  const outbox = { calls: [{ id: 'unsent', refusal: null }], drafts: {} };
  async function getItem(key) {
    if (key === 'tendril.savedCopy') throw new Error('Row too big to fit into CursorWindow');
    return key === 'tendril.outbox' ? JSON.stringify(outbox) : null;
  }

  const store = createStore({ storage: { getItem, setItem: async () => {} } });

  await waitFor(() => expect(store.getState().launch.isRestored).toBe(true));
  expect(store.getState().outbox).toEqual(outbox);
});

test('a value too long to read back is not written, and the person is told once', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const setItem = jest.fn();
  const storage = guardStorage({ setItem });

  await storage.setItem('outbox', 'x'.repeat(MAX_STORED_LENGTH + 1));
  await storage.setItem('outbox', 'x'.repeat(MAX_STORED_LENGTH + 2));

  expect(setItem).not.toHaveBeenCalled();
  expect(showToast).toHaveBeenCalledTimes(1);
});
