import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';
import { failureOf, findPostProblem, isHeld } from '@/domain/social/posts';
import {
  NETWORK_LABELS,
  type MetaNetwork,
  type SocialAccount,
  type SocialPost,
} from '@/domain/social/types';
import { imageUrlOf } from '@/site/business';

import { atomically } from '../core/changes';
import { doc, exists, read, readData, type Ref } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { readImage } from '../pages/images';
import { ProviderError } from '../providers/providerError';
import { asPage, metaOf } from './access';
import { POSTED, syncAccount } from './sync';

/** Longer than a callable may run, with time to spare for the network to list the post. */
const HOLD = 2 * MINUTE;

type Composed = InputOf<'publishSocialPost'>;
type Target = SocialAccount & { id: MetaNetwork };

async function readTarget(tenant: Tenant, network: MetaNetwork): Promise<Target> {
  const account = await readData(doc(tenant, 'socialAccounts', network));
  if (account?.status === 'connected') return { ...account, id: network };
  const advice = `${account ? 'Reconnect' : 'Connect'} ${NETWORK_LABELS[network]} in Settings › Channels first`;
  throw new Refusal('failed-precondition', advice, { field: 'networks' });
}

/** Checks the limits again with the photo's stored size, rather than the one the request claims. */
async function withStoredImage(tenant: Tenant, composed: Composed): Promise<Composed> {
  if (!composed.image) return composed;
  const stored = await readImage(tenant, composed.image.id);
  if (!stored) throw new Refusal('not-found', 'Choose the photo again', { field: 'image' });
  const { width, height } = stored;
  const checked = { ...composed, image: { ...composed.image, width, height } };
  const problem = findPostProblem(checked);
  if (problem) throw new Refusal('invalid-argument', problem.message, { field: problem.field });
  return checked;
}

/** Saves the draft and makes this call its only sender. False if it needs none. */
function claim(tenant: Tenant, ref: Ref<SocialPost>, network: MetaNetwork, composed: Composed) {
  return atomically(tenant, async (changes) => {
    const seen = await read(ref);
    const before = seen.data();
    const now = tenant.now();
    if (before?.status === 'posted') return false;
    if (before && isHeld(before, now)) {
      if (before.status === 'draft') return false;
      const advice = `${NETWORK_LABELS[network]} may still publish the last try. Wait two minutes first`;
      throw new Refusal('failed-precondition', advice);
    }
    changes.setSeen(seen, {
      id: ref.id,
      network,
      status: 'draft',
      draftId: composed.draftId,
      text: composed.text,
      image: composed.image,
      externalId: null,
      url: null,
      imageUrl: null,
      metrics: { views: null, likes: 0, comments: 0, shares: network === 'facebook' ? 0 : null },
      reason: null,
      heldUntil: now + HOLD,
      createdAt: now,
    });
    return true;
  });
}

async function handOver(
  tenant: Tenant,
  target: Target,
  { text, image }: Composed,
): Promise<Partial<SocialPost>> {
  const imageUrl = image && imageUrlOf(tenant.settings.publicUrl, tenant.workspace.slug, image.id);
  try {
    const externalId = await asPage(tenant, ({ token }) =>
      metaOf(tenant)[target.id].publish({ id: target.externalId, token }, { text, imageUrl }),
    );
    return { ...POSTED, externalId };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    const failure = { status: 'failed', reason: error.message } as const;
    return error.fault === 'unknown' ? failure : { ...failure, heldUntil: null };
  }
}

async function publishTo(tenant: Tenant, target: Target, composed: Composed) {
  const ref = doc(tenant, 'socialPosts', idFrom(composed.draftId, target.id));
  const before = await readData(ref);
  // Meta sometimes publishes what it reports as failed. A sync finds such a post and marks it posted.
  const problem = before && before.status !== 'posted' && (await syncAccount(tenant, target));
  if (problem) throw new Refusal('failed-precondition', problem);

  if (await claim(tenant, ref, target.id, composed)) {
    const outcome = await handOver(tenant, target, composed);
    await atomically(tenant, async (changes) => {
      const seen = await read(ref);
      if (exists(seen) && seen.data().status === 'draft') changes.updateSeen(seen, outcome);
    });
  }
  const { status = 'failed', reason = 'The account was disconnected' } =
    (await readData(ref)) ?? {};
  return { network: target.id, status, reason };
}

/** Checks every network's limits before posting to any. A `draftId` is posted at most once. */
export async function publishSocialPost(tenant: Tenant, composed: Composed) {
  const targets = await Promise.all(composed.networks.map((id) => readTarget(tenant, id)));
  const checked = await withStoredImage(tenant, composed);
  const attempts = targets.map((target) => publishTo(tenant, target, checked));
  // One network's refusal must not end the function while the other's post is under way.
  await Promise.allSettled(attempts);
  return Promise.all(attempts);
}

export function discardSocialPost(tenant: Tenant, { postId }: InputOf<'discardSocialPost'>) {
  return atomically(tenant, async (changes) => {
    const seen = await read(doc(tenant, 'socialPosts', postId));
    if (!exists(seen)) return;
    if (!failureOf(seen.data(), tenant.now())) {
      throw new Refusal('failed-precondition', 'Only a post that failed can be discarded');
    }
    changes.deleteSeen(seen);
  });
}
