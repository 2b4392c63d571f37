import { formatCount, tidyLine } from '@/domain/core/text';
import { MINUTE, type Instant } from '@/domain/core/time';
import type { Picture } from '@/domain/pages/types';

import {
  META_NETWORKS,
  type MetaNetwork,
  type PostContent,
  type PublishedPost,
  type SocialAccount,
  type SocialPost,
} from './types';

export const MAX_POST_LENGTH: Record<MetaNetwork, number> = { facebook: 63_206, instagram: 2200 };

/** Width over height. */
export const INSTAGRAM_SHAPES = { tallest: 4 / 5, widest: 1.91 };
const MAX_HASHTAGS = 30;
const MAX_MENTIONS = 20;

// A "#" inside a link and the "@" of an email address tag nothing.
const LINK = /https?:\/\/\S+/g;
const HASHTAG = /#[\p{L}\p{N}_]+/gu;
const MENTION = /(^|[^\w.])@[\w.]+/g;

/** How far from our attempt the network may date the post that it made of it. */
const ATTEMPT_WINDOW = { before: MINUTE, after: 10 * MINUTE };

function whyInstagramRefusesText(text: string): string | null {
  const words = text.replace(LINK, ' ');
  const excess = [
    { what: 'characters', count: [...text].length, limit: MAX_POST_LENGTH.instagram },
    { what: 'hashtags', count: words.match(HASHTAG)?.length ?? 0, limit: MAX_HASHTAGS },
    { what: 'mentions', count: words.match(MENTION)?.length ?? 0, limit: MAX_MENTIONS },
  ].find(({ count, limit }) => count > limit);
  if (!excess) return null;
  const { what, count, limit } = excess;
  return `Instagram allows ${formatCount(limit)} ${what}, and this has ${formatCount(count)}`;
}

function whyInstagramRefusesImage(image: Picture | null): string | null {
  if (!image) return 'Instagram needs a photo';
  const shape = image.width / image.height;
  const isTall = shape < INSTAGRAM_SHAPES.tallest;
  if (!isTall && shape <= INSTAGRAM_SHAPES.widest) return null;
  return `This photo is too ${isTall ? 'tall' : 'wide'} for Instagram. Choose it again to crop it`;
}

/** The first limit of its networks that a post breaks, with the field that breaks it. */
export function findPostProblem({ networks, text, image }: PostContent) {
  const under = (field: keyof PostContent, message: string | null) =>
    message ? { field, message } : null;
  if (!networks.includes('instagram')) {
    return text || image ? null : under('text', 'Write something, or add a photo');
  }
  return (
    under('text', whyInstagramRefusesText(text)) ?? under('image', whyInstagramRefusesImage(image))
  );
}

export function postableNetworks(accounts: SocialAccount[]): MetaNetwork[] {
  return META_NETWORKS.filter((network) =>
    accounts.some(({ id, status }) => id === network && status === 'connected'),
  );
}

/** A failed post as it was composed, for its own network alone. */
export function contentOf({ network, text, image }: SocialPost): PostContent {
  return { networks: META_NETWORKS.filter((each) => each === network), text, image };
}

export function isHeld({ heldUntil }: SocialPost, now: Instant): boolean {
  return heldUntil !== null && heldUntil > now;
}

/** Null unless the post needs a person. A draft that nobody holds any more was interrupted. */
export function failureOf(post: SocialPost, now: Instant): string | null {
  if (post.status === 'draft' && !isHeld(post, now)) return 'Posting was interrupted';
  return post.status === 'failed' ? post.reason : null;
}

/** Whether the network made `published` of this post's last attempt, without telling us so. */
export function cameOfAttempt(published: PublishedPost, post: SocialPost): boolean {
  const delay = published.createdAt - post.createdAt;
  return (
    post.status !== 'posted' &&
    delay >= -ATTEMPT_WINDOW.before &&
    delay <= ATTEMPT_WINDOW.after &&
    tidyLine(published.text) === tidyLine(post.text)
  );
}
