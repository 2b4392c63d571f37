import type { InputOf } from '@/domain/callables';

import { atomically } from '../core/changes';
import type { Caller } from '../core/server';
import { readActiveMember } from '../workspaces/members';
import { logActivity } from './activities';
import { readContact } from './records';

export function setMemberInCharge(
  caller: Caller,
  { contactId, memberId }: InputOf<'setMemberInCharge'>,
) {
  return atomically(caller, async (changes) => {
    const seen = await readContact(caller, contactId);
    if (seen.data().ownerMemberId === memberId) return;
    const member = memberId ? (await readActiveMember(caller, memberId)).data() : null;
    changes.updateSeen(seen, { ownerMemberId: memberId });
    logActivity(caller, changes, {
      contactId,
      kind: 'contact',
      title: `${member?.displayName ?? 'Nobody'} is now in charge`,
      detail: `By ${caller.member.displayName}`,
    });
  });
}
