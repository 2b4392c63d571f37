import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colorOf, radius, space, type ColorName, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

export function Dot({ color, size = 7 }: { color: ColorName; size?: number }) {
  const backgroundColor = colorOf(usePalette(), color);
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor }} />;
}

export interface PillProps {
  label: string;
  tone: Tone;
  /** A status has a dot. Tags and counts go without. */
  plain?: boolean;
  trailingIcon?: IconName;
}

export function Pill({ label, tone, plain, trailingIcon }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette().tones[tone].fill }]}>
      {!plain && <Dot color={tone} />}
      <Text variant="caption" color={tone} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 1,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
