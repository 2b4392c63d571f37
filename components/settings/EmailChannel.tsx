import { Banner, IconButton, Text } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { senderNameOf, type ChannelStates } from '@/domain/workspaces/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';

import { ChannelCard } from './ChannelCard';
import { CopyButton } from './CopyButton';
import { Fact } from './Fact';

const CARD = { icon: CHANNEL_ICONS.email, tone: 'blue', title: 'Email' } as const;

export function EmailChannel({ email }: Pick<ChannelStates, 'email'>) {
  const { workspace, isOwner } = useSession();
  const { open } = useNavigator();

  if (!email) {
    return (
      <ChannelCard {...CARD} state="notConnected">
        <Text color="softText">
          Your Tendril server has no mail account. Whoever runs it can connect one.
        </Text>
      </ChannelCard>
    );
  }
  const editSender = (
    <IconButton
      kind="soft"
      icon="create-outline"
      label="Edit email sender"
      onPress={() => open('EmailSender')}
    />
  );
  return (
    <ChannelCard {...CARD} state={email.inboxAddress ? 'connected' : 'sendOnly'}>
      <Fact
        label="Email sender"
        value={senderNameOf(workspace)}
        note={email.fromAddress}
        action={isOwner && editSender}
      />
      {email.inboxAddress ? (
        <Fact
          label="Forward your mailbox to"
          value={email.inboxAddress}
          note="Replies reach the Inbox by themselves. Forward your own mailbox here to see all its mail too."
          action={<CopyButton what="Address" text={email.inboxAddress} />}
        />
      ) : (
        <Banner
          tone="amber"
          text="Your Tendril server reads no mail, so replies don't reach the Inbox."
        />
      )}
      {workspace.postalAddress === '' && (
        <Banner
          tone="amber"
          text="Marketing email must show your postal address."
          action={isOwner && { label: 'Add address', onPress: () => open('BusinessSettings') }}
        />
      )}
    </ChannelCard>
  );
}
