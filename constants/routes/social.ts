import type { MetaNetwork, Network } from '@/domain/social/types';

export type SocialRoutes = {
  SocialAccountDetail: { accountId: Network };
  /** `postId` edits a post that failed. `network` starts a new one for that network alone. */
  SocialPostForm: { postId?: string; network?: MetaNetwork };
  YouTubeForm: undefined;
};
