import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { space, type ColorName } from '@/constants/theme';

import { Card, type CardProps } from './Card';
import { Icon } from './Icon';
import { Column, Divider, Row } from './Layout';
import type { PillProps } from './Pill';
import { Text } from './Text';
import { TitleRow } from './TitleRow';

export interface DetailProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** A short fact after its icon. */
export function Detail({ icon, text, color, numberOfLines }: DetailProps) {
  return (
    <Row style={styles.detail}>
      <Icon name={icon} size={16} color={color ?? 'muted'} />
      <Text variant="small" color={color ?? 'softText'} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Row>
  );
}

interface Props extends Pick<CardProps, 'onPress' | 'selected' | 'label'> {
  title: string;
  subtitle?: string | null;
  status?: PillProps | null;
  leading?: ReactNode;
  /** Anything falsy is left out, so an entry can be conditional. */
  details?: (DetailProps | false | '' | null | undefined)[];
  children?: ReactNode;
}

/** The row of most lists: a bold name and its status, a muted line, a divider, then details. */
export function ListCard({ title, subtitle, status, leading, details, children, ...card }: Props) {
  const shown = (details ?? []).flatMap((detail) => detail || []);
  return (
    <Card {...card} style={styles.card}>
      <Row gap="md">
        {leading}
        <Column gap="none" fill>
          <TitleRow status={status}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
          </TitleRow>
          {subtitle ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      {shown.length > 0 && (
        <>
          <Divider />
          <Row wrap style={styles.details}>
            {shown.map((detail) => (
              <Detail key={detail.icon + detail.text} {...detail} />
            ))}
          </Row>
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm + 2 },
  details: { columnGap: space.lg, rowGap: space.xs },
  detail: { gap: space.xs + 2, flexShrink: 1, maxWidth: '100%' },
});
