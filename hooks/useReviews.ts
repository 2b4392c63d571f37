import { openBrowserAsync } from 'expo-web-browser';

import { isOutbound, type OutboundMessage } from '@/domain/messages/types';
import { reviewLinkSchema } from '@/domain/reviews/callables';
import { reviewRequestsQuery } from '@/domain/reviews/queries';
import type { ReviewRequest } from '@/domain/reviews/types';
import { REVIEW_WORDING } from '@/domain/reviews/wording';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirm, type Question } from './core/useConfirm';
import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useLinkMessageForm } from './useLinkMessageForm';

const REMOVE_LINK: Question = {
  title: 'Remove the review link?',
  message: 'Nobody can send new requests, and those already sent stop leading to a review page.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function useReviewRequestList() {
  return useList(reviewRequestsQuery);
}

export function useReviewRequest(reviewRequestId: string) {
  return useDocument('reviewRequests', reviewRequestId);
}

/** Null until it has loaded. */
export function useReviewMessage({ messageId }: ReviewRequest): OutboundMessage | null {
  const message = useDocument('messages', messageId).value;
  return message && isOutbound(message) ? message : null;
}

export function useReviewRequestForm(firstContactId: string | undefined) {
  const call = useServer();
  const navigator = useNavigator();
  return useLinkMessageForm({
    contactId: firstContactId,
    wording: REVIEW_WORDING,
    async send(message, { sendId, contactId }) {
      await call('sendReviewRequest', { reviewRequestId: sendId, contactId, ...message });
      navigator.back();
      showDone('The request is on its way');
    },
  });
}

export function useReviewLinkSettings() {
  const call = useServer();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const saved = useSession().workspace.reviewUrl;
  const form = useSchemaForm(reviewLinkSchema, { reviewUrl: saved ?? '' }, async (link) => {
    if (link.reviewUrl === null && !(await confirm(REMOVE_LINK))) return;
    await call('setReviewLink', link);
    navigator.back();
    showDone(link.reviewUrl === null ? 'Review link removed' : 'Review link saved');
  });
  return {
    form,
    visit: useAction((url: string) => openBrowserAsync(url)),
  };
}
