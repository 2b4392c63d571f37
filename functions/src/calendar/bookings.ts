import { hasStarted } from '@/domain/calendar/slots';
import type { SalesCall } from '@/domain/calendar/types';
import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { formatDateTime } from '@/domain/core/time';
import { refuseUnlessSame } from '@/domain/sales/repeats';
import type { Member } from '@/domain/workspaces/types';

import { logActivity } from '../contacts/activities';
import { readContact } from '../contacts/records';
import { atomically } from '../core/changes';
import { collection, doc, exists, read, readExisting } from '../core/documents';
import type { Caller, Tenant } from '../core/server';
import { signalSequences } from '../sequences/signals';
import { readActiveMember } from '../workspaces/members';
import { reserveSlot } from './reserveSlot';

const ALREADY_BOOKED = 'This call was already booked. Change it from the calendar';

function timelineEntry({ workspace }: Tenant, title: string, call: SalesCall, member: Member) {
  const start = formatDateTime(call.startAt, workspace.timezone);
  return {
    contactId: call.contactId,
    kind: 'booking',
    title,
    detail: `${start} · ${call.durationMin} min with ${member.displayName}`,
    targetId: call.id,
  } as const;
}

async function readUpcomingCall(tenant: Tenant, salesCallId: string) {
  const seen = await readExisting(doc(tenant, 'salesCalls', salesCallId), 'sales call');
  if (hasStarted(seen.data(), tenant.now())) {
    throw new Refusal('failed-precondition', 'This call has started. Record its outcome instead');
  }
  return seen;
}

export function bookSalesCall(caller: Caller, input: InputOf<'bookSalesCall'>) {
  const { salesCallId: id, ...booking } = input;
  return atomically(caller, async (changes) => {
    const [seen, contact, member] = await Promise.all([
      read(doc(caller, 'salesCalls', id)),
      readContact(caller, booking.contactId),
      readActiveMember(caller, booking.memberId),
    ]);
    if (exists(seen)) return refuseUnlessSame(seen.data(), booking, ALREADY_BOOKED);

    const contactName = contact.data().name;
    const call: SalesCall = { ...booking, id, contactName, outcome: 'scheduled' };
    await reserveSlot(caller, changes, call);
    changes.create(seen.ref, call);
    changes.requireUnchanged(contact);
    logActivity(caller, changes, timelineEntry(caller, 'Sales call booked', call, member.data()));
    await signalSequences(caller, changes, contact.data(), [{ kind: 'bookedCall' }]);
  });
}

export function moveSalesCall(caller: Caller, { salesCallId, ...edits }: InputOf<'moveSalesCall'>) {
  return atomically(caller, async (changes) => {
    const [seen, member] = await Promise.all([
      readUpcomingCall(caller, salesCallId),
      readActiveMember(caller, edits.memberId),
    ]);
    changes.updateSeen(seen, edits);

    const before = seen.data();
    const call = { ...before, ...edits };
    const hasMoved =
      call.startAt !== before.startAt ||
      call.durationMin !== before.durationMin ||
      call.memberId !== before.memberId;
    if (!hasMoved) return;
    await reserveSlot(caller, changes, call);
    logActivity(caller, changes, timelineEntry(caller, 'Sales call moved', call, member.data()));
  });
}

export function removeSalesCall(caller: Caller, { salesCallId }: InputOf<'removeSalesCall'>) {
  return atomically(caller, async (changes) => {
    const seen = await readUpcomingCall(caller, salesCallId);
    const { contactId, startAt } = seen.data();
    changes.deleteSeen(seen);

    // The timeline keeps the call's story, but has nothing left to open.
    const entries = await collection(caller, 'activities')
      .where('targetId', '==', salesCallId)
      .get();
    for (const { ref } of entries.docs) changes.update(ref, { targetId: null });
    logActivity(caller, changes, {
      contactId,
      kind: 'booking',
      title: 'Sales call removed',
      detail: `It was booked for ${formatDateTime(startAt, caller.workspace.timezone)}`,
    });
  });
}
