import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES: Tone[] = ['brand', 'blue', 'amber', 'green', 'grey'];

function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const tone = TONES[(name.length + (name.codePointAt(0) ?? 0)) % TONES.length] ?? 'brand';
  const initials = initialsOf(name);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: usePalette().tones[tone].fill,
      }}
    >
      {initials ? (
        <Text variant={size < 40 ? 'caption' : 'strong'} color={tone} allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" size={size / 2} color={tone} />
      )}
    </View>
  );
}
