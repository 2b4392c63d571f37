import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space } from '@/constants/theme';

export interface Tool {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  disabled?: boolean;
  isDestructive?: boolean;
}

/** Small labelled icons that share a row. */
export function ToolRow({ tools }: { tools: Tool[] }) {
  return (
    <Row gap="xs" align="flex-start">
      {tools.map(({ label, icon, isDestructive, ...touchable }) => (
        <Touchable key={label} {...touchable} aria-label={label} style={styles.tool}>
          <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
          <Text variant="caption" color={isDestructive ? 'danger' : 'softText'} centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tool: { flex: 1, alignItems: 'center', gap: space.xs } });
