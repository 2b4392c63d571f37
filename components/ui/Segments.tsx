import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/core/useTheme';

import type { Option } from './OptionRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.thumb]}
          >
            <Text variant="label" color={isChosen ? 'text' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  // Segments that don't fit take a second line, since shrinking them would break their words.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: palette.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: palette.track,
  },
  thumb: { backgroundColor: palette.thumb },
}));
