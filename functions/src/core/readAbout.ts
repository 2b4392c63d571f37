import type { CollectionReference } from 'firebase-admin/firestore';

import type { Found } from './documents';
import { shareQuery } from './sharedQuery';

/** A contact's few records in a collection. */
export function readAbout<Data extends { contactId: string }>(
  records: CollectionReference<Data, Data>,
  contactId: string,
): Promise<Found<Data>[]> {
  return shareQuery(`${records.path} by contact`, contactId, async (contactIds) => {
    const { docs } = await records.where('contactId', 'in', contactIds).get();
    return contactIds.map((id) => docs.filter((found) => found.get('contactId') === id));
  });
}
