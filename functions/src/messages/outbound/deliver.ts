import { MINUTE } from '@/domain/core/time';
import { MAX_TRIES, waitAfterTry } from '@/domain/messages/sending';
import { SEND_CHANNELS, type OutboundMessage, type SendChannel } from '@/domain/messages/types';

import { atomically } from '../../core/changes';
import type { Found, Ref } from '../../core/documents';
import { drainDue } from '../../core/dueWork';
import { logFailure } from '../../core/log';
import type { Server, Tenant } from '../../core/server';
import { inTurn } from '../../core/turns';
import { ProviderError } from '../../providers/providerError';
import { continueAfterStep } from '../../sequences/stepMessages';
import { sendOnMessenger } from '../../social/sendOnMessenger';
import { sendEmail } from '../email/sendEmail';
import { sendText } from '../texts/sendText';
import { claim } from './claim';
import { outboundMessages } from './queue';
import { outcomeOf, recordOutcome, type Outcome } from './status';

const SENDERS = { sms: sendText, email: sendEmail, messenger: sendOnMessenger };

async function handOver(tenant: Tenant, message: OutboundMessage): Promise<Outcome> {
  try {
    return { status: 'sent', providerId: await SENDERS[message.channel](tenant, message) };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    const mayRetry = error.fault === 'temporary' && message.tries < MAX_TRIES;
    const until = mayRetry ? tenant.now() + waitAfterTry(message.tries) : undefined;
    const mayHaveGone = message.channel === 'sms' && error.fault === 'temporary';
    return outcomeOf({ reason: error.message, until }, { mayHaveGone });
  }
}

async function claimSendAndRecord(tenant: Tenant, ref: Ref<OutboundMessage>) {
  const message = await claim(tenant, ref);
  if (!message) return;
  const outcome = await handOver(tenant, message);
  await recordOutcome(tenant, ref, message.attempt, outcome);
  if (message.origin.kind === 'step' && outcome.status !== 'queued') {
    await continueAfterStep(tenant, message.origin);
  }
}

async function readTypedLine(tenant: Tenant, { contactId, channel }: OutboundMessage) {
  const { docs } = await outboundMessages(tenant)
    .where('contactId', '==', contactId)
    .where('status', '==', 'queued')
    .where('channel', '==', channel)
    .where('origin.kind', '==', 'typed')
    .get();
  return docs.sort((a, b) => (a.createTime.valueOf() < b.createTime.valueOf() ? -1 : 1));
}

/** What a member typed goes in the order typed: none overtakes one that is still queued. */
async function deliverTypedInOrder(tenant: Tenant, message: OutboundMessage) {
  let triedId: string | null = null;
  for (;;) {
    const [first] = await readTypedLine(tenant, message);
    if (!first) return;
    if (first.id === triedId) break;
    triedId = first.id;
    await claimSendAndRecord(tenant, first.ref);
  }
  // The first is held up. Whoever sends it will send the rest, so the minute job can pass them by.
  await atomically(tenant, async (changes) => {
    const [, ...behind] = await readTypedLine(tenant, message);
    for (const seen of behind) {
      const nextTryAt = Math.max(seen.data().nextTryAt ?? 0, tenant.now() + MINUTE);
      changes.updateSeen(seen, { nextTryAt });
    }
  });
}

/** Sends a queued message if it is due. Safe to call any number of times, from any process. */
export function deliver(tenant: Tenant, queued: Found<OutboundMessage>): Promise<void> {
  const message = queued.data();
  return inTurn(`${tenant.workspace.id} ${message.address}`, () =>
    message.origin.kind === 'typed'
      ? deliverTypedInOrder(tenant, message)
      : claimSendAndRecord(tenant, queued.ref),
  );
}

/**
 * Picks up whatever a trigger missed, a provider put off or a dead sender left behind. Each channel
 * has a line of its own, so that a provider that hangs holds up no other.
 */
export async function deliverDueMessages(server: Server) {
  const drainChannel = (channel: SendChannel) =>
    drainDue<OutboundMessage>(server, {
      collection: 'messages',
      status: 'queued',
      dueField: 'nextTryAt',
      only: ['channel', channel],
      handle: deliver,
    }).catch((error: unknown) => logFailure(`Could not sweep the ${channel} queue`, error));
  await Promise.all(SEND_CHANNELS.map(drainChannel));
}
