import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { knownZone } from '@/domain/core/knownZone';
import { dayOf, formatIn, formatTime, HOUR, instantAt, type Instant } from '@/domain/core/time';
import { useEnvironment } from '@/hooks/core/useEnvironment';
import { useNow } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';

import { Field, FieldButton, type FieldFrameProps } from './Field';
import { Row } from './Layout';

const LEAST_WIDTH = { date: 185, time: 125 };

interface Props extends FieldFrameProps {
  value: Instant | null;
  onChange: (value: Instant) => void;
  /** Leaves the time of day as it is. */
  dateOnly?: boolean;
  /** The workspace's, unless given. */
  zone?: string;
}

/** The date and the time are picked apart, since Android has no picker for both. */
export function DateTimeField({ value, onChange, dateOnly, ...props }: Props) {
  const { DatePicker } = useEnvironment().device;
  const { timezone } = useSession().workspace;
  const { label, error, hint, zone = timezone } = props;
  const nextHour = Math.ceil(useNow() / HOUR) * HOUR;
  const [mode, setMode] = useState<'date' | 'time' | null>(null);
  const current = value ?? nextHour;
  const hasError = Boolean(error);
  // Without a basis, Yoga gives each half a line of its own, since the text in it can grow.
  const { fontScale } = useWindowDimensions();
  const atLeast = (width: number) => ({ flexBasis: width * fontScale, flexGrow: 1, flexShrink: 1 });

  function pick(picked: Instant) {
    const [date, time] = mode === 'date' ? [picked, current] : [current, picked];
    setMode(null);
    onChange(instantAt(dayOf(date, zone), zone, formatIn(time, zone, 'HH:mm')));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap>
        <View style={atLeast(LEAST_WIDTH.date)}>
          <FieldButton
            hasError={hasError}
            label={dateOnly ? label : `${label} date`}
            text={value === null ? null : formatIn(value, zone, 'EEE, MMM d, yyyy')}
            placeholder="Choose a date"
            icon="calendar-outline"
            onPress={() => setMode('date')}
          />
        </View>
        {!dateOnly && (
          <View style={atLeast(LEAST_WIDTH.time)}>
            <FieldButton
              hasError={hasError}
              label={`${label} time`}
              text={value === null ? null : formatTime(value, zone)}
              placeholder="Time"
              icon="time-outline"
              onPress={() => setMode('time')}
            />
          </View>
        )}
      </Row>
      {mode && (
        <DatePicker
          title={label}
          mode={mode}
          value={current}
          zone={knownZone(zone)}
          onPick={pick}
          onCancel={() => setMode(null)}
        />
      )}
    </Field>
  );
}
