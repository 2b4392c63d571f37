import { Card, IconButton, NotLoaded } from '@/components/ui';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useForwardingPhone } from '@/hooks/useTeam';

import { Fact } from './Fact';

export function OwnForwardingCard() {
  const { member, isOwner } = useSession();
  const { open } = useNavigator();
  const phone = useForwardingPhone(member.id);
  if (phone.value === undefined) return <NotLoaded source={phone} />;

  const edit = (
    <IconButton
      kind="soft"
      icon="create-outline"
      label="Edit forwarding phone"
      onPress={() => open('MemberSettings', { memberId: member.id })}
    />
  );
  return (
    <Card>
      <Fact
        label="Forwarding phone"
        value={phone.value ?? 'None yet'}
        note={isOwner ? 'Customers never see it.' : 'The Owner sets it. Customers never see it.'}
        action={isOwner && edit}
      />
      {member.onDuty ? (
        <Fact label="On duty" value="Calls to the business number ring your phone." />
      ) : (
        <Fact label="Off duty" value="Calls to the business number don't ring you." />
      )}
    </Card>
  );
}
