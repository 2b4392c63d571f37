import { AccountRow } from '@/components/social/AccountRow';
import { PostCard } from '@/components/social/PostCard';
import { SyncButton } from '@/components/social/SyncButton';
import {
  Column,
  EmptyState,
  LoadedScreen,
  PagedList,
  Screen,
  ScrollBody,
  SectionHeading,
} from '@/components/ui';
import { postableNetworks } from '@/domain/social/posts';
import type { SocialAccount } from '@/domain/social/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useSocialAccounts, useSocialSync } from '@/hooks/useSocialAccounts';
import { useSocialPosts } from '@/hooks/useSocialPosts';

function NothingConnected() {
  const { isOwner } = useSession();
  const { open } = useNavigator();
  return (
    <Screen title="Social">
      <ScrollBody>
        <EmptyState
          icon="share-social-outline"
          title="No accounts connected"
          text={`${isOwner ? 'Connect' : 'Ask the Owner to connect'} Facebook, Instagram or YouTube to see how your posts do, and to post from here.`}
          action={
            isOwner && { label: 'Connect an account', onPress: () => open('ChannelSettings') }
          }
        />
      </ScrollBody>
    </Screen>
  );
}

function Overview({ accounts }: { accounts: SocialAccount[] }) {
  const { open } = useNavigator();
  const posts = useSocialPosts();
  const sync = useSocialSync();
  const compose = () => open('SocialPostForm', {});
  const canPost = postableNetworks(accounts).length > 0;
  const header = (
    <Column gap="sm">
      <SectionHeading title="Accounts" />
      {accounts.map((account) => (
        <AccountRow key={account.id} account={account} />
      ))}
      <SectionHeading title="Recent posts" />
    </Column>
  );
  return (
    <Screen
      title="Social"
      actions={<SyncButton sync={sync} />}
      create={canPost ? { label: 'New post', onPress: compose } : undefined}
    >
      <PagedList
        list={posts}
        header={header}
        refresh={sync}
        empty={{
          icon: 'images-outline',
          title: 'No posts yet',
          action: canPost && { label: 'New post', onPress: compose },
        }}
        renderRow={(post) => <PostCard post={post} />}
      />
    </Screen>
  );
}

export function SocialScreen() {
  return (
    <LoadedScreen title="Social" noun="list" source={useSocialAccounts()}>
      {(accounts) =>
        accounts.length > 0 ? <Overview accounts={accounts} /> : <NothingConnected />
      }
    </LoadedScreen>
  );
}
