import { EventMenu } from '@/components/events/EventMenu';
import { EventOverview } from '@/components/events/EventOverview';
import { EventResults } from '@/components/events/EventResults';
import { GuestList } from '@/components/events/GuestList';
import { Button, LoadedScreen, optionsOf, Row, Screen, Segments } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { EventDraft, LiveEvent } from '@/domain/events/types';
import { useKeptState } from '@/hooks/core/useKeptState';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';
import { useDraft } from '@/hooks/useDrafts';
import { useEventActions, useLiveEvent } from '@/hooks/useEvents';
import { useGuestGroup } from '@/hooks/useGuests';

const TABS = { overview: 'Overview', guests: 'Guests', results: 'Results' };

function UnpublishedEvent({ draft }: { draft: EventDraft }) {
  const actions = useEventActions(draft, null);
  const isOnline = useIsOnline();
  const parts = { draft, event: null, actions };
  const publish = (
    <Button
      label="Publish event"
      busy={actions.publish.isRunning}
      disabled={!isOnline}
      onPress={actions.publish.run}
    />
  );
  return (
    <Screen
      title={draft.content.title}
      actions={<EventMenu {...parts} />}
      footer={actions.isMine && publish}
    >
      <EventOverview {...parts} />
    </Screen>
  );
}

function PublishedEvent({ draft, event }: { draft: EventDraft; event: LiveEvent }) {
  const eventId = event.id;
  const parts = { draft, event, actions: useEventActions(draft, event) };
  const [tab, setTab] = useKeptState<keyof typeof TABS>(`event.tab ${eventId}`, 'overview');
  const [group] = useGuestGroup(event);
  const { open } = useNavigator();
  const footer = (
    <Row>
      <Button
        kind="secondary"
        icon="chatbubbles-outline"
        label="Message"
        onPress={() => open('MessageGuests', { eventId, group })}
        fill
      />
      {event.cancelledAt === null && (
        <Button
          icon="scan-outline"
          label="Check in"
          onPress={() => open('CheckIn', { eventId })}
          fill
        />
      )}
    </Row>
  );
  return (
    <Screen
      title={event.title}
      actions={<EventMenu {...parts} />}
      toolbar={<Segments options={optionsOf(TABS)} value={tab} onChange={setTab} />}
      footer={footer}
    >
      {tab === 'overview' && <EventOverview {...parts} />}
      {tab === 'guests' && <GuestList event={event} />}
      {tab === 'results' && <EventResults event={event} />}
    </Screen>
  );
}

function EventDetail({ draft }: { draft: EventDraft }) {
  const source = useLiveEvent(draft.live && draft.id);
  if (!draft.live) return <UnpublishedEvent draft={draft} />;
  return (
    <LoadedScreen title={draft.content.title} noun="event" source={source}>
      {(event) => <PublishedEvent draft={draft} event={event} />}
    </LoadedScreen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  return (
    <LoadedScreen title="Event" noun="event" source={useDraft('events', route.params.eventId)}>
      {(draft) => <EventDetail draft={draft} />}
    </LoadedScreen>
  );
}
