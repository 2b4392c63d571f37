import { BusinessFields } from '@/components/settings/BusinessFields';
import { Button, Column } from '@/components/ui';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { useNewWorkspaceForm } from '@/hooks/useNewWorkspace';
import { useSignOut, useUser } from '@/hooks/useSignIn';

export function CreateWorkspaceScreen() {
  const form = useNewWorkspaceForm();
  const user = useUser();
  const signOut = useSignOut();
  return (
    <WelcomeFrame title="Create workspace" text={`You're signed in as ${user?.email}.`}>
      <BusinessFields field={form.field} />
      <Column gap="xs">
        <Button label="Create workspace" busy={form.isSubmitting} onPress={form.submit} />
        <Button kind="plain" label="Sign out" onPress={signOut.run} />
      </Column>
    </WelcomeFrame>
  );
}
