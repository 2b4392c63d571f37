import { Banner, FormScreen, TextField } from '@/components/ui';
import { useIsOnline } from '@/hooks/core/useStore';
import { useYouTubeForm } from '@/hooks/useSocialAccounts';

export function YouTubeFormScreen() {
  const form = useYouTubeForm();
  const isOnline = useIsOnline();
  return (
    <FormScreen
      title="Connect YouTube"
      form={form}
      saveLabel="Connect channel"
      saveDisabled={!isOnline}
    >
      <TextField
        label="Channel"
        kind="link"
        placeholder="@yourbusiness"
        hint="Its handle, or a link to it"
        onSubmitEditing={form.submit}
        {...form.field('channel')}
      />
      <Banner
        tone="brand"
        text="Tendril reads only what anyone can see on your channel, so it needs no YouTube login."
      />
    </FormScreen>
  );
}
