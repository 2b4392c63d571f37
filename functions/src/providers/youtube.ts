import { array, boolean, date, number, object, string, type InferType, type Schema } from 'yup';

import { SECOND } from '@/domain/core/time';
import { RECENT_POSTS, type Feed, type PublishedPost } from '@/domain/social/types';
import type { ChannelFilter } from '@/domain/social/youtubeChannel';

import { ProviderError } from './providerError';

const TIMEOUT = 15 * SECOND;

export const youtubeConfigSchema = object({
  apiKey: string().required(),
  url: string().default('https://youtube.googleapis.com/youtube/v3'),
});

const problemSchema = object({
  error: object({ errors: array(object({ reason: string().required() })).required() }),
}).required();

// Counts come as strings, and are left out where the channel hides them.
const countSchema = number().nullable().default(null);

const channelSchema = object({
  id: string().required(),
  snippet: object({ title: string().required() }),
  statistics: object({ subscriberCount: countSchema, hiddenSubscriberCount: boolean() }),
  contentDetails: object({ relatedPlaylists: object({ uploads: string().required() }) }),
});

const uploadSchema = object({ contentDetails: object({ videoId: string().required() }) });

const videoSchema = object({
  id: string().required(),
  snippet: object({
    title: string().default(''),
    publishedAt: date().required(),
    thumbnails: object({ medium: object({ url: string() }) }),
  }),
  statistics: object({ viewCount: countSchema, likeCount: countSchema, commentCount: countSchema }),
});

function toPost({ id, snippet, statistics }: InferType<typeof videoSchema>): PublishedPost {
  const { viewCount: views, likeCount: likes, commentCount: comments } = statistics;
  return {
    externalId: id,
    text: snippet.title,
    url: `https://www.youtube.com/watch?${new URLSearchParams({ v: id })}`,
    imageUrl: snippet.thumbnails.medium.url ?? null,
    metrics: { views, likes, comments, shares: null },
    createdAt: snippet.publishedAt.getTime(),
  };
}

function failUnreachable(): never {
  throw new ProviderError('temporary', "YouTube can't be reached right now");
}

function failWith(status: number, reason: string | undefined): never {
  if (reason === 'quotaExceeded') {
    throw new ProviderError('temporary', "YouTube's daily allowance is used up until tomorrow");
  }
  if (status >= 500 || status === 429) failUnreachable();
  throw new ProviderError(
    'permanent',
    'YouTube refused. Ask whoever runs Tendril to check its key',
  );
}

/** A channel's public figures, from the Data API v3. They need a key but nobody's login. */
export function createYouTube({ apiKey, url }: InferType<typeof youtubeConfigSchema>) {
  async function list<Item>(resource: string, query: Record<string, string>, item: Schema<Item>) {
    const response = await fetch(`${url}/${resource}?${new URLSearchParams(query)}`, {
      headers: { 'x-goog-api-key': apiKey },
      signal: AbortSignal.timeout(TIMEOUT),
    }).catch(failUnreachable);
    const json: unknown = await response.json().catch(failUnreachable);
    if (response.ok) {
      const answer = object({ items: array(item).default([]) });
      return (await answer.validate(json).catch(failUnreachable)).items;
    }
    const reason = problemSchema.isValidSync(json) ? json.error.errors[0]?.reason : undefined;
    // A channel's list of uploads does not exist until its first video does.
    return reason === 'playlistNotFound' ? [] : failWith(response.status, reason);
  }

  async function readVideos(playlistId: string) {
    const latest = { part: 'contentDetails', playlistId, maxResults: String(RECENT_POSTS) };
    const uploads = await list('playlistItems', latest, uploadSchema);
    const id = uploads.map(({ contentDetails }) => contentDetails.videoId).join(',');
    return id ? list('videos', { part: 'snippet,statistics', id }, videoSchema) : [];
  }

  return {
    /** Null if there is no such channel. Costs three units of the key's daily quota. */
    async readFeed(filter: ChannelFilter): Promise<Feed | null> {
      const query = { part: 'snippet,statistics,contentDetails', ...filter };
      const [channel] = await list('channels', query, channelSchema);
      if (!channel) return null;
      const { id, snippet, statistics, contentDetails } = channel;
      const followers = statistics.hiddenSubscriberCount ? null : statistics.subscriberCount;
      return {
        profile: { externalId: id, name: snippet.title, followers },
        posts: (await readVideos(contentDetails.relatedPlaylists.uploads)).map(toPost),
      };
    },
  };
}
