import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string | null;
  selected?: boolean;
  onPress: () => unknown;
}

/** A row with a pastel icon tile that leads to another screen, as in Settings. */
export function LinkRow({ icon, tone, title, detail, selected, onPress }: Props) {
  return (
    <Card onPress={onPress} selected={selected}>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column gap="none" fill>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
