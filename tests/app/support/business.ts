import { randomInt, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  terminate,
  where,
} from 'firebase/firestore';

import { PORTS, PROJECT_ID } from '@/dev/addresses';
import { connectToEmulators } from '@/dev/app/emulatedBackend';
import { googleIdTokenFor } from '@/dev/logins';
import { saveDraft } from '@/services/drafts';
import { callServer } from '@/services/server';
import { signInWithGoogle } from '@/services/session';

export const HOST = '127.0.0.1';
export const SITE_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/site`;

const openDatabases = [];

export async function closeDatabase(db) {
  await terminate(db);
  await deleteApp(db.app);
}

afterEach(() => Promise.all(openDatabases.splice(0).map(closeDatabase)));

export function newEmail(name = 'person') {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Tests share one simulator, so each needs phone numbers that no other uses. */
export function newPhone() {
  return `+1415${randomInt(220, 290)}${randomInt(1000, 10_000)}`;
}

/** Someone signed in on a device of their own, who calls the real functions. */
async function signInElsewhere(name, { workspaceId = null, email = newEmail() } = {}) {
  const backend = connectToEmulators(HOST, inMemoryPersistence, randomUUID());
  openDatabases.push(backend.db);
  await signInWithGoogle(backend, googleIdTokenFor({ email, name }));
  const uid = backend.auth.currentUser.uid;
  const person = {
    name,
    email,
    uid,
    workspaceId,
    backend,
    call: (callable, input = {}) =>
      callServer(backend, { name: callable, workspaceId: person.workspaceId, input }),
    /** Makes a draft or, given its id and revision, saves over one. */
    saveDraft: (kind, content, { id = randomUUID(), revision = 0 } = {}) =>
      saveDraft(
        { ...backend, uid, workspaceId: person.workspaceId },
        {
          collection: kind,
          draftId: id,
          content,
          baseRevision: revision,
          saveId: randomUUID(),
          copyId: randomUUID(),
          editedAt: Date.now(),
        },
      ),
  };
  return person;
}

/** The emulator lets the token "owner" past the rules. */
function connectAsServer() {
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(db, HOST, PORTS.firestore, { mockUserToken: 'owner' });
  openDatabases.push(db);
  return db;
}

/** A workspace of the test's own, with a postal address and, unless told otherwise, a number. */
export async function createBusiness({ hasNumber = true } = {}) {
  const details = {
    name: `Fern Studio ${randomUUID().slice(0, 6)}`,
    country: 'US',
    timezone: 'America/New_York',
    currency: 'USD',
  };
  const owner = await signInElsewhere('Olivia Owner');
  const { workspaceId } = await owner.call('createWorkspace', details);
  owner.workspaceId = workspaceId;
  await owner.call('updateBusiness', { ...details, postalAddress: '1 Elm Street, Albany, NY' });
  if (hasNumber) await chooseAnyNumber(owner);

  const db = connectAsServer();
  const path = `workspaces/${workspaceId}`;
  const get = async (name, id) => (await getDoc(doc(db, path, name, id))).data();
  return {
    owner,
    workspace: (await getDoc(doc(db, path))).data(),
    get,
    async list(name, matching = {}) {
      const filters = Object.entries(matching).map(([field, value]) => where(field, '==', value));
      const { docs } = await getDocs(query(collection(db, path, name), ...filters));
      return docs.map((found) => found.data());
    },
    /** Writes as the server would, for a state that only time or a provider could bring about. */
    put: (name, id, fields) => setDoc(doc(db, path, name, id), fields, { merge: true }),
    async addContact(fields = {}) {
      const contactId = randomUUID();
      const defaults = { name: 'Maya Chen', phone: newPhone(), email: newEmail('maya') };
      await owner.call('saveContact', { contactId, ...defaults, ...fields });
      return get('contacts', contactId);
    },
    async addMember(name = 'Max Member') {
      const person = await signInElsewhere(name, { workspaceId });
      const { uid, email } = person;
      await setDoc(doc(db, path, 'members', uid), {
        ...(await get('members', owner.uid)),
        ...{ id: uid, userId: uid, displayName: name, email, role: 'member' },
      });
      await setDoc(doc(db, 'users', uid), { workspaceId });
      return person;
    },
  };
}

/** Another test may take a number between our listing and our choosing it. */
async function chooseAnyNumber(owner) {
  for (const number of await owner.call('listFreeNumbers')) {
    const choosing = owner.call('chooseBusinessNumber', { number });
    const [{ status }] = await Promise.allSettled([choosing]);
    if (status === 'fulfilled') return;
  }
  throw new Error('The gateway has no free number');
}
