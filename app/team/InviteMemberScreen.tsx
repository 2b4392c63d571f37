import { RoleField } from '@/components/team/RoleField';
import { FormScreen, TextField } from '@/components/ui';
import { useInviteForm } from '@/hooks/useTeam';

export function InviteMemberScreen() {
  const form = useInviteForm();
  return (
    <FormScreen title="Invite someone" form={form} saveLabel="Send invitation">
      <TextField
        label="Email"
        kind="email"
        placeholder="name@example.com"
        hint="The address of the Google account that they will sign in with."
        {...form.field('email')}
      />
      <RoleField {...form.field('role')} />
    </FormScreen>
  );
}
