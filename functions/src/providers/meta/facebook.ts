import { date, number, object, string, type InferType } from 'yup';

import { RECENT_POSTS, type Feed, type PublishedPost } from '@/domain/social/types';

import { createGraph, type Access, type MetaConfig } from './graph';

const POST_FIELDS = [
  'id,message,created_time,permalink_url,full_picture,shares',
  'reactions.limit(0).summary(true)',
  'comments.limit(0).summary(true)',
].join(',');

const pageSchema = object({ name: string().required(), followers_count: number() });

const totalSchema = object({ summary: object({ total_count: number().default(0) }) });

const postSchema = object({
  id: string().required(),
  message: string().default(''),
  created_time: date().required(),
  permalink_url: string(),
  full_picture: string(),
  // Left out until someone shares the post.
  shares: object({ count: number().default(0) }),
  reactions: totalSchema,
  comments: totalSchema,
});

// A photo has an id of its own, beside that of the post which shows it.
const createdSchema = object({ id: string().required(), post_id: string() });

export interface NewPost {
  text: string;
  /** Meta downloads it, so it must be public. */
  imageUrl: string | null;
}

function toPost(post: InferType<typeof postSchema>): PublishedPost {
  return {
    externalId: post.id,
    text: post.message,
    url: post.permalink_url ?? null,
    imageUrl: post.full_picture ?? null,
    metrics: {
      views: null,
      likes: post.reactions.summary.total_count,
      comments: post.comments.summary.total_count,
      shares: post.shares.count,
    },
    createdAt: post.created_time.getTime(),
  };
}

export function createFacebook(config: MetaConfig) {
  const graph = createGraph('Facebook', config);
  return {
    async readFeed({ id, token }: Access): Promise<Feed> {
      const recent = { path: `${id}/published_posts`, token, query: { fields: POST_FIELDS } };
      const [page, posts] = await Promise.all([
        graph.ask({ path: id, token, query: { fields: 'name,followers_count' } }, pageSchema),
        graph.list(recent, postSchema, RECENT_POSTS),
      ]);
      return {
        profile: { externalId: id, name: page.name, followers: page.followers_count ?? null },
        posts: posts.map(toPost),
      };
    },

    /** Returns the post's id. */
    async publish({ id, token }: Access, { text, imageUrl }: NewPost): Promise<string> {
      const edge = imageUrl
        ? { path: `${id}/photos`, body: { url: imageUrl, caption: text } }
        : { path: `${id}/feed`, body: { message: text } };
      const created = await graph.ask(
        { ...edge, method: 'POST', token, isOnce: true },
        createdSchema,
      );
      return created.post_id ?? created.id;
    },
  };
}
