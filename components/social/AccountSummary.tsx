import { Banner, ResultsCard } from '@/components/ui';
import { formatCount } from '@/domain/core/text';
import type { SocialAccount } from '@/domain/social/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';
import { useSocialConnection } from '@/hooks/useSocialAccounts';

function Trouble({ account: { id, status, problem } }: { account: SocialAccount }) {
  const { isOwner } = useSession();
  const { connect } = useSocialConnection(id);
  if (status === 'connected') {
    return problem ? (
      <Banner tone="amber" title="These figures may be out of date" text={problem} />
    ) : null;
  }
  const effect =
    id === 'youtube'
      ? 'Its figures are no longer updated.'
      : 'Posts and Messenger replies cannot be sent.';
  return (
    <Banner
      tone="red"
      title={id === 'youtube' ? "YouTube can't find this channel" : 'Facebook ended the connection'}
      text={isOwner ? effect : `${effect} Ask the Owner to reconnect it.`}
      action={isOwner && { label: 'Reconnect', onPress: connect.run }}
    />
  );
}

/** An account's followers, under whatever is wrong with it. */
export function AccountSummary({ account }: { account: SocialAccount }) {
  const format = useFormat();
  const { id, followers, syncedAt } = account;
  return (
    <>
      <Trouble account={account} />
      <ResultsCard
        main={{
          label: id === 'youtube' ? 'Subscribers' : 'Followers',
          value: followers === null ? 'Not shared' : formatCount(followers),
        }}
        others={[{ label: 'Last synced', value: syncedAt ? format.dateTime(syncedAt) : 'Not yet' }]}
      />
    </>
  );
}
