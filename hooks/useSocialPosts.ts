import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';

import { socialPostSchema, type PostOutcome } from '@/domain/social/callables';
import { contentOf } from '@/domain/social/posts';
import { socialPostsQuery } from '@/domain/social/queries';
import {
  NETWORK_LABELS,
  type Network,
  type PostContent,
  type SocialPost,
} from '@/domain/social/types';
import { newId } from '@/services/ids';
import { showDone, showProblem } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';

export function useSocialPosts(network?: Network) {
  return useList(socialPostsQuery(network));
}

export function useSocialPost(postId: string | undefined) {
  return useDocument('socialPosts', postId);
}

function announce(outcomes: PostOutcome[]) {
  const namesOf = (wanted: PostOutcome['status']) =>
    outcomes
      .flatMap(({ network, status }) => (status === wanted ? NETWORK_LABELS[network] : []))
      .join(' and ');
  const posted = namesOf('posted');
  const failed = namesOf('failed');
  if (!failed) return showDone(posted ? `Posted to ${posted}` : 'This is already being posted');
  const summary = posted
    ? `Posted to ${posted}, but ${failed} failed`
    : `Posting to ${failed} failed`;
  showProblem(`${summary}. The draft is kept under Social`);
}

/** Give the `draftId` of a post that failed to try it again. */
export function useSocialPostForm(initial: PostContent, failedDraftId?: string | null) {
  const call = useServer();
  const { back } = useNavigator();
  const [draftId] = useState(() => failedDraftId ?? newId());
  return useSchemaForm(socialPostSchema, initial, async (content) => {
    announce(await call('publishSocialPost', { draftId, ...content }));
    back();
  });
}

export function useOpenPost({ url }: SocialPost) {
  return useAction(async () => url && openBrowserAsync(url));
}

export function useFailedPostActions(post: SocialPost) {
  const call = useServer();
  const { open } = useNavigator();
  const { id: postId, draftId } = post;
  return {
    edit: () => open('SocialPostForm', { postId }),
    retry: useAction(async () => {
      if (draftId) announce(await call('publishSocialPost', { draftId, ...contentOf(post) }));
    }),
    discard: useConfirmedAction(
      { title: 'Discard this draft?', confirmLabel: 'Discard', isDestructive: true },
      () => call('discardSocialPost', { postId }),
    ),
  };
}
