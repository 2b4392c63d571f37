import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { atomically } from '../core/changes';
import { collection, pagesOf } from '../core/documents';
import { logFailure } from '../core/log';
import type { Tenant } from '../core/server';
import { businessNumbers, workspaceDoc, workspaceSlugs } from '../core/tenants';
import { idFrom } from '../core/tokens';
import { ProviderError } from '../providers/providerError';
import { accounts } from './members';
import { updateAll } from './updateAll';

// The steps of deleting a workspace. Each can be cut off at any point and run again.

function deleteAll(tenant: Tenant, page: QueryDocumentSnapshot[]) {
  return atomically(tenant, (changes) => page.forEach(({ ref }) => changes.delete(ref)));
}

/** Sends every member's app back to Create workspace, and ends their access. */
export async function freeMembers(tenant: Tenant) {
  const theirAccounts = accounts(tenant).where('workspaceId', '==', tenant.workspace.id);
  await updateAll(tenant, theirAccounts, { workspaceId: null });
  for await (const page of pagesOf(collection(tenant, 'members'))) await deleteAll(tenant, page);
}

/** False if the gateway is down. The number's signpost then stays, so the next try finds it. */
export async function releaseNumbers(tenant: Tenant): Promise<boolean> {
  const { id: workspaceId } = tenant.workspace;
  const held = await businessNumbers(tenant).where('workspaceId', '==', workspaceId).get();
  for (const { id: number, ref } of held.docs) {
    try {
      const key = idFrom('release', workspaceId, number);
      await tenant.providers.telephony?.releaseNumber(key, number);
    } catch (error) {
      logFailure(`Could not release ${number} at the gateway`, error);
      if (error instanceof ProviderError && error.fault !== 'permanent') return false;
    }
    await ref.delete();
  }
  return true;
}

/** Removes whatever else leads to the workspace. Its slug stays, so that no one inherits its links. */
export async function removeSignposts(tenant: Tenant) {
  const spared = [workspaceSlugs(tenant).id, businessNumbers(tenant).id, accounts(tenant).id];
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
