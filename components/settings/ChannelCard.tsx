import type { ReactNode } from 'react';

import { Card, Column, Divider, IconTile, Row, Text, TitleRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

const STATES = {
  connected: { label: 'Connected', tone: 'green' },
  sendOnly: { label: 'Sending only', tone: 'amber' },
  noNumber: { label: 'No number', tone: 'amber' },
  notConnected: { label: 'Not connected', tone: 'grey' },
} as const;

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  state: keyof typeof STATES;
  children: ReactNode;
}

export function ChannelCard({ icon, tone, title, state, children }: Props) {
  return (
    <Card>
      <Row gap="md" accessible>
        <IconTile name={icon} tone={tone} />
        <Column fill>
          <TitleRow status={STATES[state]}>
            <Text variant="strong">{title}</Text>
          </TitleRow>
        </Column>
      </Row>
      <Divider />
      {children}
    </Card>
  );
}
