import { BusinessFields } from '@/components/settings/BusinessFields';
import { ReceivedInviteCard } from '@/components/team/ReceivedInviteCard';
import { Banner, Button, Column, Row, SectionHeading } from '@/components/ui';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { useNewWorkspaceForm } from '@/hooks/useNewWorkspace';
import { useDeleteAccount } from '@/hooks/useProfile';
import { useReceivedInvites } from '@/hooks/useReceivedInvites';
import { useSignOut, useUser } from '@/hooks/useSignIn';

export function CreateWorkspaceScreen() {
  const form = useNewWorkspaceForm();
  const user = useUser();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const { value: invites = [], error, retry } = useReceivedInvites();
  const isInvited = invites.length > 0;
  return (
    <WelcomeFrame
      title={isInvited ? "You're invited" : 'Create workspace'}
      text={`Signed in as ${user?.email}`}
    >
      {error !== null && (
        <Banner
          tone="amber"
          text="We couldn't check whether a team has invited you."
          action={{ label: 'Check again', onPress: retry }}
        />
      )}
      {invites.map((invite) => (
        <ReceivedInviteCard key={invite.workspaceId} invite={invite} onClosed={retry} />
      ))}
      <Column gap="sm">
        {isInvited && <SectionHeading title="Or start your own" />}
        <BusinessFields field={form.field} />
      </Column>
      <Column gap="xs">
        <Button
          kind={isInvited ? 'secondary' : 'primary'}
          label="Create workspace"
          busy={form.isSubmitting}
          onPress={form.submit}
        />
        <Row wrap>
          <Button kind="plain" label="Sign out" onPress={signOut.run} compact fill />
          <Button
            kind="plain"
            label="Delete account"
            busy={deleteAccount.isRunning}
            onPress={deleteAccount.run}
            compact
            fill
          />
        </Row>
      </Column>
    </WelcomeFrame>
  );
}
