import type { DocumentData, Query, UpdateData } from 'firebase-admin/firestore';

import { atomically } from '../core/changes';
import type { Server } from '../core/server';

const BATCH_SIZE = 250;

/** Patches every match of a query, however many. `patch` must stop a document from matching. */
export async function updateAll<Data extends DocumentData>(
  server: Server,
  query: Query<Data, Data>,
  patch: NoInfer<UpdateData<Data>>,
) {
  let updated;
  do {
    updated = await atomically(server, async (changes) => {
      const { docs } = await query.limit(BATCH_SIZE).get();
      for (const seen of docs) changes.updateSeen(seen, patch);
      return docs.length;
    });
  } while (updated === BATCH_SIZE);
}
