import type { Contact } from '@/domain/contacts/types';
import { stopped } from '@/domain/sequences/enrollment';
import { stopReasonFor, type Signal } from '@/domain/sequences/signals';
import type { Enrollment } from '@/domain/sequences/types';

import type { Changes } from '../core/changes';
import { doc, read } from '../core/documents';
import type { Tenant } from '../core/server';
import { enter } from './enter';
import { findSequence, readEnrollmentsOf, saveEnrollments } from './records';
import { withResponse } from './responses';
import { findStarts } from './starts';

export type { Signal };

/** A newcomer has none, and finding that out shares a round trip where a query could not. */
async function readEnrollmentsIfKnown(tenant: Tenant, contactId: string) {
  const isKnown = (await read(doc(tenant, 'contacts', contactId))).exists;
  return isKnown ? readEnrollmentsOf(tenant, contactId) : [];
}

async function afterSignal(
  tenant: Tenant,
  contact: Contact,
  enrollment: Enrollment,
  signal: Signal,
): Promise<Enrollment> {
  if (enrollment.status !== 'active' && !enrollment.mayContinue) return enrollment;
  const sequence = await findSequence(tenant, enrollment.sequenceId);
  const reason = sequence
    ? stopReasonFor(signal, { contact, enrollment, sequence })
    : 'sequenceDeleted';
  return reason ? stopped(enrollment, reason, tenant.now()) : enrollment;
}

/**
 * The one door from the rest of the server into sequences. Call it at most once for a contact in
 * one set of changes, with everything that happened, and with the contact as they will be.
 */
export async function signalSequences(
  tenant: Tenant,
  changes: Changes,
  contact: Contact,
  signals: Signal[],
): Promise<void> {
  const [seen, starts] = await Promise.all([
    readEnrollmentsIfKnown(tenant, contact.id),
    contact.deletedAt === null ? findStarts(tenant, signals) : [],
  ]);
  let enrollments = seen.map((found) => found.data());
  for (const signal of signals) {
    const credited = await withResponse(tenant, enrollments, signal);
    enrollments = await Promise.all(
      credited.map((enrollment) => afterSignal(tenant, contact, enrollment, signal)),
    );
  }
  for (const start of starts) {
    enrollments = (await enter(tenant, changes, { contact, enrollments }, start)).enrollments;
  }
  saveEnrollments(tenant, changes, seen, enrollments);
}
