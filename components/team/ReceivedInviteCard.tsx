import { Button, Card, Column, IconTile, Row, Text } from '@/components/ui';
import type { ReceivedInvite } from '@/domain/team/types';
import { useAnswerInvite } from '@/hooks/useReceivedInvites';

interface Props {
  invite: ReceivedInvite;
  onClosed: () => void;
}

export function ReceivedInviteCard({ invite, onClosed }: Props) {
  const { accept, decline } = useAnswerInvite(invite, onClosed);
  return (
    <Card>
      <Row gap="md" accessible>
        <IconTile name="mail-open-outline" tone="amber" />
        <Column gap="none" fill>
          <Text variant="strong">{invite.workspaceName}</Text>
          <Text variant="small" color="muted">
            {invite.inviterName} invited you as {invite.role === 'owner' ? 'an owner' : 'a member'}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button
          kind="secondary"
          label="Decline"
          busy={decline.isRunning}
          disabled={accept.isRunning}
          onPress={decline.run}
          compact
          fill
        />
        <Button
          label="Accept"
          busy={accept.isRunning}
          disabled={decline.isRunning}
          onPress={accept.run}
          compact
          fill
        />
      </Row>
    </Card>
  );
}
