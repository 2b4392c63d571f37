import { MINUTE } from '@/domain/core/time';
import { isAutomatic } from '@/domain/messages/sending';
import type { OutboundMessage } from '@/domain/messages/types';

import { Changes, retryOnConflict } from '../../core/changes';
import { exists, read, type Found, type Ref } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { changeAddress } from '../../intake/addresses';
import { automaticSendsToday, nextDayFor, runLastChecks } from './lastChecks';
import type { Obstacle } from './obstacle';
import { applyOutcome, outcomeOf } from './status';
import { commitWithinLimit } from './usage';

/** Longer than a function may run, so a claim this old belongs to a sender that died. */
const CLAIM_LIFE = 10 * MINUTE;

function isDue(tenant: Tenant, message: OutboundMessage): boolean {
  if (message.status !== 'queued') return false;
  const isHeldBack = message.claimedAt !== null || message.reason !== null;
  return !isHeldBack || (message.nextTryAt ?? 0) <= tenant.now();
}

async function tryToClaim(tenant: Tenant, seen: Found<OutboundMessage>): Promise<Obstacle | null> {
  const message = seen.data();
  // Only the gateway's idempotency key makes it safe to hand a message over a second time.
  if (message.claimedAt !== null && message.channel !== 'sms') {
    return { reason: 'Sending was interrupted, so this may or may not have arrived' };
  }
  const { address, obstacle } = await runLastChecks(tenant, message);
  if (obstacle) return obstacle;

  const changes = new Changes();
  const now = tenant.now();
  changes.updateSeen(seen, {
    claimedAt: now,
    nextTryAt: now + CLAIM_LIFE,
    tries: message.tries + 1,
  });
  if (isAutomatic(message.origin) && message.tries === 0) {
    const { day, count } = automaticSendsToday(tenant, address);
    changeAddress(changes, address, { automaticSends: { day, count: count + 1 } });
  }
  if (await commitWithinLimit(tenant, message, changes)) return null;
  return { reason: 'Daily sending limit reached', until: nextDayFor(tenant, message) };
}

/** Makes this sender the message's only one. Null if it is not due, must wait or cannot go. */
export function claim(tenant: Tenant, ref: Ref<OutboundMessage>): Promise<OutboundMessage | null> {
  return retryOnConflict(async () => {
    const seen = await read(ref);
    if (!exists(seen) || !isDue(tenant, seen.data())) return null;
    const obstacle = await tryToClaim(tenant, seen);
    const { channel, tries } = seen.data();
    if (!obstacle) return { ...seen.data(), tries: tries + 1 };

    const changes = new Changes();
    const mayHaveGone = channel === 'sms' && tries > 0;
    applyOutcome(tenant, changes, seen, outcomeOf(obstacle, { mayHaveGone }));
    await changes.commit(tenant);
    return null;
  });
}
