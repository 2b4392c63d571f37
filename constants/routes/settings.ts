export type SettingsRoutes = {
  ProfileSettings: undefined;
  BusinessSettings: undefined;
  DeleteWorkspace: undefined;
  ChannelSettings: undefined;
  EmailSender: undefined;
  BusinessNumber: undefined;
  TeamSettings: undefined;
  InviteMember: undefined;
  MemberSettings: { memberId: string };
};
