import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '@/domain/core/refusal';
import { countsOf } from '@/domain/sequences/results';
import type { Enrollment, LiveSequence } from '@/domain/sequences/types';
import { STOP_REASON_LABELS } from '@/domain/sequences/wording';

import { logActivity } from '../contacts/activities';
import type { Changes } from '../core/changes';
import { collection, doc, readData, type Found } from '../core/documents';
import { readAbout } from '../core/readAbout';
import type { Tenant } from '../core/server';
import { moveCounts } from './stats';

/** The moment and the clocks that steps are planned by. */
export function timeAt(tenant: Tenant) {
  return { now: tenant.now(), zone: tenant.workspace.timezone };
}

export function findSequence(tenant: Tenant, sequenceId: string): Promise<LiveSequence | null> {
  return readData(doc(tenant, 'liveSequences', sequenceId));
}

export async function readSequence(tenant: Tenant, sequenceId: string): Promise<LiveSequence> {
  const sequence = await findSequence(tenant, sequenceId);
  if (sequence) return sequence;
  throw new Refusal('failed-precondition', 'This sequence is not activated');
}

export function readEnrollmentsOf(tenant: Tenant, contactId: string) {
  return readAbout(collection(tenant, 'enrollments'), contactId);
}

function timelineTitle(before: Enrollment | undefined, { status, sequenceName }: Enrollment) {
  if (!before) return `Enrolled in ${sequenceName}`;
  if (before.status === status || status === 'completed') return null;
  return `${sequenceName} ${status === 'stopped' ? 'stopped' : 'resumed'}`;
}

/** Every enrollment is written here, which keeps the results and the timeline in step with it. */
export function saveEnrollment(
  tenant: Tenant,
  changes: Changes,
  seen: Found<Enrollment> | undefined,
  enrollment: Enrollment,
) {
  const before = seen?.data();
  if (isDeepStrictEqual(before, enrollment)) return;
  const { id, sequenceId, contactId, stopReason } = enrollment;
  if (seen) changes.setSeen(seen, enrollment);
  else changes.create(doc(tenant, 'enrollments', id), enrollment);

  const counts = { before: before ? countsOf(before) : [], after: countsOf(enrollment) };
  moveCounts(tenant, changes, sequenceId, counts);
  const title = timelineTitle(before, enrollment);
  if (!title) return;
  const detail = stopReason ? STOP_REASON_LABELS[stopReason] : '';
  logActivity(tenant, changes, {
    contactId,
    kind: 'sequence',
    title,
    detail,
    targetId: sequenceId,
  });
}

export function saveEnrollments(
  tenant: Tenant,
  changes: Changes,
  allSeen: Found<Enrollment>[],
  enrollments: Enrollment[],
) {
  for (const enrollment of enrollments) {
    const seen = allSeen.find(({ id }) => id === enrollment.id);
    saveEnrollment(tenant, changes, seen, enrollment);
  }
}
