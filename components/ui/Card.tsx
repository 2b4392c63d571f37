import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/core/useTheme';

import { Touchable } from './Touchable';

export interface CardProps {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => unknown;
  /** What a screen reader says instead of reading the card's text. */
  label?: string;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, selected, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, selected && styles.selected, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} aria-selected={selected} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg - 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.tint },
}));
