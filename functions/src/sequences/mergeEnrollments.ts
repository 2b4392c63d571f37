import { stopped } from '@/domain/sequences/enrollment';
import type { Enrollment } from '@/domain/sequences/types';

import type { Changes } from '../core/changes';
import type { Tenant } from '../core/server';
import { readEnrollmentsOf, saveEnrollment } from './records';

/** An active enrollment outranks one that could be continued, and then the further along. */
function rankOf({ status, currentStep }: Enrollment): number {
  return status === 'active' ? currentStep : -1;
}

/** Two contacts who become one stay in each sequence once. Call it before their records move. */
export async function mergeEnrollments(
  tenant: Tenant,
  changes: Changes,
  { fromId, intoId }: { fromId: string; intoId: string },
) {
  const both = await Promise.all([intoId, fromId].map((id) => readEnrollmentsOf(tenant, id)));
  const open = both
    .flat()
    .filter((seen) => seen.data().status === 'active' || seen.data().mayContinue)
    .sort((a, b) => rankOf(b.data()) - rankOf(a.data()));
  const keptSequenceIds = new Set<string>();
  for (const seen of open) {
    const enrollment = seen.data();
    if (keptSequenceIds.has(enrollment.sequenceId)) {
      const ended = stopped({ ...enrollment, contactId: intoId }, 'merged', tenant.now());
      saveEnrollment(tenant, changes, seen, ended);
    }
    keptSequenceIds.add(enrollment.sequenceId);
  }
}
