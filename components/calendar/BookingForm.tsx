import { ContactField } from '@/components/contacts/ContactField';
import { MemberField } from '@/components/team/MemberField';
import { Banner, DateTimeField, Field, FormScreen, Segments, TextField } from '@/components/ui';
import { hasStarted } from '@/domain/calendar/slots';
import { CALL_DURATIONS } from '@/domain/calendar/types';
import { zoneCity } from '@/domain/core/places';
import { useNow } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';
import { useBookingForm, type BookingStart } from '@/hooks/useSalesCalls';

const DURATIONS = CALL_DURATIONS.map((minutes) => ({ value: minutes, label: `${minutes} min` }));

export function BookingForm(start: BookingStart) {
  const now = useNow();
  const { timezone } = useSession().workspace;
  const form = useBookingForm(start);
  const isMoving = Boolean(start.booked);
  return (
    <FormScreen
      title={isMoving ? 'Move call' : 'Book call'}
      subtitle={start.booked?.contactName}
      form={form}
      saveLabel={isMoving ? 'Save call' : 'Book call'}
    >
      {!isMoving && <ContactField label="Contact" {...form.field('contactId')} />}
      <MemberField label="Member" {...form.field('memberId')} />
      <DateTimeField label="Start" hint={`${zoneCity(timezone)} time`} {...form.field('startAt')} />
      {hasStarted(form.values, now) && (
        <Banner tone="amber" text="This time has passed, so the call can't be moved afterwards." />
      )}
      <Field label="Duration">
        <Segments options={DURATIONS} {...form.field('durationMin')} />
      </Field>
      <TextField label="Notes" placeholder="What to cover" multiline {...form.field('notes')} />
    </FormScreen>
  );
}
