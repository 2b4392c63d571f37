import { ContactField } from '@/components/contacts/ContactField';
import { ReviewLinkNote } from '@/components/reviews/ReviewLinkNote';
import { LinkMessageFields } from '@/components/sales/LinkMessageFields';
import { FormScreen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useSession } from '@/hooks/core/useSession';
import { useReviewRequestForm } from '@/hooks/useReviews';

export function NewReviewRequestScreen({ route }: ScreenProps<'NewReviewRequest'>) {
  const { reviewUrl } = useSession().workspace;
  const message = useReviewRequestForm(route.params.contactId);
  return (
    <FormScreen
      title="Ask for a review"
      form={message.form}
      saveLabel="Send request"
      saveDisabled={reviewUrl === null || message.blockedReason !== null}
    >
      <ReviewLinkNote />
      <ContactField label="Contact" {...message.form.field('contactId')} />
      <LinkMessageFields message={message} />
    </FormScreen>
  );
}
