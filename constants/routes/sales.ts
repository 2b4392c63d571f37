export type SalesRoutes = {
  BookCall: { contactId?: string };
  SalesCallDetail: { salesCallId: string };
  NewPaymentLink: { contactId?: string };
  PaymentLinkDetail: { paymentLinkId: string };
  PaymentsAccount: undefined;
  NewReviewRequest: { contactId?: string };
  ReviewLinkSettings: undefined;
};
