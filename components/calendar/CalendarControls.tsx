import { useState } from 'react';

import {
  Column,
  Icon,
  IconButton,
  optionsOf,
  Row,
  Segments,
  Text,
  Touchable,
} from '@/components/ui';
import { DAYS_IN_WEEK, formatDay } from '@/domain/calendar/weeks';
import { addDays, dayOf, instantAt } from '@/domain/core/time';
import { useEnvironment } from '@/hooks/core/useEnvironment';
import type { Calendar, CalendarSpan } from '@/hooks/useCalendar';

import { WeekStrip } from './WeekStrip';

const SPANS = optionsOf<CalendarSpan>({ day: 'Day', week: 'Week' });

function MonthButton({ calendar: { day, setDay, timezone } }: { calendar: Calendar }) {
  const { DatePicker } = useEnvironment().device;
  const [isPicking, setIsPicking] = useState(false);
  const month = formatDay(day, 'MMMM yyyy');
  return (
    <Column gap="none" fill>
      <Touchable aria-label={`Go to date: ${month}`} onPress={() => setIsPicking(true)}>
        <Row gap="xs">
          <Text variant="strong">{month}</Text>
          <Icon name="chevron-down" size={16} color="primary" />
        </Row>
      </Touchable>
      {isPicking && (
        <DatePicker
          title="Go to date"
          mode="date"
          value={instantAt(day, timezone, '12:00')}
          zone={timezone}
          onPick={(picked) => {
            setIsPicking(false);
            setDay(dayOf(picked, timezone));
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

export function CalendarControls({ calendar }: { calendar: Calendar }) {
  const { today, day, setDay, weekStart, span, setSpan } = calendar;
  const moveByWeeks = (count: number) => setDay(addDays(day, count * DAYS_IN_WEEK));
  return (
    <>
      <Segments options={SPANS} value={span} onChange={setSpan} />
      <Row gap="none">
        <MonthButton calendar={calendar} />
        <IconButton icon="chevron-back" label="Previous week" onPress={() => moveByWeeks(-1)} />
        <IconButton icon="chevron-forward" label="Next week" onPress={() => moveByWeeks(1)} />
      </Row>
      <WeekStrip
        weekStart={weekStart}
        today={today}
        chosen={span === 'day' ? day : null}
        onChoose={(chosen) => {
          setDay(chosen);
          setSpan('day');
        }}
      />
    </>
  );
}
