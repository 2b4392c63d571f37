import { Banner } from '@/components/ui';
import { NO_REVIEW_LINK } from '@/domain/reviews/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';

/** Shown while the business has no review link, without which no request can go. */
export function ReviewLinkNote() {
  const { open } = useNavigator();
  const { workspace, isOwner } = useSession();
  if (workspace.reviewUrl) return null;
  return (
    <Banner
      tone="amber"
      title="No review link yet"
      text={isOwner ? 'Say where customers should leave their review.' : NO_REVIEW_LINK}
      action={isOwner && { label: 'Add link', onPress: () => open('ReviewLinkSettings') }}
    />
  );
}
