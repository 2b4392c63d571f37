import { setTimeout as sleep } from 'node:timers/promises';

import { date, number, object, string, type InferType } from 'yup';

import { SECOND } from '@/domain/core/time';
import { RECENT_POSTS, type Feed, type PublishedPost } from '@/domain/social/types';

import { ProviderError } from '../providerError';
import type { NewPost } from './facebook';
import { createGraph, type Access, type MetaConfig } from './graph';

// A photo is usually ready at once, and the member is waiting.
const SECONDS_BEFORE_EACH_CHECK = [0, 0.5, 1, 2, 4, 8];

const accountSchema = object({ username: string().required(), followers_count: number() });

const mediaSchema = object({
  id: string().required(),
  caption: string().default(''),
  timestamp: date().required(),
  permalink: string(),
  media_type: string(),
  media_url: string(),
  thumbnail_url: string(),
  // Left out when the account hides its likes.
  like_count: number(),
  comments_count: number(),
});

const createdSchema = object({ id: string().required() });
const containerSchema = object({ status_code: string().required() });

function toPost(media: InferType<typeof mediaSchema>): PublishedPost {
  const { like_count: likes = null, comments_count: comments = null } = media;
  return {
    externalId: media.id,
    text: media.caption,
    url: media.permalink ?? null,
    imageUrl: (media.media_type === 'VIDEO' ? media.thumbnail_url : media.media_url) ?? null,
    metrics: { views: null, likes, comments, shares: null },
    createdAt: media.timestamp.getTime(),
  };
}

/** Graph answers with only the fields that it is asked for. */
function askingFor({ fields }: { fields: object }) {
  return { fields: Object.keys(fields).join(',') };
}

export function createInstagram(config: MetaConfig) {
  const graph = createGraph('Instagram', config);

  async function untilReady(containerId: string, token: string) {
    const check = { path: containerId, token, query: askingFor(containerSchema) };
    for (const seconds of SECONDS_BEFORE_EACH_CHECK) {
      await sleep(seconds * SECOND);
      const { status_code: status } = await graph.ask(check, containerSchema);
      if (status === 'FINISHED') return;
      if (status !== 'IN_PROGRESS') {
        throw new ProviderError('permanent', 'Instagram could not use this photo');
      }
    }
    throw new ProviderError('temporary', 'Instagram took too long to prepare the photo');
  }

  return {
    async readFeed({ id, token }: Access): Promise<Feed> {
      const recent = { path: `${id}/media`, token, query: askingFor(mediaSchema) };
      const [{ username, followers_count: followers = null }, media] = await Promise.all([
        graph.ask({ path: id, token, query: askingFor(accountSchema) }, accountSchema),
        graph.list(recent, mediaSchema, RECENT_POSTS),
      ]);
      return {
        profile: { externalId: id, name: `@${username}`, followers },
        posts: media.map(toPost),
      };
    },

    /** Returns the post's id. Nothing is public until the last of the three steps. */
    async publish({ id, token }: Access, { text, imageUrl }: NewPost): Promise<string> {
      const create = (edge: string, body: object, isOnce: boolean) =>
        graph.ask({ method: 'POST', path: `${id}/${edge}`, token, body, isOnce }, createdSchema);
      const container = await create('media', { image_url: imageUrl, caption: text }, false);
      await untilReady(container.id, token);
      return (await create('media_publish', { creation_id: container.id }, true)).id;
    },
  };
}
