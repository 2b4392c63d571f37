import { ReviewRequestRow } from '@/components/reviews/ReviewRequestRow';
import { PagedList, Screen } from '@/components/ui';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useReviewRequestList } from '@/hooks/useReviews';

export function ReviewListScreen() {
  const requests = useReviewRequestList();
  const { open } = useNavigator();
  const selectedId = useSelected('ReviewRequestDetail')?.reviewRequestId;
  const create = { label: 'Send request', onPress: () => open('NewReviewRequest', {}) };

  return (
    <Screen title="Reviews" create={create}>
      <PagedList
        list={requests}
        empty={{
          icon: 'star-outline',
          title: 'No review requests yet',
          text: 'Ask a happy customer. One tap takes them to your review page.',
          action: create,
        }}
        renderRow={(request) => (
          <ReviewRequestRow
            request={request}
            selected={request.id === selectedId}
            onPress={() => open('ReviewRequestDetail', { reviewRequestId: request.id })}
          />
        )}
      />
    </Screen>
  );
}
