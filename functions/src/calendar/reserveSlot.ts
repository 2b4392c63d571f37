import { endOf, holdsItsSlot, LONGEST_CALL, overlaps } from '@/domain/calendar/slots';
import type { SalesCall } from '@/domain/calendar/types';
import { Refusal } from '@/domain/core/refusal';
import { formatTime } from '@/domain/core/time';

import type { Changes } from '../core/changes';
import { collection, doc, privateCollection, read, readData, readList } from '../core/documents';
import type { Tenant } from '../core/server';

/** One for each member. It rises with each of their bookings. */
interface Schedule {
  revision: number;
}

async function findClash(tenant: Tenant, call: SalesCall) {
  const nearby = await readList(
    collection(tenant, 'salesCalls')
      .where('memberId', '==', call.memberId)
      .where('startAt', '>', call.startAt - LONGEST_CALL)
      .where('startAt', '<', endOf(call)),
  );
  return nearby.find(
    (other) => other.id !== call.id && holdsItsSlot(other) && overlaps(other, call),
  );
}

async function refusalOver(tenant: Tenant, clash: SalesCall) {
  const { timezone } = tenant.workspace;
  const member = await readData(doc(tenant, 'members', clash.memberId));
  const times = `${formatTime(clash.startAt, timezone)} to ${formatTime(endOf(clash), timezone)}`;
  return new Refusal(
    'already-exists',
    `${member?.displayName ?? 'This member'} already has a call with ${clash.contactName} from ${times}`,
    { field: 'startAt', relatedId: clash.id },
  );
}

/**
 * Refuses a call that overlaps another of its member's. Of two bookings at the same moment only one
 * can raise the schedule's revision, so the other starts over and then finds the clash.
 */
export async function reserveSlot(tenant: Tenant, changes: Changes, call: SalesCall) {
  // Read before the calls, so that a booking which the query misses is sure to have changed it.
  const schedule = await read(privateCollection<Schedule>(tenant, 'schedules').doc(call.memberId));
  const clash = await findClash(tenant, call);
  if (clash) throw await refusalOver(tenant, clash);
  changes.setSeen(schedule, { revision: (schedule.data()?.revision ?? 0) + 1 });
}
