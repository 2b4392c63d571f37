import { NetworksField } from '@/components/social/NetworksField';
import { PostForm } from '@/components/social/PostForm';
import { Banner, LoadedScreen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { contentOf, postableNetworks } from '@/domain/social/posts';
import {
  NETWORK_LABELS,
  type MetaNetwork,
  type SocialAccount,
  type SocialPost,
} from '@/domain/social/types';
import { useSocialAccounts } from '@/hooks/useSocialAccounts';
import { useSocialPost, useSocialPostForm } from '@/hooks/useSocialPosts';

function NewPost({ accounts, network }: { accounts: SocialAccount[]; network?: MetaNetwork }) {
  const networks = network ? [network] : postableNetworks(accounts);
  const form = useSocialPostForm({ networks, text: '', image: null });
  return (
    <PostForm title="New post" form={form}>
      <NetworksField accounts={accounts} {...form.field('networks')} />
    </PostForm>
  );
}

function FailedPost({ post }: { post: SocialPost }) {
  const form = useSocialPostForm(contentOf(post), post.draftId);
  return (
    <PostForm title={`Edit ${NETWORK_LABELS[post.network]} post`} form={form}>
      {post.reason ? <Banner tone="red" title="Why it failed" text={post.reason} /> : null}
    </PostForm>
  );
}

export function SocialPostFormScreen({ route }: ScreenProps<'SocialPostForm'>) {
  const { postId, network } = route.params;
  const accounts = useSocialAccounts();
  const post = useSocialPost(postId);
  return postId ? (
    <LoadedScreen title="Edit post" noun="draft" source={post}>
      {(loaded) => <FailedPost post={loaded} />}
    </LoadedScreen>
  ) : (
    <LoadedScreen title="New post" noun="list" source={accounts}>
      {(loaded) => <NewPost accounts={loaded} network={network} />}
    </LoadedScreen>
  );
}
