import { FormScreen, TextField } from '@/components/ui';
import { useSession } from '@/hooks/core/useSession';
import { useEmailSenderForm } from '@/hooks/useSettings';

export function EmailSenderScreen() {
  const { workspace } = useSession();
  const form = useEmailSenderForm();
  return (
    <FormScreen title="Email sender" form={form} saveLabel="Save sender">
      <TextField
        label="Sender name"
        kind="name"
        placeholder={workspace.name}
        hint="Who your emails are from. Leave it empty to use the business name."
        {...form.field('senderName')}
      />
    </FormScreen>
  );
}
