import { useMemo } from 'react';

import { Card, DateTimeField, SelectField, SwitchField } from '@/components/ui';
import { zoneChoices } from '@/domain/core/places';
import { inZone, startingAt, type Schedule } from '@/domain/events/schedule';
import type { EventForm } from '@/hooks/useEventForm';

export function ScheduleFields({ form: { values, field } }: { form: EventForm }) {
  const zones = useMemo(() => zoneChoices(), []);
  const zone = values.timezone;

  function setSchedule({ startAt, endAt, closesAt }: Schedule) {
    field('startAt').onChange(startAt);
    field('endAt').onChange(endAt);
    field('closesAt').onChange(closesAt);
  }

  return (
    <Card>
      <DateTimeField
        label="Start"
        zone={zone}
        {...field('startAt')}
        onChange={(startAt) => setSchedule(startingAt(values, startAt))}
      />
      <DateTimeField label="End" zone={zone} {...field('endAt')} />
      <SelectField
        label="Time zone"
        options={zones}
        {...field('timezone')}
        onChange={(timezone) => {
          setSchedule(inZone(values, timezone));
          field('timezone').onChange(timezone);
        }}
      />
      <SwitchField
        label="Close sign-ups early"
        hint="Otherwise they stay open until the end."
        value={values.closesAt !== null}
        onChange={(isOn) => field('closesAt').onChange(isOn ? values.startAt : null)}
      />
      {values.closesAt !== null && (
        <DateTimeField label="Closing" zone={zone} {...field('closesAt')} />
      )}
    </Card>
  );
}
