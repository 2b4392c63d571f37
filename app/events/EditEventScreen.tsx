import { CarryOverFields, EventFields } from '@/components/events/EventFields';
import { FormScreen, LoadedScreen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { EventDraft } from '@/domain/events/types';
import { useDraft } from '@/hooks/useDrafts';
import { useEditEventForm } from '@/hooks/useEventForm';

function EditEventForm({ draft }: { draft: EventDraft }) {
  const { form, publishes } = useEditEventForm(draft);
  return (
    <FormScreen
      title="Edit event"
      form={form}
      saveLabel={publishes ? 'Publish changes' : 'Save draft'}
    >
      {!draft.live && <CarryOverFields form={form} />}
      <EventFields form={form} />
    </FormScreen>
  );
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>) {
  return (
    <LoadedScreen title="Edit event" noun="event" source={useDraft('events', route.params.eventId)}>
      {(draft) => <EditEventForm draft={draft} />}
    </LoadedScreen>
  );
}
