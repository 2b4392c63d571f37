import { ProfileCard } from '@/components/settings/ProfileCard';
import { SettingsRows } from '@/components/settings/SettingsRows';
import { ReceivedInviteCard } from '@/components/team/ReceivedInviteCard';
import { Button, Column, Screen, ScrollBody } from '@/components/ui';
import { useReceivedInvites } from '@/hooks/useReceivedInvites';
import { useSignOut } from '@/hooks/useSignIn';

export function SettingsScreen() {
  const invites = useReceivedInvites();
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <ScrollBody>
        <ProfileCard />
        {invites.value?.map((invite) => (
          <ReceivedInviteCard key={invite.workspaceId} invite={invite} onClosed={invites.retry} />
        ))}
        <Column gap="sm">
          <SettingsRows />
        </Column>
        <Button kind="danger" icon="log-out-outline" label="Sign out" onPress={signOut.run} />
      </ScrollBody>
    </Screen>
  );
}
