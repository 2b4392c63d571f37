import type { Query } from 'firebase-admin/firestore';

import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { expiryOf } from '@/domain/team/invites';
import type { Invite, ReceivedInvite } from '@/domain/team/types';

import { atomically } from '../core/changes';
import { doc, exists, read, readData, readList } from '../core/documents';
import type { Server, SignedInCaller, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { accountDoc, newMember } from '../workspaces/members';
import { handOver } from './handover';
import { inviteDoc } from './invites';
import { stageLeaving } from './leaving';

const MAX_INVITES_SHOWN = 20;
const NOT_OPEN = 'This invitation is no longer open';

/** One that was sent just as its sender stopped being an owner can have escaped withdrawal. */
async function isOpen(tenant: Tenant, invite: Invite) {
  const inviter = await readData(doc(tenant, 'members', invite.inviterId));
  return inviter?.role === 'owner' && tenant.now() < expiryOf(invite);
}

async function asReceived(server: Server, invite: Invite) {
  const { workspaceId, role, inviterName } = invite;
  const tenant = await findTenant(server, workspaceId);
  if (!tenant || !(await isOpen(tenant, invite))) return null;
  return { workspaceId, role, inviterName, workspaceName: tenant.workspace.name };
}

export async function listMyInvites(caller: SignedInCaller): Promise<ReceivedInvite[]> {
  const everyInvite = caller.db.collectionGroup('invites') as Query as Query<Invite, Invite>;
  const invites = await readList(
    everyInvite.where('email', '==', caller.user.email).limit(MAX_INVITES_SHOWN),
  );
  const received = await Promise.all(invites.map((invite) => asReceived(caller, invite)));
  return received.filter((invite) => invite !== null);
}

/** A person works in one workspace at a time, so joining this one leaves any other. */
export async function acceptInvite(
  caller: SignedInCaller,
  { workspaceId }: InputOf<'acceptInvite'>,
) {
  const { uid, email } = caller.user;
  const tenant = await findTenant(caller, workspaceId);
  if (!tenant) throw new Refusal('not-found', NOT_OPEN);

  const handover = await atomically(caller, async (changes) => {
    const [account, invite, member] = await Promise.all([
      read(accountDoc(caller, uid)),
      read(inviteDoc(tenant, email)),
      read(doc(tenant, 'members', uid)),
    ]);
    if (account.data()?.workspaceId === workspaceId) return null;
    if (!exists(invite) || !(await isOpen(tenant, invite.data()))) {
      throw new Refusal('not-found', NOT_OPEN);
    }
    changes.deleteSeen(invite);
    changes.setSeen(member, newMember(caller, invite.data().role));
    changes.setSeen(account, { workspaceId });
    return stageLeaving(caller, changes, account);
  });
  if (handover) await handOver(caller, handover);
}

export async function declineInvite(
  caller: SignedInCaller,
  { workspaceId }: InputOf<'declineInvite'>,
) {
  const tenant = await findTenant(caller, workspaceId);
  if (tenant) await inviteDoc(tenant, caller.user.email).delete();
}
