import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Column, Detail, IconButton, Row } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { space } from '@/constants/theme';
import type { Contact } from '@/domain/contacts/types';
import { addressOn } from '@/domain/messages/reachability';
import { CHANNEL_LABELS, SEND_CHANNELS, type SendChannel } from '@/domain/messages/types';
import type { ChannelBlocks } from '@/hooks/useChannelChoice';

interface Props {
  contact?: Contact;
  value: SendChannel;
  blocks: ChannelBlocks;
  onChange: (channel: SendChannel) => void;
}

function explain(channel: SendChannel, blocks: ChannelBlocks): string {
  const [label, reason] = [CHANNEL_LABELS[channel], blocks[channel] ?? ''];
  return reason.includes(label) ? reason : `${label}: ${reason}`;
}

/** A channel that the contact has always says why it is off. The others say so on request. */
export function ChannelSwitch({ contact, value, blocks, onChange }: Props) {
  const [explainsAll, setExplainsAll] = useState(false);
  const blocked = SEND_CHANNELS.filter((channel) => blocks[channel] !== null);
  const surprising = blocked.filter(
    (channel) => channel === value || (contact && addressOn(channel, contact)),
  );

  return (
    <Column gap="xs" style={styles.switch}>
      <Row gap="none">
        <Row wrap fill style={styles.chips}>
          {SEND_CHANNELS.map((channel) => (
            <Chip
              key={channel}
              label={CHANNEL_LABELS[channel]}
              icon={channel === value ? CHANNEL_ICONS[channel] : undefined}
              selected={channel === value}
              disabled={blocked.includes(channel)}
              onPress={() => onChange(channel)}
            />
          ))}
        </Row>
        {blocked.length > surprising.length && (
          <IconButton
            icon={explainsAll ? 'help-circle' : 'help-circle-outline'}
            color="muted"
            label="Why some channels are off"
            onPress={() => setExplainsAll(!explainsAll)}
          />
        )}
      </Row>
      {(explainsAll ? blocked : surprising).map((channel) => (
        <Detail
          key={channel}
          icon="ban-outline"
          color={surprising.includes(channel) ? 'amber' : 'muted'}
          text={explain(channel, blocks)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  switch: { marginTop: -space.xs },
  chips: { rowGap: 0, columnGap: space.xs + 2 },
});
