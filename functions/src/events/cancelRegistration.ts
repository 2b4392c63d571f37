import { registrationCancellation } from '@/domain/events/notices';
import { holdsSeat, isOn } from '@/domain/events/seats';
import type { LiveEvent } from '@/domain/events/types';

import type { Tenant } from '../core/server';
import { startChore } from './chores/run';
import { moveGuest, type Move } from './moveGuest';

const tellOfCancellation: Move['notice'] = (_event, { status }) =>
  registrationCancellation(holdsSeat(status));

/** Frees the guest's seat for the first who is waiting. `detail` says who cancelled. */
export async function cancelRegistration(
  tenant: Tenant,
  event: LiveEvent,
  registrationId: string,
  detail: string,
) {
  await moveGuest(tenant, registrationId, {
    from: ['going', 'waiting'],
    to: 'cancelled',
    entry: { verb: 'Cancelled registration for', detail },
    notice: isOn(event, tenant.now()) ? tellOfCancellation : undefined,
  });
  await startChore(tenant, event.id, { kind: 'fillSeats' });
}
