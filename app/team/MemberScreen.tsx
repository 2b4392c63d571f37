import { OwnerOnlyScreen } from '@/components/settings/OwnerOnly';
import { MemberIdentity } from '@/components/team/MemberIdentity';
import { RoleField } from '@/components/team/RoleField';
import {
  Button,
  Card,
  FormScreen,
  LoadedScreen,
  PhoneField,
  Row,
  SwitchField,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useSession } from '@/hooks/core/useSession';
import { useRemoveMember, useTeammate, useTeammateForm, type Teammate } from '@/hooks/useTeam';

const TITLE = 'Team member';

function MemberForm({ teammate }: { teammate: Teammate }) {
  const { member } = teammate;
  const form = useTeammateForm(teammate);
  const remove = useRemoveMember(member);
  const isMe = useSession().member.id === member.id;
  return (
    <FormScreen title={TITLE} form={form} saveLabel="Save changes">
      <Card>
        <Row>
          <MemberIdentity member={member} />
        </Row>
      </Card>
      <RoleField {...form.field('role')} />
      <PhoneField
        label="Forwarding phone"
        hint="Customers and other members never see it."
        {...form.field('phone')}
      />
      <Card>
        <SwitchField
          label="On duty"
          hint="Calls to the business number ring this phone."
          {...form.field('onDuty')}
        />
      </Card>
      {!isMe && (
        <Button
          kind="danger"
          label="Remove from team"
          busy={remove.isRunning}
          onPress={remove.run}
        />
      )}
    </FormScreen>
  );
}

function LoadedMember({ memberId }: { memberId: string }) {
  return (
    <LoadedScreen title={TITLE} noun="membership" source={useTeammate(memberId)}>
      {(teammate) => <MemberForm teammate={teammate} />}
    </LoadedScreen>
  );
}

export function MemberScreen({ route }: ScreenProps<'MemberSettings'>) {
  return (
    <OwnerOnlyScreen title={TITLE}>
      <LoadedMember memberId={route.params.memberId} />
    </OwnerOnlyScreen>
  );
}
