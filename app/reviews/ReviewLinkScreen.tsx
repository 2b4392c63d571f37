import { OwnerOnlyNote } from '@/components/settings/OwnerOnly';
import { Button, FormScreen, TextField } from '@/components/ui';
import { parseWebLink } from '@/domain/core/link';
import { useSession } from '@/hooks/core/useSession';
import { useReviewLinkSettings } from '@/hooks/useReviews';

export function ReviewLinkScreen() {
  const { isOwner, workspace } = useSession();
  const { form, visit } = useReviewLinkSettings();
  const typed = form.values.reviewUrl?.trim() ?? '';
  const url = parseWebLink(typed);
  const isRemoving = typed === '' && workspace.reviewUrl !== null;
  const canSave = isOwner && (typed !== '' || isRemoving);
  return (
    <FormScreen
      title="Review link"
      form={form}
      saveLabel={isRemoving ? 'Remove link' : 'Save link'}
      saveDisabled={!canSave}
    >
      <OwnerOnlyNote what="change the review link" />
      <TextField
        label="Address of your review page"
        kind="link"
        placeholder="g.page/r/your-business/review"
        hint="On Google, Facebook, Yelp or anywhere else. Every request leads here, even those already sent. Empty it to stop asking."
        readOnly={!isOwner}
        {...form.field('reviewUrl')}
      />
      {url !== null && (
        <Button
          kind="secondary"
          label="Try the link"
          icon="open-outline"
          onPress={() => visit.run(url)}
        />
      )}
    </FormScreen>
  );
}
