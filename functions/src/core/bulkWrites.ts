import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  UpdateData,
} from 'firebase-admin/firestore';

import { atomically } from './changes';
import type { Server } from './server';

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

/** Deletes one page of a query's matches in one commit. */
export function deleteAll(server: Server, page: QueryDocumentSnapshot[]) {
  return atomically(server, (changes) => page.forEach(({ ref }) => changes.delete(ref)));
}
