import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { fold } from '@/domain/core/text';
import { MINUTE, SECOND, type Instant } from '@/domain/core/time';
import type { Workspace } from '@/domain/workspaces/types';

import { atomically } from '../core/changes';
import { collectionAt } from '../core/documents';
import { logFailure } from '../core/log';
import type { Caller, Server, Tenant } from '../core/server';
import { workspaceDoc } from '../core/tenants';
import { eraseContents, freeMembers, releaseNumbers, removeSignposts } from './erasure';
import { accountDoc } from './members';

/** Stands in for a deleted workspace until nothing of it is left. */
interface Deletion {
  id: string;
  workspace: Workspace;
  createdAt: Instant;
}

const DELETIONS_PER_RUN = 20;
// Other workspaces' messages are delivered after this job, so it must not keep them waiting.
const TIME_BUDGET = 15 * SECOND;
// A function that began before the deletion can still write to the workspace for this long.
const SETTLING_TIME = 10 * MINUTE;

function deletions(server: Server) {
  return collectionAt<Deletion>(server, 'workspaceDeletions');
}

/** Phone keyboards choose capitals, quotes and dashes by themselves. */
function isSameName(typed: string, name: string): boolean {
  const plain = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');
  return plain(typed) === plain(name);
}

/** Closes the workspace at once. The minute job erases it, and redoes any step that is cut off. */
export async function deleteWorkspace(caller: Caller, { name }: InputOf<'deleteWorkspace'>) {
  const { workspace, member } = caller;
  if (!isSameName(name, workspace.name)) {
    throw new Refusal('invalid-argument', `Type ${workspace.name} to confirm`, { field: 'name' });
  }
  await atomically(caller, (changes) => {
    const deletion = { id: workspace.id, workspace, createdAt: caller.now() };
    changes.set(deletions(caller).doc(deletion.id), deletion);
    changes.delete(workspaceDoc(caller));
    changes.set(accountDoc(caller, member.id), { workspaceId: null });
  });
  await freeMembers(caller);
  await releaseNumbers(caller);
}

/** Whether nothing is left. */
async function erase(tenant: Tenant, deadline: number): Promise<boolean> {
  await freeMembers(tenant);
  await removeSignposts(tenant);
  const isEmpty = await eraseContents(tenant, deadline);
  const isReleased = await releaseNumbers(tenant);
  return isEmpty && isReleased;
}

export async function eraseDeletedWorkspaces(server: Server, timeBudget = TIME_BUDGET) {
  const deadline = performance.now() + timeBudget;
  const { docs } = await deletions(server).orderBy('createdAt').limit(DELETIONS_PER_RUN).get();
  for (const deletion of docs) {
    const { workspace, createdAt } = deletion.data();
    const isSettled = server.now() >= createdAt + SETTLING_TIME;
    try {
      const isGone = await erase({ ...server, workspace }, deadline);
      if (isGone && isSettled) await deletion.ref.delete();
    } catch (error) {
      logFailure(`Could not erase workspace ${workspace.id}`, error);
    }
    if (performance.now() > deadline) return;
  }
}
