import { registrationCancellation } from '@/domain/events/notices';
import { holdsSeat } from '@/domain/events/seats';
import type { Registration } from '@/domain/events/types';

import type { Tenant } from '../core/server';
import { startChore } from './chores/run';
import { moveGuest } from './moveGuest';

/** Frees the guest's seat for the first who is waiting. `detail` says who cancelled. */
export async function cancelRegistration(
  tenant: Tenant,
  { id, eventId }: Registration,
  detail: string,
) {
  await moveGuest(tenant, id, {
    from: ['going', 'waiting'],
    to: 'cancelled',
    entry: { verb: 'Cancelled registration for', detail },
    notice: (_event, { status }) => registrationCancellation(holdsSeat(status)),
  });
  await startChore(tenant, eventId, { kind: 'fillSeats' });
}
