import { eraseRecordings } from '../calls/recordings';
import { deleteAll, updateAll } from '../core/bulkWrites';
import { collection, pagesOf } from '../core/documents';
import { logFailure } from '../core/log';
import type { Tenant } from '../core/server';
import { businessNumbers, workspaceDoc, workspaceSlugs } from '../core/tenants';
import { idFrom } from '../core/tokens';
import { releaseFacebookPage } from '../social/connections';
import { accounts } from './members';

// The steps of deleting a workspace. Each can be cut off at any point and run again.

/** Sends every member's app back to Create workspace, and ends their access. */
export async function freeMembers(tenant: Tenant) {
  const theirAccounts = accounts(tenant).where('workspaceId', '==', tenant.workspace.id);
  await updateAll(tenant, theirAccounts, { workspaceId: null });
  for await (const page of pagesOf(collection(tenant, 'members'))) await deleteAll(tenant, page);
}

/** A number's signpost goes only once the gateway has it back, so that the next try finds it. */
async function giveNumbersBack(tenant: Tenant) {
  const { id: workspaceId } = tenant.workspace;
  const held = await businessNumbers(tenant).where('workspaceId', '==', workspaceId).get();
  for (const { id: number, ref } of held.docs) {
    await tenant.providers.telephony?.releaseNumber(idFrom('release', workspaceId, number), number);
    await ref.delete();
  }
}

/** Gives up what outside services hold for the workspace. False if one of them failed. */
export async function leaveProviders(tenant: Tenant): Promise<boolean> {
  const outcomes = await Promise.allSettled([
    giveNumbersBack(tenant),
    eraseRecordings(tenant),
    releaseFacebookPage(tenant),
  ]);
  const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
  const { id, centralNumber } = tenant.workspace;
  const who = `Deleted workspace ${id} (${centralNumber ?? 'no number'})`;
  for (const { reason } of failures) logFailure(`${who} could not leave a provider`, reason);
  return failures.length === 0;
}

/** Removes what leads to the workspace. Its slug stays, so that no one inherits its links. */
export async function removeSignposts(tenant: Tenant) {
  const spared = [workspaceSlugs(tenant).id, accounts(tenant).id];
  for (const topLevel of await tenant.db.listCollections()) {
    if (spared.includes(topLevel.id)) continue;
    const signposts = topLevel.where('workspaceId', '==', tenant.workspace.id);
    for await (const page of pagesOf(signposts.select())) await deleteAll(tenant, page);
  }
}

/** Erases everything under the workspace. False if `deadline` came first. */
export async function eraseContents(tenant: Tenant, deadline: number): Promise<boolean> {
  for (const contents of await workspaceDoc(tenant).listCollections()) {
    for await (const page of pagesOf(contents.select())) {
      await deleteAll(tenant, page);
      if (performance.now() > deadline) return false;
    }
  }
  // Only the few documents that sit deeper are left.
  await tenant.db.recursiveDelete(workspaceDoc(tenant));
  return true;
}
