import { EmailChannel } from '@/components/settings/EmailChannel';
import { FirstMessageRow } from '@/components/settings/FirstMessageRow';
import { OwnerOnlyNote } from '@/components/settings/OwnerOnly';
import { PhoneChannel } from '@/components/settings/PhoneChannel';
import { SendingToday } from '@/components/settings/SendingToday';
import { SocialChannels } from '@/components/social/SocialChannels';
import { Loaded, Screen, ScrollBody, SectionHeading } from '@/components/ui';
import { useChannelStates } from '@/hooks/useSettings';

export function ChannelsScreen() {
  return (
    <Screen title="Channels">
      <Loaded noun="workspace" source={useChannelStates()}>
        {({ email, hasTelephony, sentToday }) => (
          <ScrollBody>
            <OwnerOnlyNote what="connect or change a channel" />
            <PhoneChannel hasTelephony={hasTelephony} />
            <EmailChannel email={email} />
            {(email !== null || hasTelephony) && <FirstMessageRow />}
            <SectionHeading title="Sent today" />
            <SendingToday sentToday={sentToday} />
            <SocialChannels />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
