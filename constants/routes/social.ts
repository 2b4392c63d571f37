export type SocialRoutes = {
  SocialAccountDetail: { accountId: string };
};
