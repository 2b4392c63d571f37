import { Avatar, Button, Card, Column, Row, Text } from '@/components/ui';
import type { Call } from '@/domain/calls/types';
import { otherNumber, otherParty } from '@/domain/calls/wording';
import { useFormat } from '@/hooks/core/useFormat';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';

/** Who was at the other end of a call, and a way to ring them. */
export function CallerCard({ call }: { call: Call }) {
  const format = useFormat();
  const isOnline = useIsOnline();
  const { open } = useNavigator();
  const phone = otherNumber(call);
  const whyNoNumber = call.placedByMemberId
    ? 'The number of a forwarding phone stays private.'
    : 'They hid their number, so they cannot be called back.';
  const title = otherParty(call);
  const detail = phone ? format.phone(phone) : whyNoNumber;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={call.contactName ?? ''} size={52} />
        <Column gap="none" fill>
          <Text variant="heading">{title}</Text>
          <Text color="muted" selectable>
            {detail === title ? 'No name yet' : detail}
          </Text>
        </Column>
      </Row>
      {phone ? (
        <Button
          label={call.direction === 'in' ? 'Call back' : 'Call again'}
          icon="call"
          disabled={!isOnline}
          onPress={() => open('Dialer', { phone })}
        />
      ) : null}
    </Card>
  );
}
