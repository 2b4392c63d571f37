import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, size, space, typography } from '@/constants/theme';
import { useRevealedOnError } from '@/hooks/core/useFieldScrolling';
import { makeStyles } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldFrameProps {
  label: string;
  /** Advice under the field, until an error takes its place. */
  hint?: string | null;
  error?: string | null;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }) {
  const note = error || hint;
  const ref = useRevealedOnError(Boolean(error));
  return (
    <View ref={ref} collapsable={false} style={{ gap: space.xs + 2 }}>
      <Text variant="label">{label}</Text>
      {children}
      {note ? (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldButtonProps {
  label: string;
  text: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  hasError?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** Looks like an input, and opens a picker. */
export function FieldButton(props: FieldButtonProps) {
  const { label, text, placeholder, icon = 'chevron-down', hasError, disabled, onPress } = props;
  const styles = useInputStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.box, styles.row, hasError && styles.invalid]}
    >
      <Text color={text ? 'text' : 'muted'} numberOfLines={1} fill>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}

export const useInputStyles = makeStyles((palette) => ({
  box: {
    minHeight: size.input,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: {
    fontSize: typography.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    maxHeight: 280,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.danger },
  readOnly: { backgroundColor: palette.page, borderColor: palette.border },
}));
