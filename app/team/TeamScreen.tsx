import { OwnerOnlyScreen } from '@/components/settings/OwnerOnly';
import { MemberRow } from '@/components/team/MemberRow';
import { OpenInvites } from '@/components/team/OpenInvites';
import { Banner, PagedList, Screen, SectionHeading } from '@/components/ui';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useMemberList } from '@/hooks/useMembers';

function Team() {
  const members = useMemberList();
  const { open } = useNavigator();
  const invite = { label: 'Invite someone', onPress: () => open('InviteMember') };
  return (
    <Screen title="Team" create={{ ...invite, icon: 'person-add-outline' }}>
      <PagedList
        list={members}
        header={
          <>
            <Banner
              tone="brand"
              icon="call-outline"
              text="Calls to the business number ring everyone on duty at once, then go to voicemail."
            />
            <OpenInvites />
            <SectionHeading
              title="Members"
              count={members.hasMore ? undefined : members.value?.length}
            />
          </>
        }
        empty={{ icon: 'people-outline', title: 'No members yet', action: invite }}
        renderRow={(member) => (
          <MemberRow
            member={member}
            onPress={() => open('MemberSettings', { memberId: member.id })}
          />
        )}
      />
    </Screen>
  );
}

export function TeamScreen() {
  return (
    <OwnerOnlyScreen title="Team">
      <Team />
    </OwnerOnlyScreen>
  );
}
