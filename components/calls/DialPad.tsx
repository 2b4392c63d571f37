import { TextInput } from 'react-native';

import { Column, Text } from '@/components/ui';
import { size, typography } from '@/constants/theme';
import { makeStyles, useLayout, usePalette } from '@/hooks/core/useTheme';
import type { Dialer } from '@/hooks/useDialer';

import { Keypad } from './Keypad';

/** The number, whose it is, and the keys. The number is a field, so that one can paste into it. */
export function DialPad({ dialer }: { dialer: Dialer }) {
  const styles = useStyles();
  const { text, name, error } = dialer;
  // On a phone the keys stay low, where a thumb reaches them.
  const justifyContent = useLayout().isTablet ? 'center' : 'flex-end';
  return (
    <Column gap="lg" style={[styles.pad, { justifyContent }]}>
      <Column gap="none">
        <TextInput
          aria-label="Number to call"
          placeholder="Enter a number"
          placeholderTextColor={usePalette().muted}
          inputMode="none"
          value={text}
          onChangeText={dialer.change}
          maxFontSizeMultiplier={1.2}
          style={styles.number}
        />
        <Text variant="label" color={error ? 'danger' : 'primary'} aria-live="polite" centered>
          {error ?? name ?? ' '}
        </Text>
      </Column>
      <Keypad onPress={dialer.press} onErase={dialer.erase} onClear={() => dialer.change('')} />
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  pad: { flexGrow: 1, width: '100%', maxWidth: 360, alignSelf: 'center' },
  number: {
    minHeight: size.createButton,
    fontSize: 30,
    fontWeight: typography.strong.fontWeight,
    textAlign: 'center',
    color: palette.text,
  },
}));
