import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { whyOutOfReach } from '@/domain/workspaces/reach';

import { atomically } from '../core/changes';
import { collection, doc, exists, read, readList } from '../core/documents';
import type { Caller } from '../core/server';
import { businessNumbers } from '../core/tenants';
import { readActiveMember } from '../workspaces/members';

async function whyNotForward(caller: Caller, memberId: string, phone: string) {
  const [businessNumber, holders] = await Promise.all([
    read(businessNumbers(caller).doc(phone)),
    readList(collection(caller, 'forwardingPhones').where('phone', '==', phone)),
  ]);
  // A call forwarded to a business number would be forwarded again, without end.
  if (businessNumber.exists) return 'Enter a personal phone, not a business number';
  if (holders.some(({ id }) => id !== memberId)) return 'Another member already has this phone';
  return whyOutOfReach(phone, caller.workspace.limits);
}

export function setForwardingPhone(
  caller: Caller,
  { memberId, phone }: InputOf<'setForwardingPhone'>,
) {
  return atomically(caller, async (changes) => {
    const member = await readActiveMember(caller, memberId);
    const ref = doc(caller, 'forwardingPhones', memberId);
    if (phone === null) {
      changes.delete(ref);
      changes.updateSeen(member, { onDuty: false });
      return;
    }
    const problem = await whyNotForward(caller, memberId, phone);
    if (problem) throw new Refusal('failed-precondition', problem, { field: 'phone' });
    changes.requireUnchanged(member);
    changes.set(ref, { id: memberId, phone });
  });
}

export function setOnDuty(caller: Caller, { memberId, onDuty }: InputOf<'setOnDuty'>) {
  return atomically(caller, async (changes) => {
    changes.updateSeen(await readActiveMember(caller, memberId), { onDuty });
    if (!onDuty) return;
    const phone = await read(doc(caller, 'forwardingPhones', memberId));
    if (!exists(phone)) throw new Refusal('failed-precondition', 'Add a forwarding phone first');
    changes.requireUnchanged(phone);
  });
}
