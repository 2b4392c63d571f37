import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

export const WORKSPACE = 'workspaces/ours';

/** Each is also that person's uid. "author" owns the document under test. */
const PEOPLE = ['visitor', 'stranger', 'rival', 'removed', 'teammate', 'author', 'owner'];
export const THE_TEAM = ['teammate', 'author', 'owner'];

const MEMBERS = {
  'workspaces/theirs/members/rival': { role: 'owner', status: 'active' },
  [`${WORKSPACE}/members/removed`]: { role: 'owner', status: 'removed' },
  [`${WORKSPACE}/members/teammate`]: { role: 'member', status: 'active' },
  [`${WORKSPACE}/members/author`]: { role: 'member', status: 'active' },
  [`${WORKSPACE}/members/owner`]: { role: 'owner', status: 'active' },
};

/** Loads the rules into a project of the test file's own, with one person of each standing. */
export function setUpRules() {
  let environment;
  let databases;

  const seed = (documents) =>
    environment.withSecurityRulesDisabled(async (server) => {
      const db = server.firestore();
      await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
    });

  beforeAll(async () => {
    // Firestore logs every denial, and most of these tests are denials.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    databases = PEOPLE.map((uid) =>
      (uid === 'visitor'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid)
      ).firestore(),
    );
    const profile = { displayName: 'Ann', replyAlerts: true };
    await seed(
      Object.fromEntries(
        Object.entries(MEMBERS).map(([path, data]) => [path, { ...data, ...profile }]),
      ),
    );
  });

  afterAll(() => environment.cleanup());

  /** Who may do this. The author goes last, so that everyone meets the same document. */
  async function whoCan(attempt) {
    const tryAs = (uid) =>
      attempt(databases[PEOPLE.indexOf(uid)], uid).then(
        () => [uid],
        (error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
      );
    const others = await Promise.all(PEOPLE.filter((uid) => uid !== 'author').map(tryAs));
    const allowed = [...others.flat(), ...(await tryAs('author'))];
    return PEOPLE.filter((uid) => allowed.includes(uid));
  }

  return { seed, whoCan };
}
