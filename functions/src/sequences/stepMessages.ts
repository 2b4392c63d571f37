import { MINUTE } from '@/domain/core/time';
import type { OutboundMessage, StepOrigin } from '@/domain/messages/types';
import { whenTextMayGo } from '@/domain/sequences/schedule';
import type { CountKey } from '@/domain/sequences/types';
import { STOP_REASON_LABELS } from '@/domain/sequences/wording';

import type { Changes } from '../core/changes';
import { doc, exists, read, readData } from '../core/documents';
import type { Tenant } from '../core/server';
import type { Obstacle } from '../messages/outbound/obstacle';
import { findSequence } from './records';
import { runEnrollment } from './scheduler';
import { moveCounts } from './stats';

const WAIT_WHILE_PAUSED = 5 * MINUTE;

/** Asked just before a step's message goes, which can be long after it was queued. */
export async function findStepObstacle(
  tenant: Tenant,
  message: OutboundMessage,
  origin: StepOrigin,
): Promise<Obstacle | null> {
  const isRetriedByHand = message.attempt > 1;
  if (isRetriedByHand) return null;
  const [enrollment, sequence] = await Promise.all([
    readData(doc(tenant, 'enrollments', origin.enrollmentId)),
    findSequence(tenant, origin.sequenceId),
  ]);
  if (!enrollment || !sequence || enrollment.stopReason) {
    const why = enrollment?.stopReason ?? (sequence ? 'contactDeleted' : 'sequenceDeleted');
    return { reason: `Its sequence stopped before it went. ${STOP_REASON_LABELS[why]}` };
  }
  const at = tenant.now();
  if (!sequence.active) return { reason: 'Its sequence is paused', until: at + WAIT_WHILE_PAUSED };
  if (message.channel !== 'sms') return null;
  const zone = tenant.workspace.timezone;
  const until = whenTextMayGo(sequence, enrollment, origin.stepId, { at, zone });
  return until > at ? { reason: 'Outside sending hours', until } : null;
}

/** Keeps a step's results true as its message goes from `message.status` to `status`. */
export function countStepStatus(
  tenant: Tenant,
  changes: Changes,
  message: OutboundMessage,
  status: OutboundMessage['status'],
) {
  const { origin } = message;
  if (origin.kind !== 'step') return;
  const countsAt = (each: OutboundMessage['status']): CountKey[] =>
    each === 'queued' ? [] : [`step:${origin.stepId}:${each === 'failed' ? 'failed' : 'sent'}`];
  const counts = { before: countsAt(message.status), after: countsAt(status) };
  moveCounts(tenant, changes, origin.sequenceId, counts);
}

/** Goes on at once with an enrollment that was only waiting for this step's message to go. */
export async function continueAfterStep(tenant: Tenant, origin: StepOrigin) {
  if (!origin.isAwaited) return;
  const seen = await read(doc(tenant, 'enrollments', origin.enrollmentId));
  if (exists(seen)) await runEnrollment(tenant, seen);
}
