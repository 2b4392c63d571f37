import { Fact } from '@/components/settings/Fact';
import { OwnForwardingCard } from '@/components/settings/OwnForwardingCard';
import { Button, Card, FormScreen, SectionHeading, SwitchField, TextField } from '@/components/ui';
import { useSession } from '@/hooks/core/useSession';
import { useDeleteAccount, useProfileForm } from '@/hooks/useProfile';

export function ProfileScreen() {
  const { member, isOwner } = useSession();
  const form = useProfileForm();
  const deleteAccount = useDeleteAccount();
  return (
    <FormScreen title="Profile" form={form} saveLabel="Save profile">
      <TextField
        label="Display name"
        kind="name"
        hint="Shown to your team, and where a message names you."
        {...form.field('displayName')}
      />
      <Card>
        <SwitchField
          label="Reply alerts"
          hint={`Get an email when a customer writes in a conversation that is ${isOwner ? 'yours or unassigned' : 'yours'}.`}
          {...form.field('replyAlerts')}
        />
      </Card>
      <SectionHeading title="Calls" />
      <OwnForwardingCard />
      <SectionHeading title="Account" />
      <Card>
        <Fact label="Signed in with Google as" value={member.email} />
        <Button
          kind="danger"
          label="Delete account"
          busy={deleteAccount.isRunning}
          onPress={deleteAccount.run}
          compact
        />
      </Card>
    </FormScreen>
  );
}
