export type CallRoutes = {
  Dialer: { contactId?: string };
};
