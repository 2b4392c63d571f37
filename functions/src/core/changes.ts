import {
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type PartialWithFieldValue,
  type UpdateData,
  type WriteBatch,
} from 'firebase-admin/firestore';
import pRetry from 'p-retry';

import type { Instant } from '@/domain/core/time';

import type { Found, Ref, Seen } from './documents';
import type { Server } from './server';

/**
 * Writes that succeed or fail together. Unlike a transaction it holds no locks: `create` and the
 * `…Seen` methods make the commit fail if someone else got there first, and the work is run again.
 *
 * Firestore checks each precondition after the writes before it, so of several writes to one
 * document only the first may be such a guarded one.
 */
export class Changes {
  private readonly writes: ((batch: WriteBatch) => void)[] = [];
  private readonly guardedPaths = new Set<string>();

  create<Data extends DocumentData>(ref: Ref<Data>, data: NoInfer<Data>) {
    this.guardedPaths.add(ref.path);
    this.writes.push((batch) => batch.create(ref, data));
  }

  set<Data extends DocumentData>(ref: Ref<Data>, data: NoInfer<Data>) {
    this.writes.push((batch) => batch.set(ref, data));
  }

  merge<Data extends DocumentData>(ref: Ref<Data>, data: NoInfer<PartialWithFieldValue<Data>>) {
    this.writes.push((batch) => batch.set(ref, data, { merge: true }));
  }

  update<Data extends DocumentData>(ref: Ref<Data>, patch: NoInfer<UpdateData<Data>>) {
    this.writes.push((batch) => batch.update(ref, patch));
  }

  delete<Data extends DocumentData>(ref: Ref<Data>) {
    this.writes.push((batch) => batch.delete(ref));
  }

  updateSeen<Data extends DocumentData>(seen: Found<Data>, patch: NoInfer<UpdateData<Data>>) {
    this.guardedPaths.add(seen.ref.path);
    this.writes.push((batch) => batch.update(seen.ref, patch, { lastUpdateTime: seen.updateTime }));
  }

  /** Writes the whole document, whether or not it existed when it was read. */
  setSeen<Data extends DocumentData>({ ref, updateTime }: Seen<Data>, data: NoInfer<Data>) {
    this.guardedPaths.add(ref.path);
    this.writes.push((batch) =>
      updateTime
        ? batch.update(ref, data as UpdateData<Data>, { lastUpdateTime: updateTime })
        : batch.create(ref, data),
    );
  }

  deleteSeen<Data extends DocumentData>(seen: Found<Data>) {
    this.guardedPaths.add(seen.ref.path);
    this.writes.push((batch) => batch.delete(seen.ref, { lastUpdateTime: seen.updateTime }));
  }

  /** Fails the commit if the document has changed, whatever else these changes write to it. */
  requireUnchanged<Data extends { id: string }>({ ref, id, updateTime }: Found<Data>) {
    this.writes.unshift((batch) => batch.update(ref, 'id', id, { lastUpdateTime: updateTime }));
  }

  /** Whether both expect to be the first to change the same document. */
  competesWith(other: Changes): boolean {
    return [...other.guardedPaths].some((path) => this.guardedPaths.has(path));
  }

  include(other: Changes) {
    for (const path of other.guardedPaths) this.guardedPaths.add(path);
    this.writes.push(...other.writes);
  }

  async commit({ db }: Server) {
    if (this.writes.length === 0) return;
    const batch = db.batch();
    for (const write of this.writes) write(batch);
    await batch.commit();
  }
}

const CONFLICTS: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

export function isConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CONFLICTS.includes(error.code);
}

export function retryOnConflict<Result>(work: () => Promise<Result>): Promise<Result> {
  return pRetry(work, {
    retries: 40,
    minTimeout: 5,
    maxTimeout: 400,
    factor: 1.4,
    randomize: true,
    shouldRetry: ({ error }) => isConflict(error),
  });
}

/** Runs `work`, commits what it staged, and starts over if what it read has changed meanwhile. */
export function atomically<Result>(
  server: Server,
  work: (changes: Changes) => Result | Promise<Result>,
): Promise<Result> {
  return retryOnConflict(async () => {
    const changes = new Changes();
    const result = await work(changes);
    await changes.commit(server);
    return result;
  });
}

/** For an `expireAt` field, since Firestore's TTL policies read only timestamps. */
export function expiryAt(instant: Instant): Timestamp {
  return Timestamp.fromMillis(instant);
}
