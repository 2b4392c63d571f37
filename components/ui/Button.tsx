import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colorOf, radius, size, space, type ColorName } from '@/constants/theme';
import { makeStyles, usePalette } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'secondary' | 'danger' | 'plain';

const INKS: Record<Kind, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  plain: 'primary',
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: Kind;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** For headers and rows of actions. */
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'primary', icon, busy, disabled, compact, fill } = props;
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[kind], compact && styles.compact, fill && styles.fill]}
    >
      {busy && <ActivityIndicator color={colorOf(palette, ink)} />}
      {!busy && icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  color?: ColorName;
  /** `soft` sits on a grey square, `primary` on a green circle. */
  kind?: 'plain' | 'soft' | 'primary';
}

export function IconButton({ label, icon, color, kind = 'plain', ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.iconButton, styles[kind]]}>
      <Icon name={icon} size={22} color={color ?? (kind === 'primary' ? 'onPrimary' : 'text')} />
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.lg, gap: space.xs + 2 },
  fill: { flexGrow: 1, flexShrink: 1 },
  iconButton: { alignItems: 'center', borderRadius: radius.round },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
  danger: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.danger },
  soft: { backgroundColor: palette.page, borderRadius: radius.control },
  plain: {},
}));
