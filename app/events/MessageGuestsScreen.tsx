import { MergeTextField } from '@/components/sequences/MergeTextField';
import {
  Field,
  FormScreen,
  LoadedScreen,
  optionsOf,
  Segments,
  SelectField,
  TextField,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { countOf, formatCount } from '@/domain/core/text';
import { GUEST_MERGE_FIELDS } from '@/domain/events/notices';
import {
  GUEST_STATUS_LABELS,
  GUEST_STATUSES,
  type GuestStatus,
  type LiveEvent,
} from '@/domain/events/types';
import { useLiveEvent } from '@/hooks/useEvents';
import { useGroupMessageForm } from '@/hooks/useGuests';

const CHANNELS = optionsOf({ email: 'Email', sms: 'SMS' });
const LEFT_OUT = {
  email: 'Anyone who has unsubscribed or gave no email is left out.',
  sms: 'Only guests who agreed to texts get it.',
};

function GroupMessageForm({ event, firstGroup }: { event: LiveEvent; firstGroup: GuestStatus }) {
  const form = useGroupMessageForm(event, firstGroup);
  const { group, channel } = form.values;
  const groups = GUEST_STATUSES.map((status) => ({
    value: status,
    label: `${GUEST_STATUS_LABELS[status]} (${formatCount(event.counts[status])})`,
  }));
  return (
    <FormScreen
      title="Message guests"
      subtitle={event.title}
      form={form}
      saveLabel={`Send to ${countOf(event.counts[group], 'guest')}`}
      saveDisabled={event.counts[group] === 0}
    >
      <SelectField label="To" options={groups} {...form.field('group')} />
      <Field label="Send by" hint={LEFT_OUT[channel]}>
        <Segments options={CHANNELS} {...form.field('channel')} />
      </Field>
      {channel === 'email' && <TextField label="Subject" {...form.field('subject')} />}
      <MergeTextField
        label="Message"
        fields={GUEST_MERGE_FIELDS}
        {...form.field('body')}
        multiline
      />
    </FormScreen>
  );
}

export function MessageGuestsScreen({ route: { params } }: ScreenProps<'MessageGuests'>) {
  return (
    <LoadedScreen title="Message guests" noun="event" source={useLiveEvent(params.eventId)}>
      {(event) => <GroupMessageForm event={event} firstGroup={params.group} />}
    </LoadedScreen>
  );
}
