import { useState } from 'react';

import { ImageField } from '@/components/images/ImageField';
import { MergeTextField } from '@/components/sequences/MergeTextField';
import {
  Card,
  Column,
  IconButton,
  optionsOf,
  Row,
  SectionHeading,
  Segments,
  SwitchField,
  TextField,
} from '@/components/ui';
import { GUEST_MERGE_FIELDS } from '@/domain/events/notices';
import { DEFAULT_REMINDERS, REMINDER_LABELS } from '@/domain/events/reminders';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/events/types';
import type { EventForm } from '@/hooks/useEventForm';

import { ScheduleFields } from './ScheduleFields';

const FORMATS = optionsOf({ online: 'Online', inPerson: 'In person' });

interface Props {
  form: EventForm;
}

function PlaceFields({ form: { values, field } }: Props) {
  return (
    <Card>
      <Segments options={FORMATS} {...field('format')} />
      {values.format === 'online' ? (
        <TextField
          label="Join link"
          kind="link"
          placeholder="meet.example.com/your-room"
          hint="Never shown on the page. Guests join from their ticket."
          {...field('joinUrl')}
        />
      ) : (
        <TextField label="Venue" placeholder="Name and street address" {...field('venue')} />
      )}
    </Card>
  );
}

function SeatFields({ form: { field } }: Props) {
  const capacity = field('capacity');
  return (
    <Card>
      <TextField
        label="Capacity"
        kind="number"
        placeholder="No limit"
        maxLength={7}
        error={capacity.error}
        value={capacity.value?.toString()}
        onChange={(typed) => {
          const digits = typed.replace(/\D/g, '');
          capacity.onChange(digits ? Number(digits) : null);
        }}
      />
      {capacity.value !== null && (
        <SwitchField
          label="Waitlist"
          hint="A freed seat goes to the first who is waiting."
          {...field('hasWaitlist')}
        />
      )}
    </Card>
  );
}

function ReminderFields({ form: { values, field }, kind }: Props & { kind: ReminderKind }) {
  const message = field(`reminders.${kind}.message`);
  const [isEditing, setIsEditing] = useState(message.value !== DEFAULT_REMINDERS[kind].message);
  const { isOn } = values.reminders[kind];
  const name = `Message ${REMINDER_LABELS[kind].toLowerCase()}`;
  return (
    <Card>
      <Row>
        <Column fill>
          <SwitchField
            label={REMINDER_LABELS[kind]}
            hint="By email, and by text with consent."
            {...field(`reminders.${kind}.isOn`)}
          />
        </Column>
        <IconButton
          icon={isEditing ? 'chevron-up' : 'create-outline'}
          label={`${isEditing ? 'Hide' : 'Edit'} the ${name.toLowerCase()}`}
          disabled={!isOn}
          onPress={() => setIsEditing(!isEditing)}
        />
      </Row>
      {isOn && (isEditing || Boolean(message.error)) && (
        <MergeTextField
          label={name}
          hint="The time and the guest's ticket link are added."
          fields={GUEST_MERGE_FIELDS}
          {...message}
          multiline
        />
      )}
    </Card>
  );
}

export function CarryOverFields({ form }: Props) {
  const { value, onChange } = form.field('carryOver');
  if (!value) return null;
  return (
    <Card>
      <SwitchField
        label="Take over its web address"
        hint="The earlier event's ads, links and printed QR codes will lead to this one."
        value={value.address}
        onChange={(address) => onChange({ ...value, address })}
      />
      <SwitchField
        label="Use its sequences"
        hint="Guests get the same follow-up as last time."
        value={value.sequences}
        onChange={(sequences) => onChange({ ...value, sequences })}
      />
    </Card>
  );
}

export function EventFields({ form }: Props) {
  return (
    <>
      <Card>
        <TextField label="Title" {...form.field('title')} />
        <TextField
          label="Description"
          placeholder="What will guests learn, make or take home?"
          {...form.field('description')}
          multiline
        />
        <ImageField label="Cover" {...form.field('cover')} />
      </Card>
      <SectionHeading title="When" />
      <ScheduleFields form={form} />
      <SectionHeading title="Where" />
      <PlaceFields form={form} />
      <SectionHeading title="Seats" />
      <SeatFields form={form} />
      <SectionHeading title="Reminders" />
      {REMINDER_KINDS.map((kind) => (
        <ReminderFields key={kind} form={form} kind={kind} />
      ))}
    </>
  );
}
