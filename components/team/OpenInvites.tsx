import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  Row,
  SectionHeading,
  Text,
} from '@/components/ui';
import { expiryOf } from '@/domain/team/invites';
import type { Invite } from '@/domain/team/types';
import { ROLE_LABELS } from '@/domain/workspaces/types';
import { useFormat, useNow } from '@/hooks/core/useFormat';
import { useCancelInvite, useInviteList } from '@/hooks/useTeam';

function InviteRow({ invite }: { invite: Invite }) {
  const format = useFormat();
  const cancel = useCancelInvite(invite);
  const expiry = expiryOf(invite);
  const hasExpired = useNow() >= expiry;
  return (
    <Card>
      <Row gap="md">
        <IconTile name="mail-outline" tone={hasExpired ? 'grey' : 'amber'} />
        <Column gap="none" accessible fill>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {invite.email}
          </Text>
          <Text variant="small" color="muted">
            {hasExpired
              ? 'Expired. Invite them again'
              : `${ROLE_LABELS[invite.role]} · Expires ${format.date(expiry)}`}
          </Text>
        </Column>
        <IconButton
          icon="close"
          color="muted"
          label={`Withdraw the invitation to ${invite.email}`}
          disabled={cancel.isRunning}
          onPress={cancel.run}
        />
      </Row>
    </Card>
  );
}

/** The invitations that nobody has answered yet, if there are any. */
export function OpenInvites() {
  const { value: invites = [], error, retry, hasMore, loadMore } = useInviteList();
  if (error) {
    const action = { label: 'Retry', onPress: retry };
    return (
      <Banner tone="red" title="Invitations couldn't be loaded" text={error} action={action} />
    );
  }
  if (invites.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading title="Invited" count={hasMore ? undefined : invites.length} />
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
      {hasMore && <Button kind="plain" label="Show more invitations" onPress={loadMore} />}
    </Column>
  );
}
