import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import type { Network, Profile, SocialAccount } from '@/domain/social/types';
import { parseChannel } from '@/domain/social/youtubeChannel';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read } from '../core/documents';
import { logFailure } from '../core/log';
import type { Tenant } from '../core/server';
import { DeadTokenError, type Access } from '../providers/meta/graph';
import type { ManagedPage } from '../providers/meta/login';
import { facebookPages, metaOf, pageAccessDoc, youtubeOf } from './access';
import { readPosts, recordFeed, syncAccount } from './sync';

export const PAGE_TAKEN = 'This page is connected to another Tendril workspace';

function newAccount(
  tenant: Tenant,
  network: Network,
  { externalId, name }: Pick<Profile, 'externalId' | 'name'>,
): SocialAccount {
  return {
    id: network,
    workspaceId: tenant.workspace.id,
    externalId,
    name,
    followers: null,
    status: 'connected',
    problem: null,
    syncedAt: null,
    nextSyncAt: tenant.now(),
  };
}

/** Stages a network's account, or none. Posts and drafts stay only if it is the same account. */
async function setAccount(
  tenant: Tenant,
  changes: Changes,
  network: Network,
  account: SocialAccount | null,
) {
  const seen = await read(doc(tenant, 'socialAccounts', network));
  if (account) changes.setSeen(seen, account);
  else if (exists(seen)) changes.deleteSeen(seen);
  if (seen.data()?.externalId === account?.externalId) return;
  for (const { ref } of await readPosts(tenant, network)) changes.delete(ref);
}

/** If Meta cannot be told, it goes on sending the page's events, and they are ignored. */
async function unsubscribe(tenant: Tenant, page: Access) {
  await tenant.providers.meta?.messenger.unsubscribe(page).catch((error: unknown) => {
    if (!(error instanceof DeadTokenError)) logFailure('Could not unsubscribe a page', error);
  });
}

/** Connects a page for Messenger and posts, together with the Instagram account linked to it. */
export async function connectFacebookPage(tenant: Tenant, page: ManagedPage) {
  const workspaceId = tenant.workspace.id;
  const access = { id: page.externalId, token: page.token };
  const facebook = newAccount(tenant, 'facebook', page);
  const instagram = page.instagram && newAccount(tenant, 'instagram', page.instagram);
  await metaOf(tenant).messenger.subscribe(access);

  const replaced = await atomically(tenant, async (changes) => {
    const [signpost, before] = await Promise.all([
      read(facebookPages(tenant).doc(access.id)),
      read(pageAccessDoc(tenant)),
    ]);
    if (exists(signpost) && signpost.data().workspaceId !== workspaceId) {
      throw new Refusal('already-exists', PAGE_TAKEN);
    }
    changes.setSeen(signpost, { workspaceId });
    changes.setSeen(before, access);
    await setAccount(tenant, changes, 'facebook', facebook);
    await setAccount(tenant, changes, 'instagram', instagram);
    if (!exists(before) || before.data().id === access.id) return null;
    changes.delete(facebookPages(tenant).doc(before.data().id));
    return before.data();
  });
  await Promise.all([
    replaced && unsubscribe(tenant, replaced),
    syncAccount(tenant, facebook),
    instagram && syncAccount(tenant, instagram),
  ]);
}

/** Forgets the page's token and frees the page for another workspace. Instagram goes with it. */
export async function releaseFacebookPage(tenant: Tenant) {
  const released = await atomically(tenant, async (changes) => {
    const seen = await read(pageAccessDoc(tenant));
    if (!exists(seen)) return null;
    changes.deleteSeen(seen);
    changes.delete(facebookPages(tenant).doc(seen.data().id));
    await setAccount(tenant, changes, 'facebook', null);
    await setAccount(tenant, changes, 'instagram', null);
    return seen.data();
  });
  if (released) await unsubscribe(tenant, released);
}

export async function connectYouTube(tenant: Tenant, { channel }: InputOf<'connectYouTube'>) {
  const filter = parseChannel(channel);
  const feed = filter && (await youtubeOf(tenant).readFeed(filter));
  if (!feed) throw new Refusal('not-found', 'YouTube has no such channel', { field: 'channel' });
  const account = newAccount(tenant, 'youtube', feed.profile);
  await atomically(tenant, (changes) => setAccount(tenant, changes, 'youtube', account));
  await recordFeed(tenant, account, feed);
}

export function disconnectSocialAccount(
  tenant: Tenant,
  { network }: InputOf<'disconnectSocialAccount'>,
) {
  return network === 'facebook'
    ? releaseFacebookPage(tenant)
    : atomically(tenant, (changes) => setAccount(tenant, changes, network, null));
}
