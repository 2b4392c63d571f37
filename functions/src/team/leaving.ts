import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import type { Account } from '@/domain/workspaces/types';

import { atomically, type Changes } from '../core/changes';
import { doc, type Seen } from '../core/documents';
import type { Caller, Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { accountDoc, readActiveMember } from '../workspaces/members';
import { handOver, stageHandover, type Handover } from './handover';
import { withdrawInvitesFrom } from './invites';
import { holdAnotherOwner } from './roles';

/** Ends a membership. Once that is committed, give the result to `handOver`. */
async function stageDeparture(
  tenant: Tenant,
  changes: Changes,
  people: Pick<Handover, 'memberId' | 'heirId'>,
): Promise<Handover> {
  const member = await readActiveMember(tenant, people.memberId);
  if (!(await holdAnotherOwner(tenant, changes, member.data()))) {
    const problem = `${tenant.workspace.name} would be left without an owner`;
    const advice = 'Make someone else an owner, or delete that workspace first';
    throw new Refusal('failed-precondition', `${problem}. ${advice}`);
  }
  changes.updateSeen(member, { status: 'removed', role: 'member', onDuty: false });
  changes.delete(doc(tenant, 'forwardingPhones', member.id));
  await withdrawInvitesFrom(tenant, changes, member.id);
  return stageHandover(tenant, changes, people);
}

/** The same for the workspace that an account is in. Null if it is in none. */
export async function stageLeaving(server: Server, changes: Changes, account: Seen<Account>) {
  const workspaceId = account.data()?.workspaceId;
  const tenant = workspaceId ? await findTenant(server, workspaceId) : null;
  return tenant && stageDeparture(tenant, changes, { memberId: account.id, heirId: null });
}

export async function removeMember(caller: Caller, { memberId }: InputOf<'removeMember'>) {
  const handover = await atomically(caller, (changes) => {
    // Their app follows this document, and wipes its saved copy when it changes.
    changes.set(accountDoc(caller, memberId), { workspaceId: null });
    return stageDeparture(caller, changes, { memberId, heirId: caller.member.id });
  });
  await handOver(caller, handover);
}
