import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, type Space } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

interface ColumnProps extends ViewProps {
  gap?: Space | 'none';
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: ColumnProps) {
  const spacing = { gap: gap === 'none' ? 0 : space[gap] };
  const flex = fill && { flex: 1, minWidth: 0 };
  return <View {...rest} style={StyleSheet.flatten([spacing, flex, style])} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
}

export function Row({ gap = 'sm', wrap, align = 'center', style, ...rest }: RowProps) {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <Column
      {...rest}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: align, flexWrap }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}
