export type SettingsRoutes = {
  ProfileSettings: undefined;
  BusinessSettings: undefined;
  ChannelSettings: undefined;
  BusinessNumber: undefined;
  TeamSettings: undefined;
};
