import { Bytes } from 'firebase/firestore';

import { setUpRules, THE_TEAM, WORKSPACE } from './support';

const { seed, whoCan } = setUpRules();

const draft = {
  content: { title: 'Hello' },
  revision: 1,
  saveId: 'a',
  live: null,
  createdAt: 1,
  updatedAt: 1,
};
const template = { kind: 'sms', name: 'Hello', subject: '', body: 'Hi', updatedAt: 1 };
const jpegOf = (size) => Bytes.fromUint8Array(new Uint8Array(size));
const image = { jpeg: jpegOf(10), width: 1, height: 1, createdAt: 1 };

async function seedOwnedBy(ownerId, name, fields) {
  const id = crypto.randomUUID();
  const path = `${WORKSPACE}/${name}/${id}`;
  await seed({ [path]: { id, ownerId, ...fields } });
  return path;
}

function whoCanCreate(name, fields) {
  return whoCan((db, uid) => {
    const ref = db.collection(`${WORKSPACE}/${name}`).doc();
    return ref.set({ id: ref.id, ownerId: uid, ...fields });
  });
}

async function whoCanUpdate(name, fields, patch, ownerId = 'author') {
  const path = await seedOwnedBy(ownerId, name, fields);
  return whoCan((db) => db.doc(path).update(patch));
}

describe.each([
  ['pages', draft],
  ['sequences', draft],
  ['events', draft],
  ['templates', template],
  ['images', image],
])('one of the %s', (name, fields) => {
  test('is read by the team and nobody else', async () => {
    const path = await seedOwnedBy('author', name, fields);
    expect(await whoCan((db) => db.doc(path).get())).toEqual(THE_TEAM);
  });

  test('can be created by any member as their own', async () => {
    expect(await whoCanCreate(name, fields)).toEqual(THE_TEAM);
  });

  test("cannot be created in someone else's name", async () => {
    expect(await whoCanCreate(name, { ...fields, ownerId: 'author' })).toEqual(['author']);
  });

  test('cannot be created with an unknown field', async () => {
    expect(await whoCanCreate(name, { ...fields, status: 'published' })).toEqual([]);
  });
});

describe.each(['pages', 'sequences', 'events'])('a draft in %s', (name) => {
  const save = { content: { title: 'Changed' }, revision: 2, saveId: 'b', updatedAt: 2 };

  test('is saved by its owner alone, and not by the workspace Owner', async () => {
    expect(await whoCanUpdate(name, draft, save)).toEqual(['author']);
  });

  test('cannot be saved by an owner who was removed', async () => {
    expect(await whoCanUpdate(name, draft, save, 'removed')).toEqual([]);
  });

  test.each([
    ['from an older revision', { revision: 1 }],
    ['as live', { live: { slug: 'hello' } }],
    ['to another owner', { ownerId: 'teammate' }],
    ['with an overlong title', { content: { title: 'a'.repeat(121) } }],
    ['with too many blocks', { content: { title: 'a', blocks: Array(101).fill({}) } }],
  ])('cannot be saved %s', async (_, change) => {
    expect(await whoCanUpdate(name, draft, { ...save, ...change })).toEqual([]);
  });

  test('cannot be created as live', async () => {
    expect(await whoCanCreate(name, { ...draft, live: { slug: 'hello' } })).toEqual([]);
  });

  test('is deleted only through the server', async () => {
    const path = await seedOwnedBy('author', name, draft);
    expect(await whoCan((db) => db.doc(path).delete())).toEqual([]);
  });
});

describe('a template', () => {
  test('is edited by its owner alone', async () => {
    expect(await whoCanUpdate('templates', template, { body: 'Changed' })).toEqual(['author']);
  });

  test('cannot be given or taken', async () => {
    expect(await whoCanUpdate('templates', template, { ownerId: 'teammate' })).toEqual([]);
  });

  test('is deleted by its owner alone', async () => {
    const path = await seedOwnedBy('author', 'templates', template);
    expect(await whoCan((db) => db.doc(path).delete())).toEqual(['author']);
  });
});

describe('an image', () => {
  test('never changes', async () => {
    expect(await whoCanUpdate('images', image, { jpeg: jpegOf(11) })).toEqual([]);
  });

  test('can be a PNG instead of a JPEG', async () => {
    const { jpeg: png, ...rest } = image;
    expect(await whoCanCreate('images', { ...rest, png })).toEqual(THE_TEAM);
  });

  test('cannot be both', async () => {
    expect(await whoCanCreate('images', { ...image, png: image.jpeg })).toEqual([]);
  });

  test('must be under 700 KB', async () => {
    expect(await whoCanCreate('images', { ...image, jpeg: jpegOf(700_000) })).toEqual([]);
  });
});

describe('a task', () => {
  const task = { title: 'Call Ann', done: false };

  test('is read by the team and nobody else', async () => {
    const path = await seedOwnedBy('author', 'tasks', task);
    expect(await whoCan((db) => db.doc(path).get())).toEqual(THE_TEAM);
  });

  test('is marked done by its assignee alone', async () => {
    expect(await whoCanUpdate('tasks', task, { done: true })).toEqual(['author']);
  });

  test('is created and edited only through the server', async () => {
    expect(await whoCanCreate('tasks', task)).toEqual([]);
    expect(await whoCanUpdate('tasks', task, { title: 'Call Bo' })).toEqual([]);
  });
});

describe('a member', () => {
  const path = `${WORKSPACE}/members/author`;

  test('is read by the team and nobody else', async () => {
    expect(await whoCan((db) => db.doc(path).get())).toEqual(THE_TEAM);
  });

  test('alone changes their own name and alerts', async () => {
    const profile = { displayName: 'Ann Lee', replyAlerts: false };
    expect(await whoCan((db) => db.doc(path).update(profile))).toEqual(['author']);
  });

  test.each([{ role: 'owner' }, { status: 'removed' }, { onDuty: true }])(
    'gets %j from the server alone',
    async (patch) => expect(await whoCan((db) => db.doc(path).update(patch))).toEqual([]),
  );

  test('cannot be added by themselves', async () => {
    const joining = {
      role: 'owner',
      status: 'active',
      displayName: 'Ann',
      replyAlerts: true,
      userId: 'me',
    };
    expect(await whoCan((db, uid) => db.doc(`${WORKSPACE}/members/${uid}`).set(joining))).toEqual(
      [],
    );
  });
});
