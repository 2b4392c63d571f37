import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radius, size, space } from '@/constants/theme';
import { formatIn } from '@/domain/core/time';
import type { EventDetails } from '@/domain/events/types';
import { makeStyles } from '@/hooks/core/useTheme';

/** The event's day as a leaf of a tear-off calendar. The text beside it says the same. */
export function DateLeaf({ event: { startAt, timezone } }: { event: EventDetails }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.leaf}>
      <Text variant="caption" color="onPrimary" style={styles.month} centered>
        {formatIn(startAt, timezone, 'MMM')}
      </Text>
      <Text variant="heading" style={styles.day} centered>
        {formatIn(startAt, timezone, 'd')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  leaf: {
    minWidth: size.input,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
  month: { padding: space.xs / 2, textTransform: 'uppercase', backgroundColor: palette.primary },
  day: { padding: space.xs },
}));
