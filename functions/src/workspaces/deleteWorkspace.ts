import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { fold } from '@/domain/core/text';
import { DAY, MINUTE, SECOND, type Instant } from '@/domain/core/time';
import type { Workspace } from '@/domain/workspaces/types';

import { atomically } from '../core/changes';
import { collectionAt, type Found } from '../core/documents';
import { logFailure } from '../core/log';
import type { Caller, Server } from '../core/server';
import { workspaceDoc } from '../core/tenants';
import { eraseContents, freeMembers, leaveProviders, removeSignposts } from './erasure';
import { accountDoc } from './members';

/** Stands in for a deleted workspace until nothing of it is left. */
interface Deletion {
  id: string;
  workspace: Workspace;
  hasLeftProviders: boolean;
  createdAt: Instant;
}

const DELETIONS_PER_RUN = 20;
// Other workspaces' messages are delivered after this job, so it must not keep them waiting.
const TIME_BUDGET = 15 * SECOND;
// A function that began before the deletion can still write to the workspace for this long.
const SETTLING_TIME = 10 * MINUTE;
const WAIT_FOR_PROVIDERS = DAY;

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
    changes.set(deletions(caller).doc(workspace.id), {
      id: workspace.id,
      workspace,
      hasLeftProviders: false,
      createdAt: caller.now(),
    });
    changes.delete(workspaceDoc(caller));
    changes.set(accountDoc(caller, member.id), { workspaceId: null });
  });
  await freeMembers(caller);
}

async function carryOn(server: Server, deletion: Found<Deletion>, deadline: number) {
  const { workspace, hasLeftProviders, createdAt } = deletion.data();
  const tenant = { ...server, workspace };
  const age = server.now() - createdAt;
  await freeMembers(tenant);

  // The documents say what the providers hold, so they stay until that is given up.
  if (!hasLeftProviders) {
    if (!(await leaveProviders(tenant)) && age < WAIT_FOR_PROVIDERS) return;
    await deletion.ref.update({ hasLeftProviders: true });
  }
  await removeSignposts(tenant);
  const isEmpty = await eraseContents(tenant, deadline);
  if (isEmpty && age >= SETTLING_TIME) await deletion.ref.delete();
}

export async function eraseDeletedWorkspaces(server: Server, timeBudget = TIME_BUDGET) {
  const deadline = performance.now() + timeBudget;
  const { docs } = await deletions(server).orderBy('createdAt').limit(DELETIONS_PER_RUN).get();
  for (const deletion of docs) {
    await carryOn(server, deletion, deadline).catch((error: unknown) =>
      logFailure(`Could not erase workspace ${deletion.id}`, error),
    );
    if (performance.now() > deadline) return;
  }
}
