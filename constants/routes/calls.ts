export type CallRoutes = {
  CallDetail: { callId: string };
  /** Starts with the contact's phone, or with `phone`, already entered. */
  Dialer: { contactId?: string; phone?: string };
};
