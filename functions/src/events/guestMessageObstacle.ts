import type { EventOrigin } from '@/domain/messages/types';

import type { Tenant } from '../core/server';
import type { Obstacle } from '../messages/outbound/obstacle';

/** Asked just before a guest's message goes, which can be long after it was queued. */
export async function findGuestMessageObstacle(
  tenant: Tenant,
  origin: EventOrigin,
): Promise<Obstacle | null> {
  return null;
}
