import type { Contact } from '@/domain/contacts/types';
import { listingOf } from '@/domain/events/registration';
import { recount } from '@/domain/events/seats';
import type { GuestStatus, Registration } from '@/domain/events/types';

import { Changes, retryOnConflict } from '../core/changes';
import { withCounter } from '../core/counter';
import { doc, exists, read } from '../core/documents';
import type { Tenant } from '../core/server';
import { scheduleChore } from './chores/schedule';
import { registrationsOfContact } from './records';

const BEST_FIRST: GuestStatus[] = ['attended', 'going', 'noShow', 'waiting', 'cancelled'];

function eraseRegistration(tenant: Tenant, { id, eventId }: Registration) {
  return retryOnConflict(async () => {
    const seen = await read(doc(tenant, 'registrations', id));
    if (!exists(seen)) return;
    const changes = new Changes();
    changes.deleteSeen(seen);
    scheduleChore(tenant, changes, eventId, { kind: 'fillSeats' });
    await withCounter(tenant, doc(tenant, 'liveEvents', eventId), (event) => {
      if (!event) return { result: null, changes };
      const counts = recount(event.counts, seen.data().status, null);
      return { result: null, counts: { ...event, counts }, changes };
    });
  });
}

/** Takes a purged contact off every guest list, and gives their seats to whoever waits. */
export async function purgeRegistrations(tenant: Tenant, contactId: string) {
  for (const registration of await registrationsOfContact(tenant, contactId)) {
    await eraseRegistration(tenant, registration);
  }
}

function worseOf(one: Registration, other: Registration): Registration {
  const lead = BEST_FIRST.indexOf(other.status) - BEST_FIRST.indexOf(one.status);
  return (lead || other.place - one.place) > 0 ? other : one;
}

/** Before a merge: where both contacts signed up for one event, the better registration stays. */
export async function dropDoubleRegistrations(tenant: Tenant, fromId: string, intoId: string) {
  const [moving, staying] = await Promise.all([
    registrationsOfContact(tenant, fromId),
    registrationsOfContact(tenant, intoId),
  ]);
  for (const one of moving) {
    const other = staying.find(({ id, eventId }) => eventId === one.eventId && id !== one.id);
    if (other) await eraseRegistration(tenant, worseOf(one, other));
  }
}

/** After a member's edit: guest lists find the new name, and reminders follow a corrected address. */
export async function refreshRegistrations(
  tenant: Tenant,
  changes: Changes,
  before: Contact,
  after: Contact,
) {
  for (const registration of await registrationsOfContact(tenant, after.id)) {
    const addresses = {
      email: registration.email === before.email ? after.email : registration.email,
      phone: registration.phone === before.phone ? after.phone : registration.phone,
    };
    changes.update(doc(tenant, 'registrations', registration.id), {
      ...addresses,
      ...listingOf(after, { ...registration, ...addresses }),
    });
  }
}
