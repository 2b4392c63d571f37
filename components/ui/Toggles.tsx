import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { size } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchField(props: ToggleProps & { hint?: string | null; error?: string | null }) {
  const { label, hint, error, value, onChange, disabled } = props;
  const palette = usePalette();
  const note = error || hint;
  return (
    <Row gap="md" style={styles.switchRow}>
      <Column gap="none" fill>
        <Text variant="label">{label}</Text>
        {note ? (
          <Text variant="small" color={error ? 'danger' : 'muted'}>
            {note}
          </Text>
        ) : null}
      </Column>
      <Switch
        // A native switch, unlike a view, does not read `aria-label`.
        accessibilityLabel={label}
        color={palette.primary}
        disabled={disabled}
        hitSlop={12}
        value={value}
        onValueChange={(isOn) => void onChange(isOn)}
      />
    </Row>
  );
}

/** A round checkbox. Its label is for screen readers, since the text beside it belongs to its row. */
export function Checkbox({ label, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <Icon
        name={value ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={value ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: size.touch },
  checkbox: { alignItems: 'center' },
});
