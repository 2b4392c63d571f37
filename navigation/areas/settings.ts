import { BusinessNumberScreen } from '@/app/settings/BusinessNumberScreen';
import { BusinessScreen } from '@/app/settings/BusinessScreen';
import { ChannelsScreen } from '@/app/settings/ChannelsScreen';
import { DeleteWorkspaceScreen } from '@/app/settings/DeleteWorkspaceScreen';
import { EmailSenderScreen } from '@/app/settings/EmailSenderScreen';
import { ProfileScreen } from '@/app/settings/ProfileScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { InviteMemberScreen } from '@/app/team/InviteMemberScreen';
import { MemberScreen } from '@/app/team/MemberScreen';
import { TeamScreen } from '@/app/team/TeamScreen';

import type { NavigationArea } from '../area';

export const settingsNavigation = {
  lists: { settings: SettingsScreen },
  screens: {
    ProfileSettings: { component: ProfileScreen },
    BusinessSettings: { component: BusinessScreen },
    DeleteWorkspace: { component: DeleteWorkspaceScreen },
    ChannelSettings: { component: ChannelsScreen },
    EmailSender: { component: EmailSenderScreen },
    BusinessNumber: { component: BusinessNumberScreen },
    TeamSettings: { component: TeamScreen },
    InviteMember: { component: InviteMemberScreen },
    MemberSettings: { component: MemberScreen },
  },
} satisfies NavigationArea;
