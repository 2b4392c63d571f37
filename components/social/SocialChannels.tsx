import { Button, IconTile, ListCard, Loaded, Row, SectionHeading } from '@/components/ui';
import { NETWORK_LABELS, NETWORKS, type Network, type SocialAccount } from '@/domain/social/types';
import { useSession } from '@/hooks/core/useSession';
import { useIsOnline } from '@/hooks/core/useStore';
import { useSocialAccounts, useSocialConnection } from '@/hooks/useSocialAccounts';

import { NETWORK_LOOKS, RECONNECT_PILL } from './networks';

const PILLS = {
  connected: { label: 'Connected', tone: 'green' },
  reconnect: RECONNECT_PILL,
  missing: { label: 'Not connected', tone: 'grey' },
} as const;

const BENEFITS: Record<Network, string> = {
  facebook: 'Answer Messenger from the Inbox, and post to your page',
  instagram: 'A professional account that is linked to your Facebook page',
  youtube: 'Follow your subscribers and your latest videos',
};

interface Props {
  network: Network;
  account: SocialAccount | undefined;
}

function OwnerActions({ network, account }: Props) {
  const isOnline = useIsOnline();
  const { connect, disconnect } = useSocialConnection(network);
  const label = NETWORK_LABELS[network];
  const isConnected = account?.status === 'connected';
  return (
    <Row wrap>
      <Button
        kind={isConnected ? 'secondary' : 'primary'}
        label={isConnected ? 'Change' : `${account ? 'Reconnect' : 'Connect'} ${label}`}
        busy={connect.isRunning}
        disabled={!isOnline}
        onPress={connect.run}
        compact
      />
      {account && (
        <Button
          kind="plain"
          label="Disconnect"
          disabled={!isOnline || disconnect.isRunning}
          onPress={disconnect.run}
          compact
        />
      )}
    </Row>
  );
}

function ChannelCard({ network, account }: Props) {
  const { isOwner } = useSession();
  const { icon, tone } = NETWORK_LOOKS[network];
  return (
    <ListCard
      title={network === 'facebook' ? 'Facebook and Messenger' : NETWORK_LABELS[network]}
      subtitle={account?.name ?? BENEFITS[network]}
      leading={<IconTile name={icon} tone={tone} />}
      status={PILLS[account?.status ?? 'missing']}
    >
      {isOwner && <OwnerActions network={network} account={account} />}
    </ListCard>
  );
}

/** The part of Settings › Channels for Messenger and the social networks. */
export function SocialChannels() {
  return (
    <>
      <SectionHeading title="Messenger and social" />
      <Loaded source={useSocialAccounts()} noun="list">
        {(accounts) =>
          NETWORKS.map((network) => (
            <ChannelCard
              key={network}
              network={network}
              account={accounts.find(({ id }) => id === network)}
            />
          ))
        }
      </Loaded>
    </>
  );
}
