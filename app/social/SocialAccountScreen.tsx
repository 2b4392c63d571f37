import { AccountSummary } from '@/components/social/AccountSummary';
import { NETWORK_LOOKS } from '@/components/social/networks';
import { PostCard } from '@/components/social/PostCard';
import { SyncButton } from '@/components/social/SyncButton';
import { LoadedScreen, MenuButton, PagedList, Screen, SectionHeading } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { postableNetworks } from '@/domain/social/posts';
import type { Network, SocialAccount } from '@/domain/social/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useLayout } from '@/hooks/core/useTheme';
import { useSocialAccount, useSocialConnection, useSocialSync } from '@/hooks/useSocialAccounts';
import { useSocialPosts } from '@/hooks/useSocialPosts';

function OwnerMenu({ network }: { network: Network }) {
  const { connect, disconnect } = useSocialConnection(network, useNavigator().back);
  return (
    <MenuButton
      label="Account actions"
      actions={[
        { label: 'Change account', icon: 'swap-horizontal-outline', onPress: connect.run },
        {
          label: 'Disconnect',
          icon: 'unlink-outline',
          isDestructive: true,
          onPress: disconnect.run,
        },
      ]}
    />
  );
}

function AccountDetail({ account }: { account: SocialAccount }) {
  const { isOwner } = useSession();
  const { open } = useNavigator();
  const posts = useSocialPosts(account.id);
  const sync = useSocialSync();
  const look = NETWORK_LOOKS[account.id];
  // On a tablet the list beside this screen has the buttons to sync and to post.
  const isAlone = !useLayout().isTablet;
  const [network] = isAlone ? postableNetworks([account]) : [];
  return (
    <Screen
      title={account.name}
      subtitle={look.account}
      actions={
        <>
          {isAlone && <SyncButton sync={sync} />}
          {isOwner && <OwnerMenu network={account.id} />}
        </>
      }
      create={network && { label: 'New post', onPress: () => open('SocialPostForm', { network }) }}
    >
      <PagedList
        list={posts}
        header={
          <>
            <AccountSummary account={account} />
            <SectionHeading title={`Recent ${look.posts}`} />
          </>
        }
        refresh={sync}
        empty={{ icon: look.icon, title: `No ${look.posts} yet`, text: 'Pull down to sync.' }}
        renderRow={(post) => <PostCard post={post} />}
      />
    </Screen>
  );
}

export function SocialAccountScreen({ route }: ScreenProps<'SocialAccountDetail'>) {
  return (
    <LoadedScreen
      title="Account"
      noun="connection"
      source={useSocialAccount(route.params.accountId)}
    >
      {(account) => <AccountDetail account={account} />}
    </LoadedScreen>
  );
}
