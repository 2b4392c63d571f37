import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/core/useTheme';

const KEYS = [
  ['1', ' '],
  ['2', 'ABC'],
  ['3', 'DEF'],
  ['4', 'GHI'],
  ['5', 'JKL'],
  ['6', 'MNO'],
  ['7', 'PQRS'],
  ['8', 'TUV'],
  ['9', 'WXYZ'],
  ['+'],
  ['0'],
] satisfies [sign: string, letters?: string][];

interface Props {
  onPress: (sign: string) => void;
  onErase: () => void;
  onClear: () => void;
}

export function Keypad({ onPress, onErase, onClear }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.pad}>
      {KEYS.map(([sign, letters]) => (
        <Touchable
          key={sign}
          aria-label={sign}
          onPress={() => onPress(sign)}
          style={[styles.key, styles.raised]}
        >
          <Text variant="title" style={styles.sign}>
            {sign}
          </Text>
          {letters ? (
            <Text variant="caption" color="muted">
              {letters}
            </Text>
          ) : null}
        </Touchable>
      ))}
      <Touchable
        aria-label="Delete the last digit"
        onPress={onErase}
        onLongPress={onClear}
        style={styles.key}
      >
        <Icon name="backspace-outline" size={28} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: { flexBasis: '30%', flexGrow: 1, minHeight: 62, alignItems: 'center' },
  raised: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  sign: { fontWeight: '600' },
}));
