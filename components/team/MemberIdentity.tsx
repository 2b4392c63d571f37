import { Avatar, Column, Pill, Row, Text } from '@/components/ui';
import { ROLE_LABELS, type Member } from '@/domain/workspaces/types';
import { useSession } from '@/hooks/core/useSession';

export function MemberIdentity({ member }: { member: Member }) {
  const { displayName, email, role } = member;
  const isMe = useSession().member.id === member.id;
  return (
    <Row gap="md" fill>
      <Avatar name={displayName} />
      <Column gap="none" fill>
        <Text variant="strong" numberOfLines={2}>
          {isMe ? `${displayName} (you)` : displayName}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {email}
        </Text>
      </Column>
      <Pill label={ROLE_LABELS[role]} tone={role === 'owner' ? 'brand' : 'grey'} plain />
    </Row>
  );
}
