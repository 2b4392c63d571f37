import { CarryOverFields, EventFields } from '@/components/events/EventFields';
import { FormScreen, LoadedScreen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { EventDraft } from '@/domain/events/types';
import { useDraft } from '@/hooks/useDrafts';
import { useNewEventForm } from '@/hooks/useEventForm';

function NewEventForm({ original }: { original: EventDraft | null }) {
  const form = useNewEventForm(original);
  return (
    <FormScreen
      title={original ? 'Duplicate event' : 'New event'}
      form={form}
      saveLabel="Create event"
    >
      <CarryOverFields form={form} />
      <EventFields form={form} />
    </FormScreen>
  );
}

function DuplicateEvent({ originalId }: { originalId: string }) {
  return (
    <LoadedScreen title="Duplicate event" noun="event" source={useDraft('events', originalId)}>
      {(original) => <NewEventForm original={original} />}
    </LoadedScreen>
  );
}

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>) {
  const { copyOf } = route.params;
  return copyOf ? <DuplicateEvent originalId={copyOf} /> : <NewEventForm original={null} />;
}
