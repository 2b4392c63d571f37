import DataLoader from 'dataloader';
import type { Firestore } from 'firebase-admin/firestore';

import { Changes, retryOnConflict } from './changes';
import type { Server } from './server';

// Larger groups save little more, and make everyone wait for the slowest.
const MAX_GROUP_SIZE = 12;

const committers = new WeakMap<Firestore, DataLoader<Changes, boolean>>();

/** Says of each whether it was committed. Why one was not shows when it is committed alone. */
async function commitAsOne(server: Server, group: readonly Changes[]): Promise<boolean[]> {
  if (group.length === 1) return [false];
  const all = new Changes();
  const included = group.map((changes) => {
    if (all.competesWith(changes)) return false;
    all.include(changes);
    return true;
  });
  return all.commit(server).then(
    () => included,
    () => group.map(() => false),
  );
}

/**
 * Like `atomically`, for a job that does the same to many documents: work that ends at one moment
 * shares a commit. The changes must hold a precondition, so that a second commit of them fails.
 */
export function atomicallyInBulk(server: Server, work: (changes: Changes) => Promise<void>) {
  const committer =
    committers.get(server.db) ??
    new DataLoader((group: readonly Changes[]) => commitAsOne(server, group), {
      cache: false,
      maxBatchSize: MAX_GROUP_SIZE,
      batchScheduleFn: setImmediate,
    });
  committers.set(server.db, committer);
  return retryOnConflict(async () => {
    const changes = new Changes();
    await work(changes);
    if (!(await committer.load(changes))) await changes.commit(server);
  });
}
