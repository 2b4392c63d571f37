import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colorOf, radius, type ColorName, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'softText' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={colorOf(usePalette(), color)} />;
}

/** An icon on a pastel square. */
export function IconTile({ name, tone = 'brand' }: { name: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().tones[tone].fill }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
