import type { Instant } from '@/domain/core/time';
import type { Notice } from '@/domain/events/notices';
import { emptySeats, holdsSeat, recount } from '@/domain/events/seats';
import type { GuestStatus, LiveEvent, Registration } from '@/domain/events/types';

import { Changes, retryOnConflict } from '../core/changes';
import { withCounter } from '../core/counter';
import { doc, readExisting, type Found } from '../core/documents';
import type { Tenant } from '../core/server';
import { scheduleChore } from './chores/schedule';
import { tellGuest } from './guestMessages';
import { logGuestActivity, signalStatus, type TimelineEntry } from './statusEffects';

export interface Move {
  /** A guest with any other status stays as they are, which makes a repeated move harmless. */
  from: readonly GuestStatus[];
  to: GuestStatus;
  /** Asked of the event and the registration as they are at the moment of the commit. */
  onlyIf?: (event: LiveEvent, before: Registration) => boolean;
  patch?: Partial<Registration>;
  entry: TimelineEntry;
  notice?: (event: LiveEvent, before: Registration) => Notice;
  /** When a freed seat may go to the first who is waiting, if not at once. */
  refillAt?: Instant;
}

async function commitMove(tenant: Tenant, seen: Found<Registration>, move: Move): Promise<boolean> {
  const before = seen.data();
  const contact = (await readExisting(doc(tenant, 'contacts', before.contactId), 'contact')).data();
  const version = before.version + (move.notice ? 1 : 0);
  const guest = { contact, registration: { ...before, ...move.patch, status: move.to, version } };
  const prepared = new Changes();
  const undoesCheckIn = before.status === 'attended' && move.to === 'going';
  if (!undoesCheckIn) await signalStatus(tenant, prepared, guest);

  return withCounter(tenant, doc(tenant, 'liveEvents', before.eventId), (event) => {
    if (!event || move.onlyIf?.(event, before) === false) return { result: false };
    const changes = new Changes();
    changes.include(prepared);
    changes.updateSeen(seen, { ...move.patch, status: move.to, version });
    const notice = move.notice?.(event, before);
    if (notice) tellGuest(tenant, changes, { event, guest, notice, cause: 'status' });
    logGuestActivity(tenant, changes, { event, contactId: contact.id }, move.entry);
    const after = { ...event, counts: recount(event.counts, before.status, move.to) };
    if (!holdsSeat(move.to) && after.counts.waiting > 0 && emptySeats(after) > 0) {
      scheduleChore(tenant, changes, event.id, { kind: 'fillSeats' }, move.refillAt);
    }
    return { result: true, counts: after, changes };
  });
}

/** Changes a guest's status in one commit with the event's counts and all that follows from it. */
export function moveGuest(tenant: Tenant, registrationId: string, move: Move) {
  return retryOnConflict(async () => {
    const seen = await readExisting(doc(tenant, 'registrations', registrationId), 'registration');
    const before = seen.data();
    const hasMoved = move.from.includes(before.status) && (await commitMove(tenant, seen, move));
    return { before, hasMoved };
  });
}
