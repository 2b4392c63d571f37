import { readFileSync } from 'node:fs';

import { readCollectionNames } from '../support/collections';
import { setUpRules, THE_TEAM, WORKSPACE } from './support';

const { seed, whoCan } = setUpRules();

const BUSINESS_RECORDS = [
  'activities',
  'calls',
  'contacts',
  'conversations',
  'enrollments',
  'formLinks',
  'liveEvents',
  'liveSequences',
  'messages',
  'pageDays',
  'pageSources',
  'pageStats',
  'pageVersions',
  'paymentLinks',
  'publishedPages',
  'registrations',
  'reviewRequests',
  'salesCalls',
  'sequenceStats',
  'socialAccounts',
  'socialPosts',
  'submissions',
  'tags',
];

const READERS = [
  [WORKSPACE, THE_TEAM],
  ...BUSINESS_RECORDS.map((name) => [`${WORKSPACE}/${name}/one`, THE_TEAM]),
  [`${WORKSPACE}/invites/one`, ['owner']],
  [`${WORKSPACE}/paymentAccounts/one`, ['owner']],
  [`${WORKSPACE}/forwardingPhones/author`, ['author', 'owner']],
  ['users/author', ['author']],
  ...[
    'addresses',
    'usage',
    'private',
    'private/team/messages',
    'socialTokens',
    'facebookLogins',
    'schedules',
    'eventChores',
    'sequenceJobs',
    'messengerBacklog',
    'anythingElse',
  ].map((name) => [`${WORKSPACE}/${name}/one`, []]),
  ...[
    'workspaceSlugs',
    'businessNumbers',
    'facebookPages',
    'shortLinks',
    'handovers',
    'workspaceDeletions',
    'system',
  ].map((name) => [`${name}/one`, []]),
];

// Naming the author as the owner shows that owning a record gives no right to write it.
beforeAll(() => seed(Object.fromEntries(READERS.map(([path]) => [path, { ownerId: 'author' }]))));

describe.each(READERS)('%s', (path, readers) => {
  test(`is read by ${readers.join(', ') || 'no app'} and nobody else`, async () => {
    expect(await whoCan((db) => db.doc(path).get())).toEqual(readers);
  });

  test('is created, changed and deleted by the server alone', async () => {
    const writers = await Promise.all([
      whoCan((db, uid) => db.doc(path).parent.doc(`new-${uid}`).set({ ownerId: uid })),
      whoCan((db) => db.doc(path).update({ status: 'paid' })),
      whoCan((db) => db.doc(path).delete()),
    ]);
    expect(writers.flat()).toEqual([]);
  });
});

test('the rules open exactly the collections that the app has a type for', () => {
  const lists = readFileSync('firestore.rules', 'utf8').match(/collection in \[[^\]]*\]/g);
  // Forwarding phones have a rule of their own, as do images, which the app never lists.
  const opened = [...lists.join().match(/(?<=')\w+(?=')/g), 'forwardingPhones'];

  expect(opened.sort()).toEqual(readCollectionNames().sort());
});

test('only the team can list its contacts', async () => {
  expect(await whoCan((db) => db.collection(`${WORKSPACE}/contacts`).get())).toEqual(THE_TEAM);
});

test('nobody can list the workspaces, or contacts across them', async () => {
  expect(await whoCan((db) => db.collection('workspaces').get())).toEqual([]);
  expect(await whoCan((db) => db.collectionGroup('contacts').get())).toEqual([]);
});
