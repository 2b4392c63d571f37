import { Card, Divider, Icon, Row, SwitchField, Touchable } from '@/components/ui';
import type { Member } from '@/domain/workspaces/types';
import { useForwardingPhone, useSetOnDuty } from '@/hooks/useTeam';

import { MemberIdentity } from './MemberIdentity';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const phone = useForwardingPhone(member.id).value;
  const setOnDuty = useSetOnDuty(member.id);
  return (
    <Card>
      <Touchable onPress={onPress}>
        <Row>
          <MemberIdentity member={member} />
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
      </Touchable>
      <Divider />
      <SwitchField
        label="On duty"
        hint={phone === null ? 'Add a forwarding phone first' : phone}
        value={member.onDuty}
        disabled={phone === undefined}
        onChange={phone === null ? onPress : setOnDuty.run}
      />
    </Card>
  );
}
