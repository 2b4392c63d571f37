import { EMAIL_BOUNCED } from '@/domain/messages/reachability';
import { isForward } from '@/domain/messages/sending';

import { atomically } from '../../core/changes';
import type { Server } from '../../core/server';
import { markBounced, readAddress } from '../../intake/addresses';
import { applyOutcome } from '../outbound/status';
import { findSentEmail } from './addressing';
import type { ReadEmail } from './readEmail';

/** Fails the email that came back, and marks its address if no email will ever arrive there. */
export function recordBounce(server: Server, bounce: NonNullable<ReadEmail['bounce']>) {
  return atomically(server, async (changes) => {
    const sent = bounce.hasFailed ? await findSentEmail(server, bounce.returnedIds) : null;
    if (!sent || !isForward(sent.seen.data().status, 'failed')) return;

    const { tenant, seen } = sent;
    const reason = bounce.isAddressDead ? EMAIL_BOUNCED : 'Their mail server sent it back';
    applyOutcome(tenant, changes, seen, { status: 'failed', reason });
    if (!bounce.isAddressDead) return;

    const address = await readAddress(tenant, 'email', seen.data().address);
    await markBounced(tenant, changes, address, true);
  });
}
