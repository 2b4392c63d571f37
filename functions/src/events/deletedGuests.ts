import { SECOND } from '@/domain/core/time';
import { emptySeats, isOn } from '@/domain/events/seats';

import type { Tenant } from '../core/server';
import { moveGuest } from './moveGuest';
import { registrationsOfContact } from './records';

const TIME_TO_UNDO = 15 * SECOND;

/** After a contact is deleted. Nothing reaches them any more, so others may have their seats. */
export async function releaseSeats(tenant: Tenant, contactId: string) {
  for (const { id, status } of await registrationsOfContact(tenant, contactId)) {
    if (status !== 'going' && status !== 'waiting') continue;
    await moveGuest(tenant, id, {
      from: ['going', 'waiting'],
      to: 'cancelled',
      onlyIf: (event) => isOn(event, tenant.now()),
      patch: { statusBeforeDeletion: status },
      entry: { verb: 'Cancelled registration for', detail: 'The contact was deleted' },
      refillAt: tenant.now() + TIME_TO_UNDO,
    });
  }
}

/** After a contact is restored, they get back their places in line and any seat that is still empty. */
export async function reclaimSeats(tenant: Tenant, contactId: string) {
  for (const { id, statusBeforeDeletion: to } of await registrationsOfContact(tenant, contactId)) {
    if (!to) continue;
    await moveGuest(tenant, id, {
      from: ['cancelled'],
      to,
      onlyIf: (event) => isOn(event, tenant.now()) && (to === 'waiting' || emptySeats(event) > 0),
      patch: { statusBeforeDeletion: null },
      entry: { verb: 'Back on the list for', detail: 'The contact was restored' },
    });
  }
}
