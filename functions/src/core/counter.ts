import { GrpcStatus, type DocumentData } from 'firebase-admin/firestore';

import { Changes, isConflict } from './changes';
import { read, type Ref, type Seen } from './documents';
import type { Server } from './server';
import { inTurn } from './turns';

export interface Decision<Counts, Result> {
  result: Result;
  /** Left out when the counter stays as it is. */
  counts?: Counts;
  /** Committed together with the counter, and only if the counter has not moved. */
  changes?: Changes;
}

type Decide<Counts, Result> = (counts: Counts | null) => Decision<Counts, Result>;

interface Group {
  deciders: Decide<DocumentData, unknown>[];
  /** Null for a decider whose changes compete with an earlier one's, as a double tap's do. */
  results: Promise<({ result: unknown } | null)[]>;
}

const MAX_GROUP_SIZE = 50;
const waitingGroups = new Map<string, Group>();

async function decideAndCommit(
  server: Server,
  seen: Seen<DocumentData>,
  deciders: Group['deciders'],
) {
  const changes = new Changes();
  let counts = seen.data() ?? null;
  let hasWrites = false;
  const results = [];
  for (const decide of deciders) {
    const decision = decide(counts);
    if (decision.changes?.competesWith(changes)) {
      results.push(null);
      continue;
    }
    counts = decision.counts ?? counts;
    hasWrites ||= Boolean(decision.counts ?? decision.changes);
    if (decision.changes) changes.include(decision.changes);
    results.push(decision);
  }
  if (hasWrites && counts) changes.setSeen(seen, counts);
  await changes.commit(server);
  return results;
}

async function commitGroup(server: Server, ref: Ref<DocumentData>, deciders: Group['deciders']) {
  let seen = await read(ref).finally(() => {
    if (waitingGroups.get(ref.path)?.deciders === deciders) waitingGroups.delete(ref.path);
  });
  // Losing the counter to another process costs one more read here, and not every caller's reads.
  for (;;) {
    try {
      return await decideAndCommit(server, seen, deciders);
    } catch (error) {
      const latest = isConflict(error) ? await read(ref) : seen;
      if (latest.updateTime?.valueOf() === seen.updateTime?.valueOf()) throw error;
      seen = latest;
    }
  }
}

function groupToJoin(server: Server, ref: Ref<DocumentData>): Group {
  const waiting = waitingGroups.get(ref.path);
  if (waiting && waiting.deciders.length < MAX_GROUP_SIZE) return waiting;
  const deciders: Group['deciders'] = [];
  const group = { deciders, results: inTurn(ref.path, () => commitGroup(server, ref, deciders)) };
  waitingGroups.set(ref.path, group);
  return group;
}

/**
 * Decides on a shared counter, such as seats or a day's sends, exactly and without locks. Callers
 * in one process line up and share one read and one commit, so a crowd costs little more than one.
 *
 * `decide` may run more than once, and must not throw. If its own changes conflict this rejects,
 * so call it inside `retryOnConflict`, together with the reads that the decision rests on.
 */
export async function withCounter<Counts extends DocumentData, Result>(
  server: Server,
  ref: Ref<Counts>,
  decide: Decide<Counts, Result>,
): Promise<Result> {
  const group = groupToJoin(server, ref as Ref<DocumentData>);
  const place = group.deciders.push((counts) => decide(counts as Counts | null)) - 1;
  const decision = (await group.results)[place];
  if (!decision)
    throw Object.assign(new Error('Someone else came first'), { code: GrpcStatus.ABORTED });
  return decision.result as Result;
}
