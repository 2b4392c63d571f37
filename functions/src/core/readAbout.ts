import DataLoader from 'dataloader';
import type { CollectionReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { MAX_FILTER_VALUES, type Found } from './documents';

const gathering = new Map<string, DataLoader<string, QueryDocumentSnapshot[]>>();

/** A contact's few records in a collection. Contacts asked about at one moment share a query. */
export function readAbout<Data extends { contactId: string }>(
  records: CollectionReference<Data, Data>,
  contactId: string,
): Promise<Found<Data>[]> {
  async function readForAll(contactIds: readonly string[]) {
    gathering.delete(records.path);
    const { docs } = await records.where('contactId', 'in', [...new Set(contactIds)]).get();
    return contactIds.map((id) => docs.filter((found) => found.get('contactId') === id));
  }
  const options = { cache: false, maxBatchSize: MAX_FILTER_VALUES, batchScheduleFn: setImmediate };
  const reader = gathering.get(records.path) ?? new DataLoader(readForAll, options);
  gathering.set(records.path, reader);
  return reader.load(contactId) as Promise<Found<Data>[]>;
}
