import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/core/useTheme';

import { Row } from './Layout';
import { Text } from './Text';

// The same drawing as assets/mark.svg.
const SHOOT =
  'M27 57C27 46 23 38 23 27C23 15 31 8 40 8S55 14 55 22S50 34 43.5 34S34.5 30 34.5 25.5S37.5 19 41 19C43.3 19 45 20.6 45 23';
const LEAF = 'M25 47C16 48 8 42 7 32C16 31 24 37 25 47Z';
const MARK_SIZE = 32;

export function Mark() {
  const { primary } = usePalette();
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 64 64">
      <Path d={SHOOT} fill="none" stroke={primary} strokeWidth={5} strokeLinecap="round" />
      <Path d={LEAF} fill={primary} />
    </Svg>
  );
}

export function Wordmark() {
  return (
    <Row gap="xs">
      <Mark />
      <Text variant="wordmark">Tendril</Text>
    </Row>
  );
}
