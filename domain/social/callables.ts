import { array, object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { choiceField, idField, lineField, paragraphField } from '@/domain/core/fields';
import { MAX_LINK_LENGTH } from '@/domain/core/link';
import { pictureField } from '@/domain/pages/schema';

import { findPostProblem, MAX_POST_LENGTH } from './posts';
import { META_NETWORKS, NETWORKS, type SocialPost } from './types';
import { parseChannel } from './youtubeChannel';

export const youtubeChannelSchema = object({
  channel: lineField(MAX_LINK_LENGTH).test(
    'channel',
    "Enter the @handle that YouTube shows under the channel's name",
    (typed) => parseChannel(typed) !== null,
  ),
});

const postFields = object({
  networks: array(choiceField(META_NETWORKS))
    .transform((networks: unknown) => (Array.isArray(networks) ? [...new Set(networks)] : networks))
    .min(1, 'Choose where to post')
    .default([]),
  text: paragraphField(MAX_POST_LENGTH.facebook),
  image: pictureField(),
});

export const socialPostSchema = postFields.test('limits', (post, { createError }) => {
  const problem = postFields.isValidSync(post) && findPostProblem(post);
  return !problem || createError({ path: problem.field, message: problem.message });
});

export type PostOutcome = Pick<SocialPost, 'network' | 'status' | 'reason'>;

export const socialCallables = {
  startFacebookLogin: { access: 'owner', input: object(), output: returns<{ url: string }>() },
  connectYouTube: { access: 'owner', input: youtubeChannelSchema, output: returns() },
  disconnectSocialAccount: {
    access: 'owner',
    input: object({ network: choiceField(NETWORKS) }),
    output: returns(),
  },
  syncSocialAccounts: { access: 'member', input: object(), output: returns() },
  publishSocialPost: {
    access: 'member',
    input: socialPostSchema.shape({ draftId: idField() }),
    output: returns<PostOutcome[]>(),
  },
  discardSocialPost: { access: 'member', input: object({ postId: idField() }), output: returns() },
} as const satisfies CallableList;
