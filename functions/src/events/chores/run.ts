import { DAY, SECOND } from '@/domain/core/time';
import type { LiveEvent } from '@/domain/events/types';

import { atomically, expiryAt, type Changes } from '../../core/changes';
import { doc, exists, read, readData, type Ref } from '../../core/documents';
import { drainDue } from '../../core/dueWork';
import { logFailure } from '../../core/log';
import type { Server, Tenant } from '../../core/server';
import { seatNextInLine } from '../waitlist';
import { endEvent, markNextNoShows } from './ending';
import { mailNextGuests } from './mailing';
import { choreDoc, type Chore, type Task } from './schedule';

const TIME_PER_CHORE = 30 * SECOND;
// A finished chore is kept for a while, so that a repeated request finds it and adds nothing.
const KEPT_FOR = 7 * DAY;

/** Returns the place in line to go on from, or null once the chore is done. */
async function takeStep(tenant: Tenant, changes: Changes, event: LiveEvent, chore: Chore) {
  const { task } = chore;
  switch (task.kind) {
    case 'fillSeats':
      return seatNextInLine(tenant, event);
    case 'markNoShows':
      return markNextNoShows(tenant, event, chore.afterPlace);
    case 'end':
      await endEvent(tenant, changes, event);
      return null;
    default:
      return mailNextGuests(tenant, changes, event, { ...chore, task });
  }
}

/** A step commits together with the chore's progress, so overlapping runs do nothing twice. */
function advance(tenant: Tenant, ref: Ref<Chore>): Promise<{ hasMore: boolean }> {
  return atomically(tenant, async (changes) => {
    const seen = await read(ref);
    if (!exists(seen)) return { hasMore: false };
    const chore = seen.data();
    if (chore.status !== 'due' || chore.dueAt > tenant.now()) return { hasMore: false };

    const event = await readData(doc(tenant, 'liveEvents', chore.eventId));
    const afterPlace = event && (await takeStep(tenant, changes, event, chore));
    const done = { status: 'done', expireAt: expiryAt(tenant.now() + KEPT_FOR) } as const;
    changes.updateSeen(seen, afterPlace === null ? done : { afterPlace });
    return { hasMore: afterPlace !== null };
  });
}

/** Takes a new chore's first step without waiting for the minute job, which does any rest. */
export async function startChore(tenant: Tenant, eventId: string, task: Task) {
  await advance(tenant, choreDoc(tenant, eventId, task)).catch((error: unknown) =>
    logFailure(`Could not start the chore ${task.kind}`, error),
  );
}

export function runEventChores(server: Server) {
  return drainDue<Chore>(server, {
    collection: 'eventChores',
    status: 'due',
    dueField: 'dueAt',
    async handle(tenant, { ref }) {
      const deadline = performance.now() + TIME_PER_CHORE;
      let hasMore = true;
      while (hasMore && performance.now() < deadline) ({ hasMore } = await advance(tenant, ref));
    },
  });
}
