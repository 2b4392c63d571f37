import { Text } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { countryName } from '@/domain/core/places';
import { useFormat } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';

import { ChannelCard } from './ChannelCard';
import { ChooseNumberButton } from './ChooseNumberButton';
import { CopyButton } from './CopyButton';
import { Fact } from './Fact';

const CARD = { icon: CHANNEL_ICONS.sms, tone: 'green', title: 'Texts and calls' } as const;

export function PhoneChannel({ hasTelephony }: { hasTelephony: boolean }) {
  const { workspace, isOwner } = useSession();
  const { centralNumber, limits } = workspace;
  const format = useFormat();

  if (!hasTelephony) {
    return (
      <ChannelCard {...CARD} state="notConnected">
        <Text color="softText">
          Your Tendril server has no phone service. Whoever runs it can connect one.
        </Text>
      </ChannelCard>
    );
  }
  if (!centralNumber) {
    return (
      <ChannelCard {...CARD} state="noNumber">
        <Text color="softText">
          With a business number, the whole team texts and calls customers from one place, and
          personal numbers stay private.
        </Text>
        {isOwner && <ChooseNumberButton kind="primary" label="Choose a number" />}
      </ChannelCard>
    );
  }
  const number = format.phone(centralNumber);
  return (
    <ChannelCard {...CARD} state="connected">
      <Fact
        label="Business number"
        value={number}
        action={<CopyButton what="Number" text={number} />}
      />
      <Fact label="Can text and call" value={limits.countries.map(countryName).join(', ')} />
    </ChannelCard>
  );
}
