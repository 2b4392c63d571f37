import type { Instant } from '@/domain/core/time';
import type { OutboundMessage } from '@/domain/messages/types';
import { hasReachedGoal, planned, stopped, withSendTime } from '@/domain/sequences/enrollment';
import { lastMessageOf } from '@/domain/sequences/schedule';
import type { Enrollment } from '@/domain/sequences/types';

import type { Changes } from '../core/changes';
import { doc, exists, read, readData, type Found } from '../core/documents';
import { drainDue } from '../core/dueWork';
import type { Server, Tenant } from '../core/server';
import { atomicallyInBulk } from '../core/sharedCommit';
import { outboundMessages } from '../messages/outbound/queue';
import { findSequence, saveEnrollment, timeAt } from './records';
import { takeDueSteps, TIME_TO_SEND } from './takeSteps';

function readLastMessage(tenant: Tenant, enrollment: Enrollment) {
  const messageId = lastMessageOf(enrollment)?.messageId;
  return messageId ? readData(outboundMessages(tenant).doc(messageId)) : null;
}

function whenItMayHaveGone({ claimedAt, nextTryAt }: OutboundMessage, now: Instant): Instant {
  const heldUntil = claimedAt === null ? nextTryAt : null;
  return Math.max(heldUntil ?? now, now + TIME_TO_SEND);
}

async function advance(tenant: Tenant, changes: Changes, before: Enrollment): Promise<Enrollment> {
  const [sequence, contact, message] = await Promise.all([
    findSequence(tenant, before.sequenceId),
    readData(doc(tenant, 'contacts', before.contactId)),
    readLastMessage(tenant, before),
  ]);
  const now = tenant.now();
  if (!sequence) return stopped(before, 'sequenceDeleted', now);
  if (!contact || contact.deletedAt !== null) return stopped(before, 'contactDeleted', now);
  if (hasReachedGoal(contact, sequence.goals)) return stopped(before, 'goal', now);
  // Resuming plans every enrollment anew.
  if (!sequence.active) return { ...before, nextRunAt: null };

  if (message?.status === 'queued') {
    const waiting = planned(before, sequence, timeAt(tenant));
    return { ...waiting, nextRunAt: Math.max(waiting.nextRunAt, whenItMayHaveGone(message, now)) };
  }
  const enrollment = message?.sentAt ? withSendTime(before, message.id, message.sentAt) : before;
  return takeDueSteps(tenant, changes, { sequence, contact, enrollment });
}

/** Does whatever is due for an enrollment. Safe to call at any time, from any number of processes. */
export function runEnrollment(tenant: Tenant, found: Found<Enrollment>) {
  let attempts = 0;
  return atomicallyInBulk(tenant, async (changes) => {
    attempts += 1;
    const seen = attempts === 1 ? found : await read(found.ref);
    if (!exists(seen) || seen.get('status') !== 'active') return;
    saveEnrollment(tenant, changes, seen, await advance(tenant, changes, seen.data()));
  });
}

export function runDueEnrollments(server: Server) {
  return drainDue<Enrollment>(server, {
    collection: 'enrollments',
    status: 'active',
    dueField: 'nextRunAt',
    handle: runEnrollment,
  });
}
