import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { colorOf, typography, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  /** Takes the rest of a row, and wraps instead of pushing its neighbours out. */
  fill?: boolean;
  children: ReactNode;
}

export function Text({ variant = 'body', color = 'text', centered, fill, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <PaperText
      {...rest}
      style={[
        typography[variant],
        { color: colorOf(palette, color), flexShrink: 1, minWidth: 0 },
        centered && { textAlign: 'center' },
        fill && { flexGrow: 1, flexBasis: 0 },
        style,
      ]}
    />
  );
}
