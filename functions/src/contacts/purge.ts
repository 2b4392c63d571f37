import type { Query } from 'firebase-admin/firestore';

import { addressesOf } from '@/domain/contacts/addresses';
import { TIME_UNTIL_PURGE } from '@/domain/contacts/types';
import type { PaymentLink } from '@/domain/payments/types';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, pagesOf, read } from '../core/documents';
import { logFailure } from '../core/log';
import type { Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { eraseRecordings } from '../calls/recordings';
import { purgeRegistrations } from '../events/contactGuests';
import { relinkDuplicates } from './duplicates';
import { releaseAddresses } from './heldAddresses';
import { findRecords, RECORD_COLLECTIONS } from './records';

const CONTACTS_AT_ONCE = 10;

// The business's books keep the payment, but not who made it, which a typed description can tell.
const ANONYMOUS_PAYMENT = {
  contactId: null,
  contactName: null,
  description: 'Erased with its contact',
} satisfies Partial<PaymentLink>;

async function eraseRecords(tenant: Tenant, changes: Changes, contactId: string) {
  await eraseRecordings(tenant, contactId);
  await purgeRegistrations(tenant, contactId);
  for (const ref of await findRecords(tenant, contactId, RECORD_COLLECTIONS)) {
    if (ref.parent.id === 'paymentLinks') changes.update(ref, ANONYMOUS_PAYMENT);
    else changes.delete(ref);
  }
  changes.delete(doc(tenant, 'conversations', contactId));
}

function purgeContact(tenant: Tenant, contactId: string) {
  return atomically(tenant, async (changes) => {
    const seen = await read(doc(tenant, 'contacts', contactId));
    if (!exists(seen)) return;
    const contact = seen.data();
    // They may have written in, and so been restored, since the job listed them.
    if (contact.deletedAt === null) return;
    changes.deleteSeen(seen);
    await eraseRecords(tenant, changes, contactId);
    await releaseAddresses(tenant, changes, addressesOf(contact));
    await relinkDuplicates(tenant, changes, contact.possibleDuplicateIds, { gone: contactId });
  });
}

/** A contact that cannot be purged holds up no other, and is tried again by the next run. */
export async function purgeDeletedContacts(server: Server) {
  const due: Query = server.db
    .collectionGroup('contacts')
    .where('deletedAt', '<=', server.now() - TIME_UNTIL_PURGE)
    .orderBy('deletedAt');
  for await (const page of pagesOf(due, CONTACTS_AT_ONCE)) {
    const purges = page.map(async ({ ref }) => {
      try {
        const tenant = await findTenant(server, ref.parent.parent?.id ?? '');
        if (tenant) await purgeContact(tenant, ref.id);
      } catch (error) {
        logFailure(`Could not purge ${ref.path}`, error);
      }
    });
    await Promise.all(purges);
  }
}
