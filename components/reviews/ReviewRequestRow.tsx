import { ListCard, type PillProps } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { CHANNEL_LABELS, type OutboundMessage } from '@/domain/messages/types';
import type { ReviewRequest } from '@/domain/reviews/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useReviewMessage } from '@/hooks/useReviews';

function statusPill(request: ReviewRequest, message: OutboundMessage | null): PillProps {
  if (request.clickedAt !== null) return { label: 'Clicked', tone: 'green' };
  if (message?.status === 'failed') return { label: 'Failed', tone: 'red' };
  if (message?.status === 'queued') return { label: 'Queued', tone: 'amber' };
  return { label: 'Sent', tone: 'blue' };
}

interface Props {
  request: ReviewRequest;
  selected: boolean;
  onPress: () => void;
}

export function ReviewRequestRow({ request, ...card }: Props) {
  const format = useFormat();
  const message = useReviewMessage(request);
  return (
    <ListCard
      {...card}
      title={request.contactName}
      status={statusPill(request, message)}
      details={[
        { icon: CHANNEL_ICONS[request.channel], text: CHANNEL_LABELS[request.channel] },
        { icon: 'calendar-outline', text: format.dateTime(request.sentAt) },
      ]}
    />
  );
}
