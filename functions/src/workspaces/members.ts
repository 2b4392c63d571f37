import { Refusal } from '@/domain/core/refusal';
import { tidyLine, truncate } from '@/domain/core/text';
import {
  MAX_DISPLAY_NAME_LENGTH,
  type Account,
  type Member,
  type Role,
} from '@/domain/workspaces/types';

import { collection, collectionAt, doc, exists, read, readData, readList } from '../core/documents';
import type { Server, SignedInCaller, Tenant } from '../core/server';

export function accounts(server: Server) {
  return collectionAt<Account>(server, 'users');
}

export function accountDoc(server: Server, uid: string) {
  return accounts(server).doc(uid);
}

export function newMember({ user, now }: SignedInCaller, role: Role): Member {
  return {
    id: user.uid,
    userId: user.uid,
    displayName: truncate(tidyLine(user.name) || user.email, MAX_DISPLAY_NAME_LENGTH),
    email: user.email,
    role,
    onDuty: false,
    replyAlerts: true,
    status: 'active',
    createdAt: now(),
  };
}

export async function readActiveMember(tenant: Tenant, memberId: string) {
  const seen = await read(doc(tenant, 'members', memberId));
  if (!exists(seen) || seen.data().status !== 'active') {
    throw new Refusal('not-found', 'This person is not on the team');
  }
  return seen;
}

export function ownersQuery(tenant: Tenant) {
  return collection(tenant, 'members').where('role', '==', 'owner').where('status', '==', 'active');
}

export function readOwners(tenant: Tenant): Promise<Member[]> {
  return readList(ownersQuery(tenant));
}

/** The first of these people who is still on the team, or else an Owner. */
export async function firstActiveOrOwner(tenant: Tenant, memberIds: (string | null)[]) {
  for (const memberId of memberIds) {
    const member = memberId ? await readData(doc(tenant, 'members', memberId)) : null;
    if (member?.status === 'active') return member;
  }
  const [owner] = await readList(ownersQuery(tenant).limit(1));
  if (!owner) throw new Error(`Workspace ${tenant.workspace.id} has no owner`);
  return owner;
}
