import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { createStore } from '@/store';
import { editDraft } from '@/store/drafts';
import { connectionChanged } from '@/store/launch';
import { callQueued, selectUnsentCount, sendNow } from '@/store/outbox';
import { memberChanged, userChanged, workspaceChanged } from '@/store/session';

import { createBusiness } from './support/business';

const realFetch = fetch;
let business;
let store;

beforeEach(async () => {
  business = await createBusiness({ hasNumber: false });
  const { backend, uid } = business.owner;
  store = createStore({ backend, storage: { getItem: async () => null, setItem: async () => {} } });
  await waitFor(() => expect(store.getState().launch.isRestored).toBe(true));
  store.dispatch(userChanged({ uid }));
  store.dispatch(workspaceChanged(business.workspace));
  store.dispatch(memberChanged({ id: uid }));
});

afterEach(() => {
  store.dispatch(connectionChanged(false));
  globalThis.fetch = realFetch;
});

function dropRequestsWith(text) {
  globalThis.fetch = (url, request) =>
    request.body?.includes(text)
      ? Promise.reject(new TypeError('No network'))
      : realFetch(url, request);
}

function queueEmail({ id: contactId }, body) {
  const id = randomUUID();
  const input = { messageId: id, contactId, channel: 'email', subject: 'Hello', body };
  store.dispatch(callQueued({ id, name: 'sendMessage', input, lane: contactId, refusal: null }));
}

const waitingBodies = () => store.getState().outbox.calls.map(({ input }) => input.body);
const untilSent = () => waitFor(() => expect(selectUnsentCount(store.getState())).toBe(0));

async function pageTitles() {
  return (await business.list('pages')).map(({ content }) => content.title).sort();
}

test('a message that cannot get through holds up only later ones to the same contact', async () => {
  const [maya, omar] = [await business.addContact(), await business.addContact()];
  dropRequestsWith('First to Maya');

  queueEmail(maya, 'First to Maya');
  queueEmail(maya, 'Second to Maya');
  queueEmail(omar, 'To Omar');

  await waitFor(() => expect(waitingBodies()).toEqual(['First to Maya', 'Second to Maya']));
  expect(await business.list('messages')).toMatchObject([{ body: 'To Omar' }]);
});

test('messages that were held up reach the server in the order they were written', async () => {
  const maya = await business.addContact();
  store.dispatch(connectionChanged(false));
  for (const body of ['One', 'Two', 'Three']) queueEmail(maya, body);

  store.dispatch(connectionChanged(true));
  await untilSent();

  const messages = (await business.list('messages')).sort((a, b) => a.createdAt - b.createdAt);
  expect(messages.map(({ body }) => body)).toEqual(['One', 'Two', 'Three']);
});

test('a refused message stays with its reason, and the next one goes', async () => {
  const maya = await business.addContact();

  queueEmail(maya, ' ');
  queueEmail(maya, 'Hello again');

  await waitFor(() =>
    expect(store.getState().outbox.calls).toMatchObject([{ refusal: 'Write a message' }]),
  );
});

test('an edit made while a save is under way is saved too, over the same draft', async () => {
  const id = randomUUID();

  store.dispatch(editDraft('pages', id, { title: 'Spr' }, 0));
  store.dispatch(editDraft('pages', id, { title: 'Spring' }, 0));
  store.dispatch(sendNow());
  await untilSent();

  expect(await business.list('pages')).toMatchObject([
    { content: { title: 'Spring' }, revision: 2 },
  ]);
});

test('a save that lost to a newer revision becomes a copy', async () => {
  const draft = await business.owner.saveDraft('pages', { title: 'Spring' });
  await business.owner.saveDraft('pages', { title: 'Tablet' }, draft);

  store.dispatch(editDraft('pages', draft.id, { title: 'Phone' }, draft.revision));
  await untilSent();

  expect(await pageTitles()).toEqual(['Phone (my copy)', 'Tablet']);
});

test('a save that is repeated because its answer was lost makes no copy', async () => {
  const draft = await business.owner.saveDraft('pages', { title: 'Spring' });
  const edit = editDraft('pages', draft.id, { title: 'Summer' }, draft.revision);
  store.dispatch(edit);
  await untilSent();

  store.dispatch(edit);
  store.dispatch(sendNow());
  await untilSent();

  expect(await pageTitles()).toEqual(['Summer']);
});
