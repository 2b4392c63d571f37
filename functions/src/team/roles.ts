import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import type { Member } from '@/domain/workspaces/types';

import { atomically, type Changes } from '../core/changes';
import type { Caller, Tenant } from '../core/server';
import { ownersQuery, readActiveMember } from '../workspaces/members';
import { withdrawInvitesFrom } from './invites';

/**
 * Whether an owner remains without `member`. If so, `changes` commit only while that other owner
 * is unchanged, so of two owners who step down at once the second starts over and finds none.
 */
export async function holdAnotherOwner(tenant: Tenant, changes: Changes, member: Member) {
  if (member.role !== 'owner') return true;
  const { docs: owners } = await ownersQuery(tenant).limit(2).get();
  const other = owners.find((owner) => owner.id !== member.id);
  if (other) changes.requireUnchanged(other);
  return other !== undefined;
}

export function setMemberRole(caller: Caller, { memberId, role }: InputOf<'setMemberRole'>) {
  return atomically(caller, async (changes) => {
    const seen = await readActiveMember(caller, memberId);
    if (seen.data().role === role) return;
    if (!(await holdAnotherOwner(caller, changes, seen.data()))) {
      const message = 'A workspace always needs an owner. Make someone else one first';
      throw new Refusal('failed-precondition', message, { field: 'role' });
    }
    changes.updateSeen(seen, { role });
    await withdrawInvitesFrom(caller, changes, memberId);
  });
}
