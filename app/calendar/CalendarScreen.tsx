import { CalendarControls } from '@/components/calendar/CalendarControls';
import { SalesCallCard } from '@/components/calendar/SalesCallCard';
import { Button, Column, PagedList, Screen, SectionHeading } from '@/components/ui';
import type { SalesCall } from '@/domain/calendar/types';
import { zoneCity } from '@/domain/core/places';
import { useFormat } from '@/hooks/core/useFormat';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useCalendar } from '@/hooks/useCalendar';

export function CalendarScreen() {
  const calendar = useCalendar();
  const { calls, timezone, today, day, setDay, span } = calendar;
  const format = useFormat();
  const { open } = useNavigator();
  const selectedId = useSelected('SalesCallDetail')?.salesCallId;
  const book = () => open('BookCall', { day });
  const headingOf = (call: SalesCall) => format.nearDay(call.startAt);

  return (
    <Screen
      title="Calendar"
      subtitle={`${zoneCity(timezone)} time`}
      actions={
        day !== today && (
          <Button kind="secondary" label="Today" onPress={() => setDay(today)} compact />
        )
      }
      toolbar={<CalendarControls calendar={calendar} />}
      create={{ label: 'Book call', onPress: book }}
    >
      <PagedList
        list={calls}
        empty={{
          icon: 'calendar-outline',
          title: span === 'day' ? 'No calls on this day' : 'No calls this week',
          action: { label: 'Book call', onPress: book },
        }}
        renderRow={(call, previous) => (
          <Column gap="xs">
            {(!previous || headingOf(previous) !== headingOf(call)) && (
              <SectionHeading title={headingOf(call)} />
            )}
            <SalesCallCard
              call={call}
              title={call.contactName}
              subtitle={call.notes}
              selected={call.id === selectedId}
              onPress={() => open('SalesCallDetail', { salesCallId: call.id })}
            />
          </Column>
        )}
      />
    </Screen>
  );
}
