import { ReviewRequestDetails } from '@/components/reviews/ReviewRequestDetails';
import { Loaded, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useReviewRequest } from '@/hooks/useReviews';

export function ReviewRequestScreen({ route }: ScreenProps<'ReviewRequestDetail'>) {
  return (
    <Screen title="Review request">
      <Loaded noun="review request" source={useReviewRequest(route.params.reviewRequestId)}>
        {(request) => <ReviewRequestDetails request={request} />}
      </Loaded>
    </Screen>
  );
}
