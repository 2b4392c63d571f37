import type { AboutContact } from '@/domain/contacts/types';
import type { Instant } from '@/domain/core/time';
import type { LinkChannel } from '@/domain/sales/linkMessage';

export interface ReviewRequest extends AboutContact {
  id: string;
  channel: LinkChannel;
  /** The message that carries it, which knows whether it arrived. */
  messageId: string;
  /** The unguessable part of the customer's link. */
  token: string;
  sentAt: Instant;
  clickedAt: Instant | null;
}

export const NO_REVIEW_LINK = 'The Owner needs to add a review link in Settings first';

export interface ReviewCollections {
  reviewRequests: ReviewRequest;
}
