import { Banner, Button, Card, Row, Screen, ScrollBody, Text } from '@/components/ui';
import type { SalesCall } from '@/domain/calendar/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useHasMemberLeft, useRemoveSalesCall } from '@/hooks/useSalesCalls';

import { SalesCallSummary } from './SalesCallSummary';

export function UpcomingCall({ call }: { call: SalesCall }) {
  const { open } = useNavigator();
  const remove = useRemoveSalesCall(call);
  const hasMemberLeft = useHasMemberLeft(call);
  const actions = (
    <Row>
      <Button kind="danger" label="Remove call" busy={remove.isRunning} onPress={remove.run} fill />
      <Button
        label="Move call"
        onPress={() => open('MoveSalesCall', { salesCallId: call.id })}
        fill
      />
    </Row>
  );
  return (
    <Screen title="Sales call" footer={actions}>
      <ScrollBody>
        {hasMemberLeft && (
          <Banner
            tone="amber"
            text="Its member has left the team. Move the call to someone else."
          />
        )}
        <SalesCallSummary call={call} />
        {call.notes ? (
          <Card>
            <Text variant="label">Notes</Text>
            <Text color="softText" selectable>
              {call.notes}
            </Text>
          </Card>
        ) : null}
        <Banner tone="grey" text="Record the outcome here once it starts." />
      </ScrollBody>
    </Screen>
  );
}
