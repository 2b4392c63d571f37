import { createHash } from 'node:crypto';

import { fold } from '@/domain/core/text';
import { HOUR, type Instant } from '@/domain/core/time';

import type { StandInContext } from '../core/standIn';
import { pictureUrl } from './pictures';
import { SAMPLE_POSTS, type SamplePost } from './samples';

export const DEMO_PAGE = 'Willow & Fern Garden Design';

export interface Post {
  id: string;
  text: string;
  imageUrl: string | null;
  at: Instant;
  likes: number;
  comments: number;
  shares: number;
}

export interface Account {
  id: string;
  name: string;
  followers: number;
  /** Newest first. */
  posts: Post[];
}

export interface Page extends Account {
  instagram: Account;
  isInstagramLinked: boolean;
  /** Part of each of its tokens, so that raising it ends them all. */
  session: number;
  subscribedFields: string[];
}

/** Ids come from names, so they mean the same after the stand-ins restart. */
export function numericId(...names: string[]): string {
  return String(1e15 + createHash('sha256').update(names.join()).digest().readUIntBE(0, 6));
}

export function expireToken(page: Page) {
  page.session += 1;
}

/** The pages that exist. Naming one creates it, with a few weeks of posts. */
export function createPages({ now, browserUrl }: StandInContext) {
  const pagesByName = new Map<string, Page>();

  function newAccount(name: string, followers: number, samples: SamplePost[]): Account {
    const posts = samples.map(([hoursAgo, text, likes, comments, shares]) => ({
      id: numericId(name, text),
      imageUrl: pictureUrl(browserUrl, hoursAgo),
      at: now() - hoursAgo * HOUR,
      ...{ text, likes, comments, shares },
    }));
    return { id: numericId(name), name, followers, posts };
  }

  function named(name: string): Page {
    const username = fold(name).replace(/[^a-z0-9]+/g, '_');
    const page = pagesByName.get(name) ?? {
      ...newAccount(name, 1284, SAMPLE_POSTS.facebook),
      instagram: {
        ...newAccount(username, 3417, SAMPLE_POSTS.instagram),
        id: numericId('instagram', name),
      },
      isInstagramLinked: true,
      session: 1,
      subscribedFields: [],
    };
    pagesByName.set(name, page);
    return page;
  }

  named(DEMO_PAGE);
  return { named, names: () => [...pagesByName.keys()] };
}

export type Pages = ReturnType<typeof createPages>;
