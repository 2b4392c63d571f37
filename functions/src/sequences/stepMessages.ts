import type { OutboundMessage, StepOrigin } from '@/domain/messages/types';

import type { Changes } from '../core/changes';
import type { Tenant } from '../core/server';
import type { Obstacle } from '../messages/outbound/obstacle';

/** Asked just before a step's message goes, which can be long after it was queued. */
export async function findStepObstacle(
  tenant: Tenant,
  message: OutboundMessage,
  origin: StepOrigin,
): Promise<Obstacle | null> {
  return null;
}

/** Keeps a step's results true as its message goes from `message.status` to `status`. */
export function countStepStatus(
  tenant: Tenant,
  changes: Changes,
  message: OutboundMessage,
  status: OutboundMessage['status'],
) {}
