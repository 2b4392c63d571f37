import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';
import { cameOfAttempt } from '@/domain/social/posts';
import type { Feed, Network, PublishedPost, SocialAccount } from '@/domain/social/types';

import { atomically, type Changes } from '../core/changes';
import { collection, doc, exists, read, readList } from '../core/documents';
import { drainDue } from '../core/dueWork';
import type { Server, Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { ProviderError } from '../providers/providerError';
import { asPage, metaOf, youtubeOf } from './access';

// Under an hour, so that the hourly job finds an account due however its own start drifts.
const SYNC_INTERVAL = 50 * MINUTE;
// Every workspace draws on the one YouTube key's daily quota.
const YOUTUBE_PAUSE = 5 * MINUTE;
// A post this new may be missing from its network's list without having been deleted.
const LISTING_DELAY = 10 * MINUTE;

export const POSTED = { status: 'posted', reason: null, heldUntil: null } as const;

export async function readPosts(tenant: Tenant, network: Network) {
  return (await collection(tenant, 'socialPosts').where('network', '==', network).get()).docs;
}

/** Makes our posts match the network's latest, and leaves those alone that never got there. */
async function mirrorPosts(
  tenant: Tenant,
  changes: Changes,
  network: Network,
  latest: PublishedPost[],
) {
  const unmatched = new Set(await readPosts(tenant, network));
  // A post can show on two pages of a list that grows while it is read.
  for (const published of new Map(latest.map((post) => [post.externalId, post])).values()) {
    const ours =
      [...unmatched].find((seen) => seen.data().externalId === published.externalId) ??
      [...unmatched].find((seen) => cameOfAttempt(published, seen.data()));
    const news = { ...published, ...POSTED };
    if (ours) {
      unmatched.delete(ours);
      if (!isDeepStrictEqual({ ...ours.data(), ...news }, ours.data()))
        changes.updateSeen(ours, news);
    } else {
      const id = idFrom(network, published.externalId);
      const post = { ...news, id, network, draftId: null, image: null };
      changes.create(doc(tenant, 'socialPosts', id), post);
    }
  }
  for (const seen of unmatched) {
    const { status, createdAt } = seen.data();
    if (status === 'posted' && createdAt < tenant.now() - LISTING_DELAY) changes.deleteSeen(seen);
  }
}

/** Stores what a sync found, unless the account has been disconnected or replaced meanwhile. */
function record(
  tenant: Tenant,
  account: SocialAccount,
  patch: Partial<SocialAccount>,
  latest?: PublishedPost[],
) {
  return atomically(tenant, async (changes) => {
    const seen = await read(doc(tenant, 'socialAccounts', account.id));
    if (!exists(seen) || seen.data().externalId !== account.externalId) return;
    changes.updateSeen(seen, { ...patch, nextSyncAt: tenant.now() + SYNC_INTERVAL });
    if (latest) await mirrorPosts(tenant, changes, account.id, latest);
  });
}

export function recordFeed(tenant: Tenant, account: SocialAccount, { profile, posts }: Feed) {
  return record(tenant, account, { ...profile, problem: null, syncedAt: tenant.now() }, posts);
}

function readFeed(tenant: Tenant, { id: network, externalId: id }: SocialAccount) {
  return network === 'youtube'
    ? youtubeOf(tenant).readFeed({ id })
    : asPage(tenant, ({ token }) => metaOf(tenant)[network].readFeed({ id, token }));
}

/** Brings an account up to date. Returns why the network would not let it, or else null. */
export async function syncAccount(tenant: Tenant, account: SocialAccount): Promise<string | null> {
  try {
    const feed = await readFeed(tenant, account);
    if (feed) await recordFeed(tenant, account, feed);
    else await record(tenant, account, { status: 'reconnect' });
    return null;
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    await record(tenant, account, { problem: error.message });
    return error.message;
  }
}

export async function syncSocialAccounts(tenant: Tenant) {
  const isResting = ({ id, syncedAt }: SocialAccount) =>
    id === 'youtube' && (syncedAt ?? 0) > tenant.now() - YOUTUBE_PAUSE;
  const accounts = await readList(
    collection(tenant, 'socialAccounts').where('status', '==', 'connected'),
  );
  const problems = await Promise.all(
    accounts
      .filter((account) => !isResting(account))
      .map((account) => syncAccount(tenant, account)),
  );
  const problem = problems.find(Boolean);
  if (problem) throw new Refusal('failed-precondition', problem);
}

export function syncDueAccounts(server: Server) {
  return drainDue<SocialAccount>(server, {
    collection: 'socialAccounts',
    status: 'connected',
    dueField: 'nextSyncAt',
    handle: async (tenant, due) => void (await syncAccount(tenant, due.data())),
  });
}
