import type { IconName } from '@/constants/icons';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** The options of a record of labels, in its order. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  onPress: () => unknown;
  selected?: boolean;
  isDestructive?: boolean;
}

/** A row of a picker or a menu. */
export function OptionRow(props: OptionRowProps) {
  const { label, detail, icon, disabled, selected, isDestructive, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />}
      <Column gap="none" fill>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {selected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: palette.tint },
  label: { fontWeight: '500' },
}));
