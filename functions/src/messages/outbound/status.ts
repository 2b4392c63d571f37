import { isForward } from '@/domain/messages/sending';
import type { OutboundMessage } from '@/domain/messages/types';

import type { Changes } from '../../core/changes';
import { exists, read, type Found, type Ref } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { atomicallyInBulk } from '../../core/sharedCommit';
import { completeAfterLastStep, countStepStatus } from '../../sequences/stepMessages';
import type { Obstacle } from './obstacle';

type Progress = 'reason' | 'providerId' | 'nextTryAt' | 'attempt' | 'tries' | 'address' | 'sentAt';
export type Outcome = Pick<OutboundMessage, 'status'> & Partial<Pick<OutboundMessage, Progress>>;

/** A person's retry is a new send, so a failure warns them if the message `mayHaveGone`. */
export function outcomeOf(
  { reason, until, withdraws }: Obstacle,
  { mayHaveGone }: { mayHaveGone: boolean },
): Outcome {
  if (until) return { status: 'queued', reason, nextTryAt: until };
  const warning = mayHaveGone ? '. An earlier try may have arrived' : '';
  return { status: withdraws ? 'withdrawn' : 'failed', reason: reason + warning };
}

/** Every change of a message's status is staged here, and ends any claim on it. */
export function applyOutcome(
  tenant: Tenant,
  changes: Changes,
  seen: Found<OutboundMessage>,
  outcome: Outcome,
) {
  const message = seen.data();
  const hasGone = outcome.status === 'sent' || outcome.status === 'delivered';
  const sentAt = message.sentAt ?? (hasGone ? tenant.now() : null);
  changes.updateSeen(seen, { reason: null, claimedAt: null, nextTryAt: null, sentAt, ...outcome });
  if (outcome.status !== message.status) countStepStatus(tenant, changes, message, outcome.status);
}

/** Records what became of an attempt, unless we already know better or a newer one has begun. */
export function recordOutcome(
  tenant: Tenant,
  ref: Ref<OutboundMessage>,
  attempt: number,
  outcome: Outcome,
) {
  return atomicallyInBulk(tenant, async (changes) => {
    const seen = await read(ref);
    if (!exists(seen) || seen.data().attempt !== attempt) return;
    const { status } = seen.data();
    const leavesQueue = status === 'queued' && outcome.status !== 'queued';
    if (leavesQueue) await completeAfterLastStep(tenant, changes, seen.data());
    if (status === 'queued' || isForward(status, outcome.status)) {
      applyOutcome(tenant, changes, seen, outcome);
    } else if (outcome.providerId) {
      changes.updateSeen(seen, { providerId: outcome.providerId });
    }
  });
}
