import { FormScreen, PhoneField, TextField } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useWalkInForm } from '@/hooks/useGuests';

export function WalkInScreen({ route }: ScreenProps<'WalkIn'>) {
  const form = useWalkInForm(route.params.eventId);
  return (
    <FormScreen title="Add a walk-in" form={form} saveLabel="Add and check in">
      <TextField label="Name" kind="name" {...form.field('name')} />
      <TextField label="Email" kind="email" {...form.field('email')} />
      <PhoneField
        label="Phone"
        hint="An email or a phone is enough. They become a contact, and get the follow-up."
        {...form.field('phone')}
      />
    </FormScreen>
  );
}
