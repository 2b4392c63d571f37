import { IconTile, ListCard } from '@/components/ui';
import { countOf } from '@/domain/core/text';
import { NETWORK_LABELS, type SocialAccount } from '@/domain/social/types';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';

import { NETWORK_LOOKS, RECONNECT_PILL } from './networks';

export function AccountRow({ account }: { account: SocialAccount }) {
  const { open } = useNavigator();
  const selectedId = useSelected('SocialAccountDetail')?.accountId;
  const { id, name, followers, status, problem } = account;
  const { icon, tone, follower } = NETWORK_LOOKS[id];
  const audience = followers === null ? '' : ` · ${countOf(followers, follower)}`;
  const isStale = status === 'connected' && problem !== null;
  return (
    <ListCard
      title={NETWORK_LABELS[id] + audience}
      subtitle={name}
      leading={<IconTile name={icon} tone={tone} />}
      status={status === 'reconnect' ? RECONNECT_PILL : null}
      details={[isStale && { icon: 'alert-circle-outline', text: problem, color: 'amber' }]}
      selected={id === selectedId}
      onPress={() => open('SocialAccountDetail', { accountId: id })}
    />
  );
}
