import type { Instant } from '@/domain/core/time';
import type { Picture } from '@/domain/pages/types';

/** One token, the Facebook page's, reaches both. They are also the ones that take posts. */
export const META_NETWORKS = ['facebook', 'instagram'] as const;
export type MetaNetwork = (typeof META_NETWORKS)[number];

export const NETWORKS = [...META_NETWORKS, 'youtube'] as const;
export type Network = (typeof NETWORKS)[number];

export const NETWORK_LABELS: Record<Network, string> = {
  facebook: 'Facebook',
  instagram: 'Instagram',
  youtube: 'YouTube',
};

/** Following this link closes the browser sheet that the app opened for a Facebook login. */
export const BACK_TO_APP = 'tendril://facebook';

/** How many of an account's latest posts are kept. */
export const RECENT_POSTS = 20;

/** What a network says of an account. */
export interface Profile {
  externalId: string;
  name: string;
  /** Null when the account hides it. */
  followers: number | null;
}

/** Null where the network has no such figure, or hides it. */
export type Metrics = Record<'views' | 'likes' | 'comments' | 'shares', number | null>;

/** What a network says of a post or a video. */
export interface PublishedPost {
  externalId: string;
  text: string;
  url: string | null;
  imageUrl: string | null;
  metrics: Metrics;
  createdAt: Instant;
}

export interface Feed {
  profile: Profile;
  /** Newest first. */
  posts: PublishedPost[];
}

/** A workspace has at most one account on each network, so the network is its id. */
export interface SocialAccount extends Profile {
  id: Network;
  workspaceId: string;
  status: 'connected' | 'reconnect';
  /** Why the last sync failed. */
  problem: string | null;
  syncedAt: Instant | null;
  nextSyncAt: Instant;
}

/** What a member composes. */
export interface PostContent {
  networks: MetaNetwork[];
  text: string;
  image: Picture | null;
}

export interface SocialPost extends Omit<PublishedPost, 'externalId'> {
  id: string;
  network: Network;
  /** A draft is on its way to the network. */
  status: 'draft' | 'posted' | 'failed';
  externalId: string | null;
  /** Shared by the posts that were composed as one. Null for a post made on the network itself. */
  draftId: string | null;
  image: Picture | null;
  reason: string | null;
  /** Until then the network may still publish the last attempt, so no other is made. */
  heldUntil: Instant | null;
}

export interface SocialCollections {
  socialAccounts: SocialAccount;
  socialPosts: SocialPost;
}
