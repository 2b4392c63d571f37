import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { STATS_SHARDS } from '@/domain/sequences/results';
import type { CountKey } from '@/domain/sequences/types';

import type { Changes } from '../core/changes';
import { collection } from '../core/documents';
import type { Tenant } from '../core/server';

/** Takes one from each count that is only in `before`, and adds one to each only in `after`. */
export function moveCounts(
  tenant: Tenant,
  changes: Changes,
  sequenceId: string,
  { before, after }: { before: CountKey[]; after: CountKey[] },
) {
  const moves = [
    ...before.filter((key) => !after.includes(key)).map((key) => [key, FieldValue.increment(-1)]),
    ...after.filter((key) => !before.includes(key)).map((key) => [key, FieldValue.increment(1)]),
  ];
  if (moves.length === 0) return;
  const ref = collection(tenant, 'sequenceStats').doc(`${sequenceId}_${randomInt(STATS_SHARDS)}`);
  changes.merge(ref, { id: ref.id, sequenceId, counts: Object.fromEntries(moves) });
}
