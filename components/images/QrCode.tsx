import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/core/useTheme';
import { qrCodeOf } from '@/site/qr';

export function QrCode({ text, label, width }: { text: string; label: string; width: number }) {
  const palette = usePalette();
  const { size, path } = useMemo(() => qrCodeOf(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={palette.codePaper} />
        <Path d={path} fill={palette.codeInk} />
      </Svg>
    </View>
  );
}
