import { DoorList } from '@/components/events/DoorList';
import { TicketScanner } from '@/components/events/TicketScanner';
import {
  Banner,
  Button,
  Column,
  IconButton,
  LoadedScreen,
  optionsOf,
  Screen,
  SearchField,
  Segments,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { formatCount } from '@/domain/core/text';
import { mayFinishAttendance } from '@/domain/events/attendance';
import { seatsTaken } from '@/domain/events/seats';
import type { LiveEvent } from '@/domain/events/types';
import { useNow } from '@/hooks/core/useFormat';
import { useKeptState } from '@/hooks/core/useKeptState';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useDoor, useFinishAttendance } from '@/hooks/useDoor';
import { useLiveEvent } from '@/hooks/useEvents';

const WAYS = { names: 'By name', scanner: 'Scan tickets' };

function progressOf({ counts }: LiveEvent, unsentCount: number): string {
  const progress = `${formatCount(counts.attended)} of ${formatCount(seatsTaken(counts))} checked in`;
  return unsentCount > 0 ? `${progress} · ${formatCount(unsentCount)} to send` : progress;
}

function CheckIn({ event }: { event: LiveEvent }) {
  const now = useNow();
  const door = useDoor(event.id);
  const finish = useFinishAttendance(event);
  const { open } = useNavigator();
  const [chosenWay, setWay] = useKeptState<keyof typeof WAYS>(`door.way ${event.id}`, 'names');
  const hasTickets = event.format === 'inPerson';
  const way = hasTickets ? chosenWay : 'names';
  const [refused] = door.outbox.refused;
  const addWalkIn = () => open('WalkIn', { eventId: event.id });

  const toolbar = (
    <Column gap="sm">
      {hasTickets && <Segments options={optionsOf(WAYS)} value={way} onChange={setWay} />}
      {way === 'names' && (
        <SearchField label="Search guests" value={door.search} onChange={door.setSearch} />
      )}
      {refused && (
        <Banner
          tone="red"
          text={refused.refusal}
          action={{ label: 'Dismiss', onPress: () => door.outbox.dismiss(refused.id) }}
        />
      )}
    </Column>
  );
  const footer = way === 'names' && mayFinishAttendance(event, now) && (
    <Button
      kind={now >= event.endAt ? 'primary' : 'secondary'}
      label="Finish attendance"
      busy={finish.isRunning}
      onPress={finish.run}
    />
  );
  return (
    <Screen
      title={event.title}
      subtitle={progressOf(event, door.outbox.unsentCount)}
      actions={<IconButton icon="person-add-outline" label="Add a walk-in" onPress={addWalkIn} />}
      toolbar={toolbar}
      footer={footer}
    >
      {way === 'names' ? (
        <DoorList door={door} onWalkIn={addWalkIn} />
      ) : (
        <TicketScanner door={door} />
      )}
    </Screen>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  return (
    <LoadedScreen title="Check in" noun="event" source={useLiveEvent(route.params.eventId)}>
      {(event) => <CheckIn event={event} />}
    </LoadedScreen>
  );
}
