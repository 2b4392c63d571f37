import type { Goal } from '@/domain/sequences/types';

import { collection, doc, readData } from '../core/documents';
import { readAbout } from '../core/readAbout';
import type { Tenant } from '../core/server';

/**
 * Whether the contact already has a seat at an event that a goal names. One that is over does not
 * count, since a sequence keeps its old goals when it is carried over to the next event.
 */
export async function hasSeatAtGoal(tenant: Tenant, contactId: string, goals: Goal[]) {
  const goalEventIds = goals.flatMap((goal) => (goal.kind === 'registered' ? goal.eventId : []));
  if (goalEventIds.length === 0) return false;
  const registrations = await readAbout(collection(tenant, 'registrations'), contactId);
  const seats = registrations
    .map((found) => found.data())
    .filter(({ status }) => status === 'going' || status === 'attended')
    .filter(({ eventId }) => goalEventIds.includes(eventId));
  const events = await Promise.all(
    seats.map(({ eventId }) => readData(doc(tenant, 'liveEvents', eventId))),
  );
  return events.some((event) => event?.cancelledAt === null && event.endAt > tenant.now());
}
