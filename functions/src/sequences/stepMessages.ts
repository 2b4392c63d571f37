import { MINUTE } from '@/domain/core/time';
import type { OutboundMessage, StepOrigin } from '@/domain/messages/types';
import { completed, withSendTime } from '@/domain/sequences/enrollment';
import { countsOfMessage } from '@/domain/sequences/results';
import { lastMessageOf, whenTextMayGo } from '@/domain/sequences/schedule';
import type { Enrollment, LiveSequence } from '@/domain/sequences/types';
import { STOP_REASON_LABELS } from '@/domain/sequences/wording';

import type { Changes } from '../core/changes';
import { doc, exists, read, readData } from '../core/documents';
import type { Tenant } from '../core/server';
import type { Obstacle } from '../messages/outbound/obstacle';
import { findSequence, saveEnrollment } from './records';
import { runEnrollment } from './scheduler';
import { moveCounts } from './stats';

const WAIT_WHILE_PAUSED = 5 * MINUTE;

/** What has happened to the enrollment or the sequence since this step's message was queued. */
function findChangeOfPlan(
  tenant: Tenant,
  stepId: string,
  enrollment: Enrollment | null,
  sequence: LiveSequence | null,
): Obstacle | null {
  if (!enrollment || !sequence || enrollment.stopReason) {
    const why = enrollment?.stopReason ?? (sequence ? 'contactDeleted' : 'sequenceDeleted');
    return { reason: `Its sequence stopped first. ${STOP_REASON_LABELS[why]}`, withdraws: true };
  }
  if (!sequence.steps.some(({ id }) => id === stepId)) {
    return { reason: 'Its step was deleted first', withdraws: true };
  }
  if (sequence.active) return null;
  return { reason: 'Its sequence is paused', until: tenant.now() + WAIT_WHILE_PAUSED };
}

/** Asked just before a step's message goes, which can be long after it was queued. */
export async function findStepObstacle(
  tenant: Tenant,
  message: OutboundMessage,
  origin: StepOrigin,
): Promise<Obstacle | null> {
  const [enrollment, sequence] = await Promise.all([
    readData(doc(tenant, 'enrollments', origin.enrollmentId)),
    findSequence(tenant, origin.sequenceId),
  ]);
  // A member who retries has the conversation before them, and asks for this one message.
  const isRetriedByHand = message.attempt > 1;
  const change = findChangeOfPlan(tenant, origin.stepId, enrollment, sequence);
  if (change && !isRetriedByHand) return change;

  if (message.channel !== 'sms' || !enrollment || !sequence) return null;
  const time = { at: tenant.now(), zone: tenant.workspace.timezone };
  const until = whenTextMayGo(sequence, enrollment, origin.stepId, time);
  return until > time.at ? { reason: 'Outside sending hours', until } : null;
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
  moveCounts(tenant, changes, origin.sequenceId, {
    before: countsOfMessage(origin.stepId, message.status),
    after: countsOfMessage(origin.stepId, status),
  });
}

/** Ends an enrollment in the commit that takes its last message out of the queue. */
export async function completeAfterLastStep(
  tenant: Tenant,
  changes: Changes,
  { id, origin }: OutboundMessage,
) {
  if (origin.kind !== 'step' || !origin.isLast) return;
  const seen = await read(doc(tenant, 'enrollments', origin.enrollmentId));
  if (!exists(seen)) return;
  const enrollment = seen.data();
  const isStillLast =
    enrollment.aheadStepIds.length === 0 && lastMessageOf(enrollment)?.messageId === id;
  if (enrollment.status !== 'active' || !isStillLast) return;
  const now = tenant.now();
  saveEnrollment(tenant, changes, seen, completed(withSendTime(enrollment, id, now), now));
}

/** Goes on at once with an enrollment whose next step was only waiting for this one to go. */
export async function continueAfterStep(tenant: Tenant, origin: StepOrigin) {
  if (!origin.isAwaited) return;
  const seen = await read(doc(tenant, 'enrollments', origin.enrollmentId));
  if (exists(seen)) await runEnrollment(tenant, seen);
}
