import { Banner, Button, FormScreen, TextField } from '@/components/ui';
import { parseWebLink } from '@/domain/core/link';
import { useSession } from '@/hooks/core/useSession';
import { useReviewLinkSettings } from '@/hooks/useReviews';

export function ReviewLinkScreen() {
  const { isOwner } = useSession();
  const { form, visit } = useReviewLinkSettings();
  const url = parseWebLink(form.values.reviewUrl);
  return (
    <FormScreen title="Review link" form={form} saveLabel="Save link" saveDisabled={!isOwner}>
      {!isOwner && <Banner tone="grey" text="Only the Owner can change this." />}
      <TextField
        label="Address of your review page"
        kind="link"
        placeholder="g.page/r/your-business/review"
        hint="On Google, Facebook, Yelp or anywhere else. Every request leads here, even those already sent."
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
