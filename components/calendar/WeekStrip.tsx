import { View } from 'react-native';

import { Dot, Row, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { daysOfWeek, formatDay } from '@/domain/calendar/weeks';
import type { Day } from '@/domain/core/time';
import { makeStyles } from '@/hooks/core/useTheme';
import { useHasCalls } from '@/hooks/useCalendar';

// Seven columns have to fit side by side, however large the system's text is.
const MAX_TEXT_SCALE = 1.3;

interface DayCellProps {
  day: Day;
  isToday: boolean;
  isChosen: boolean;
  onPress: () => void;
}

function DayCell({ day, isToday, isChosen, onPress }: DayCellProps) {
  const styles = useStyles();
  const hasCalls = useHasCalls(day);
  const spoken = [formatDay(day, 'EEEE, MMMM d'), isToday && 'today', hasCalls && 'has calls'];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-selected={isChosen}
      onPress={onPress}
      style={styles.cell}
    >
      <Text
        variant="caption"
        color={isToday ? 'primary' : 'muted'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {formatDay(day, 'EEE')}
      </Text>
      <View style={[styles.square, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          variant="strong"
          color={isChosen ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {formatDay(day, 'd')}
        </Text>
        <View style={styles.dot}>
          {hasCalls && <Dot size={5} color={isChosen ? 'onPrimary' : 'primary'} />}
        </View>
      </View>
    </Touchable>
  );
}

interface Props {
  weekStart: Day;
  today: Day;
  chosen: Day | null;
  onChoose: (day: Day) => void;
}

export function WeekStrip({ weekStart, today, chosen, onChoose }: Props) {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.strip}>
      {daysOfWeek(weekStart).map((day) => (
        <DayCell
          key={day}
          day={day}
          isToday={day === today}
          isChosen={day === chosen}
          onPress={() => onChoose(day)}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  strip: { marginHorizontal: -space.md },
  cell: { flex: 1, alignItems: 'center', gap: space.xs },
  square: {
    width: 40,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { backgroundColor: palette.tones.brand.fill },
  chosen: { backgroundColor: palette.primary },
  dot: { position: 'absolute', bottom: space.xs },
}));
