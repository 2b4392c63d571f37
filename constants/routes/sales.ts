import type { Day } from '@/domain/core/time';
import type { LinkChannel } from '@/domain/sales/linkMessage';

export type SalesRoutes = {
  BookCall: { contactId?: string; day?: Day };
  SalesCallDetail: { salesCallId: string };
  MoveSalesCall: { salesCallId: string };
  NewPaymentLink: { contactId?: string };
  PaymentLinkDetail: { paymentLinkId: string };
  SendPaymentLink: { paymentLinkId: string; channel: LinkChannel };
  PaymentsAccount: undefined;
  NewReviewRequest: { contactId?: string };
  ReviewRequestDetail: { reviewRequestId: string };
  ReviewLinkSettings: undefined;
};
