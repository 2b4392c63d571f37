import { EmailChannel } from '@/components/settings/EmailChannel';
import { FirstMessageRow } from '@/components/settings/FirstMessageRow';
import { OwnerOnlyNote } from '@/components/settings/OwnerOnly';
import { PhoneChannel } from '@/components/settings/PhoneChannel';
import { SendingToday } from '@/components/settings/SendingToday';
import { SocialChannels } from '@/components/social/SocialChannels';
import { Banner, Loaded, Screen, ScrollBody, SectionHeading } from '@/components/ui';
import { useChannelStates } from '@/hooks/useSettings';

export function ChannelsScreen() {
  const states = useChannelStates();
  return (
    <Screen title="Channels">
      <Loaded noun="workspace" source={states}>
        {({ email, hasTelephony, sentToday }) => (
          <ScrollBody>
            {states.error !== null && (
              <Banner
                tone="red"
                text="This may be out of date."
                action={{ label: 'Retry', onPress: states.retry }}
              />
            )}
            <OwnerOnlyNote what="connect or change a channel" />
            <PhoneChannel hasTelephony={hasTelephony} />
            <EmailChannel email={email} />
            {(email !== null || hasTelephony) && <FirstMessageRow />}
            <SocialChannels />
            <SectionHeading title="Sent today" />
            <SendingToday sentToday={sentToday} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
