import { ContactLink } from '@/components/contacts/ContactLink';
import { HistoryCard } from '@/components/sales/HistoryCard';
import { Banner, Card, ScrollBody, SectionHeading, Text } from '@/components/ui';
import { CHANNEL_LABELS, type OutboundMessage } from '@/domain/messages/types';
import type { ReviewRequest } from '@/domain/reviews/types';
import { withoutLink } from '@/domain/sales/linkMessage';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useReviewMessage } from '@/hooks/useReviews';

function DeliveryProblem({ message: { contactId, status, reason } }: { message: OutboundMessage }) {
  const { open } = useNavigator();
  if (!reason) return null;
  if (status === 'queued') return <Banner tone="amber" title="Waiting to be sent" text={reason} />;
  return (
    <Banner
      tone="red"
      title="This didn't arrive"
      text={reason}
      action={{ label: 'Open conversation', onPress: () => open('Conversation', { contactId }) }}
    />
  );
}

export function ReviewRequestDetails({ request }: { request: ReviewRequest }) {
  const message = useReviewMessage(request);
  return (
    <ScrollBody>
      {message && <DeliveryProblem message={message} />}
      <ContactLink contactId={request.contactId} contactName={request.contactName} />
      <HistoryCard
        steps={[
          { label: 'Requested', tone: 'blue', at: request.sentAt },
          { label: 'Clicked', tone: 'green', at: request.clickedAt },
        ]}
      />
      {message && (
        <>
          <SectionHeading title={CHANNEL_LABELS[request.channel]} />
          <Card>
            {message.subject ? <Text variant="strong">{message.subject}</Text> : null}
            <Text color="softText">{withoutLink(message.body)}</Text>
          </Card>
        </>
      )}
    </ScrollBody>
  );
}
