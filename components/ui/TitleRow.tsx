import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '@/constants/theme';

import { Column, Row } from './Layout';
import { Pill, type PillProps } from './Pill';

const LARGE_TEXT_SCALE = 1.25;

interface Props {
  status?: PillProps | null;
  children: ReactNode;
}

/** A title with its status at the right. In large text the pill moves down to give it the line. */
export function TitleRow({ status, children }: Props) {
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
  return (
    <Row align="flex-start" wrap={isTextLarge} style={styles.row}>
      <Column gap="none" fill={!isTextLarge} style={isTextLarge && styles.asWideAsItsText}>
        {children}
      </Column>
      {status && <Pill {...status} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.xs },
  asWideAsItsText: { flexGrow: 1, flexShrink: 1 },
});
