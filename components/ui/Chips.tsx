import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, space, type Tone } from '@/constants/theme';
import { formatCount } from '@/domain/core/text';
import { makeStyles } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Dot } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  disabled?: boolean;
  /** The colour of its dot. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
  /** For a screen reader, when the label alone does not say what a tap does. */
  description?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, selected, disabled, tone, icon, trailingIcon, count } = props;
  const styles = useStyles();
  const text = count === undefined ? label : `${label} ${formatCount(count)}`;
  const ink = selected ? 'primary' : 'softText';
  return (
    <Touchable
      aria-label={props.description ?? text}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {tone && <Dot color={tone} />}
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.tint },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  rowContent: { gap: space.sm, paddingHorizontal: space.lg },
}));
