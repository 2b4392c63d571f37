import type { EventOrigin } from '@/domain/messages/types';

import { doc, readData } from '../core/documents';
import type { Tenant } from '../core/server';
import type { Obstacle } from '../messages/outbound/obstacle';

const withdrawn = (reason: string): Obstacle => ({ reason, withdraws: true });

/**
 * Asked just before a guest's message goes, which can be long after it was queued. Every new
 * version comes with a message of its own, so one about an older version can only mislead.
 */
export async function findGuestMessageObstacle(
  tenant: Tenant,
  origin: EventOrigin,
): Promise<Obstacle | null> {
  if (tenant.now() >= origin.usefulUntil) return withdrawn('It was too late to send this');
  const [event, registration] = await Promise.all([
    readData(doc(tenant, 'liveEvents', origin.eventId)),
    readData(doc(tenant, 'registrations', origin.registrationId)),
  ]);
  if (registration?.version !== origin.registrationVersion) {
    return withdrawn('Their registration changed before this could be sent');
  }
  if (registration.status !== 'cancelled' && event?.version !== origin.eventVersion) {
    return withdrawn('The event changed before this could be sent');
  }
  return null;
}
