import { Router } from 'express';
import { object, string } from 'yup';

import type { Instant } from '@/domain/core/time';

import type { StandInContext } from '../core/standIn';
import { numericId, type Account, type Post } from './accounts';
import { GraphProblem, pageOfEdge, type GraphStandIn } from './graph';

const feedSchema = object({ message: string().required().max(63_206) });
const photoSchema = object({ url: string().required(), caption: string().default('') });
const containerSchema = object({ image_url: string().required(), caption: string().default('') });

interface Container {
  id: string;
  status_code: 'IN_PROGRESS' | 'FINISHED' | 'PUBLISHED';
  caption: string;
  image_url: string;
}

const graphTime = (at: Instant) => `${new Date(at).toISOString().slice(0, 19)}+0000`;
const total = (count: number) => ({ data: [], summary: { total_count: count } });

/** Serves the posts of pages and of their Instagram accounts, and returns their permalinks' routes. */
export function servePosts(context: StandInContext, graph: GraphStandIn) {
  const containers = new Map<string, Container>();
  const permalinkOf = ({ text }: Post) =>
    `${context.browserUrl}/post?${new URLSearchParams({ text })}`;

  const toPostNode = (post: Post) => ({
    id: post.id,
    message: post.text || undefined,
    created_time: graphTime(post.at),
    permalink_url: permalinkOf(post),
    full_picture: post.imageUrl ?? undefined,
    shares: post.shares ? { count: post.shares } : undefined,
    reactions: total(post.likes),
    comments: total(post.comments),
  });

  const toMediaNode = (post: Post) => ({
    id: post.id,
    caption: post.text || undefined,
    timestamp: graphTime(post.at),
    permalink: permalinkOf(post),
    media_type: 'IMAGE',
    media_url: post.imageUrl,
    like_count: post.likes,
    comments_count: post.comments,
  });

  function publish(channel: string, account: Account, text: string, imageUrl: string | null) {
    const serial = numericId(crypto.randomUUID());
    const id = channel === 'facebook' ? `${account.id}_${serial}` : serial;
    account.posts.unshift({
      id,
      text,
      imageUrl,
      at: context.now(),
      likes: 0,
      comments: 0,
      shares: 0,
    });
    context.sent.add({ channel, to: account.name, text: `${text}\n${imageUrl ?? ''}`.trim() });
    return id;
  }

  graph.node(
    (page, id) => id === page.id && { id, name: page.name, followers_count: page.followers },
  );
  graph.edge('get', 'page/published_posts', (page, request) =>
    pageOfEdge(request, page.posts.map(toPostNode)),
  );
  graph.edge('post', 'page/feed', (page, { body }) => ({
    id: publish('facebook', page, feedSchema.validateSync(body).message, null),
  }));
  graph.edge('post', 'page/photos', (page, { body }) => {
    const { caption, url } = photoSchema.validateSync(body);
    return { id: numericId(url), post_id: publish('facebook', page, caption, url) };
  });

  graph.node(
    ({ instagram }, id) =>
      id === instagram.id && { id, username: instagram.name, followers_count: instagram.followers },
  );
  graph.edge('get', 'instagram/media', ({ instagram }, request) =>
    pageOfEdge(request, instagram.posts.map(toMediaNode)),
  );
  graph.edge('post', 'instagram/media', (_page, { body }) => {
    const id = numericId(crypto.randomUUID());
    containers.set(id, { id, status_code: 'IN_PROGRESS', ...containerSchema.validateSync(body) });
    return { id };
  });
  // A container is ready only at the second time of asking.
  graph.node((_page, id) => {
    const container = containers.get(id);
    if (container?.status_code === 'IN_PROGRESS') {
      containers.set(id, { ...container, status_code: 'FINISHED' });
    }
    return container;
  });
  graph.edge('post', 'instagram/media_publish', ({ instagram }, { body }) => {
    const container = containers.get(body.creation_id);
    if (container?.status_code !== 'FINISHED') {
      throw new GraphProblem(9007, 'Media ID is not available', 2207027);
    }
    container.status_code = 'PUBLISHED';
    return { id: publish('instagram', instagram, container.caption, container.image_url) };
  });

  return Router().get(
    '/post',
    ({ query }, response) => void response.type('text').send(query.text),
  );
}
