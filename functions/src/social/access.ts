import { isId } from '@/domain/core/fields';
import { META_NETWORKS } from '@/domain/social/types';

import { atomically } from '../core/changes';
import { collectionAt, doc, exists, privateCollection, read, readData } from '../core/documents';
import type { Server, Tenant } from '../core/server';
import { findTenant, type Signpost } from '../core/tenants';
import { DeadTokenError, type Access } from '../providers/meta/graph';
import { ProviderError } from '../providers/providerError';

function setUp<Provider>(provider: Provider | null, name: string): Provider {
  if (provider) return provider;
  throw new ProviderError('permanent', `${name} is not set up. Ask whoever runs Tendril for you`);
}

export const metaOf = ({ providers }: Server) => setUp(providers.meta, 'Facebook');
export const youtubeOf = ({ providers }: Server) => setUp(providers.youtube, 'YouTube');

/** Leads from a page's id to the one workspace that gets its messages. */
export function facebookPages(server: Server) {
  return collectionAt<Signpost>(server, 'facebookPages');
}

export async function findTenantByPage(server: Server, pageId: string): Promise<Tenant | null> {
  const signpost = isId(pageId) ? await readData(facebookPages(server).doc(pageId)) : null;
  return signpost && findTenant(server, signpost.workspaceId);
}

/** The connected page with its token, which no client can read. */
export function pageAccessDoc(tenant: Tenant) {
  return privateCollection<Access>(tenant, 'socialTokens').doc('facebook');
}

function flagForReconnect(tenant: Tenant, dead: Access) {
  return atomically(tenant, async (changes) => {
    const accounts = META_NETWORKS.map((network) => read(doc(tenant, 'socialAccounts', network)));
    const [current, seen] = await Promise.all([
      readData(pageAccessDoc(tenant)),
      Promise.all(accounts),
    ]);
    // The Owner may have reconnected while the old token was being refused.
    if (current?.token !== dead.token) return;
    for (const account of seen.filter(exists)) changes.updateSeen(account, { status: 'reconnect' });
  });
}

/** Does something as the connected page. A dead token flags the accounts that depend on it. */
export async function asPage<Result>(tenant: Tenant, work: (page: Access) => Promise<Result>) {
  const page = await readData(pageAccessDoc(tenant));
  if (!page) {
    throw new ProviderError('permanent', 'Connect a Facebook page in Settings › Channels first');
  }
  try {
    return await work(page);
  } catch (error) {
    if (error instanceof DeadTokenError) await flagForReconnect(tenant, page);
    throw error;
  }
}
