import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';

import { isOutbound, type OutboundMessage } from '@/domain/messages/types';
import { reviewLinkSchema } from '@/domain/reviews/callables';
import { reviewRequestsQuery } from '@/domain/reviews/queries';
import type { ReviewRequest } from '@/domain/reviews/types';
import { REVIEW_WORDING } from '@/domain/reviews/wording';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useLinkMessageForm } from './useLinkMessageForm';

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
  const [reviewRequestId] = useState(newId);
  return useLinkMessageForm({
    contactId: firstContactId,
    wording: REVIEW_WORDING,
    async send(message, contactId) {
      await call('sendReviewRequest', { reviewRequestId, contactId, ...message });
      navigator.back();
      showDone('The request is on its way');
    },
  });
}

export function useReviewLinkSettings() {
  const call = useServer();
  const navigator = useNavigator();
  const initial = { reviewUrl: useSession().workspace.reviewUrl ?? '' };
  return {
    form: useSchemaForm(reviewLinkSchema, initial, async (link) => {
      await call('setReviewLink', link);
      navigator.back();
      showDone('Review link saved');
    }),
    visit: useAction((url: string) => openBrowserAsync(url)),
  };
}
