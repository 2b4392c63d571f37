import { randomUUID } from 'node:crypto';

import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { mayCreateWorkspace, workspaceSlugFor } from '@/domain/workspaces/creation';
import { DEFAULT_BRAND, type Workspace } from '@/domain/workspaces/types';

import { atomically } from '../core/changes';
import { doc, read } from '../core/documents';
import type { Server, SignedInCaller } from '../core/server';
import { workspaces, workspaceSlugs } from '../core/tenants';
import { newToken } from '../core/tokens';
import { accountDoc, newMember } from './members';

async function freeSlugFor(server: Server, name: string): Promise<string> {
  const slug = workspaceSlugFor(name);
  const isTaken = (await read(workspaceSlugs(server).doc(slug))).exists;
  return isTaken ? `${slug}-${newToken().slice(0, 4)}` : slug;
}

export function createWorkspace(caller: SignedInCaller, input: InputOf<'createWorkspace'>) {
  const { user, settings } = caller;
  if (!mayCreateWorkspace(user.email, settings.workspaceCreators)) {
    const advice = 'Ask the owner of your business for an invitation';
    throw new Refusal('permission-denied', `${user.email} can't create a workspace. ${advice}`);
  }
  return atomically(caller, async (changes) => {
    const account = await read(accountDoc(caller, user.uid));
    const currentId = account.data()?.workspaceId;
    if (currentId) return { workspaceId: currentId };

    const { dailyEmails, dailyTexts } = settings;
    const workspace: Workspace = {
      ...input,
      id: randomUUID(),
      slug: await freeSlugFor(caller, input.name),
      postalAddress: '',
      centralNumber: null,
      senderName: '',
      mailboxToken: newToken(),
      reviewUrl: null,
      privacyUrl: null,
      brand: DEFAULT_BRAND,
      limits: { dailyEmails, dailyTexts, countries: [input.country] },
      createdAt: caller.now(),
    };
    const signpost = { workspaceId: workspace.id };
    changes.create(workspaces(caller).doc(workspace.id), workspace);
    changes.create(workspaceSlugs(caller).doc(workspace.slug), signpost);
    changes.create(doc({ ...caller, workspace }, 'members', user.uid), newMember(caller, 'owner'));
    changes.setSeen(account, signpost);
    return signpost;
  });
}
