import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { dayOf } from '@/domain/core/time';
import { INVITE_DAYS } from '@/domain/team/invites';
import type { Invite } from '@/domain/team/types';

import { atomically, type Changes } from '../core/changes';
import { collection, doc, read, readList } from '../core/documents';
import type { Caller, Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { queueTeamMessage, teamMessages } from '../messages/outbound/queue';

export function inviteDoc(tenant: Tenant, email: string) {
  return doc(tenant, 'invites', idFrom(email));
}

/** At most once a day for an address, so that inviting again and again floods nobody. */
async function emailInvite(tenant: Tenant, changes: Changes, { email, inviterName }: Invite) {
  const { name, timezone } = tenant.workspace;
  const id = idFrom('invite', email, dayOf(tenant.now(), timezone));
  if (!tenant.providers.mailer || (await read(teamMessages(tenant).doc(id))).exists) return false;
  queueTeamMessage(tenant, changes, {
    id,
    channel: 'email',
    address: email,
    subject: `${inviterName} invited you to ${name} on Tendril`,
    body: [
      `${inviterName} invited you to join ${name} on Tendril, where the team answers its customers and shares its tasks.`,
      `Open the Tendril app and sign in with Google as ${email}. The invitation is waiting on the first screen, or in Settings if you already use Tendril.`,
      `It expires in ${INVITE_DAYS} days. If you weren't expecting it, you can ignore it.`,
    ].join('\n\n'),
  });
  return true;
}

export function inviteMember(caller: Caller, { email, role }: InputOf<'inviteMember'>) {
  return atomically(caller, async (changes) => {
    const known = await readList(collection(caller, 'members').where('email', '==', email));
    const teammate = known.find((member) => member.status === 'active');
    if (teammate) {
      const message = `${teammate.displayName} is already on the team`;
      throw new Refusal('already-exists', message, { field: 'email' });
    }
    const ref = inviteDoc(caller, email);
    const invite: Invite = {
      id: ref.id,
      workspaceId: caller.workspace.id,
      email,
      role,
      inviterId: caller.member.id,
      inviterName: caller.member.displayName,
      createdAt: caller.now(),
    };
    changes.set(ref, invite);
    return { wasEmailed: await emailInvite(caller, changes, invite) };
  });
}

/** Without this, an owner could invite a second address of their own and return after a removal. */
export async function withdrawInvitesFrom(tenant: Tenant, changes: Changes, memberId: string) {
  const { docs } = await collection(tenant, 'invites').where('inviterId', '==', memberId).get();
  for (const { ref } of docs) changes.delete(ref);
}

export async function cancelInvite(caller: Caller, { inviteId }: InputOf<'cancelInvite'>) {
  await doc(caller, 'invites', inviteId).delete();
}
