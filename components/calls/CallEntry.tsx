import { Banner, Card, Column, IconTile, Row, Text } from '@/components/ui';
import type { Call } from '@/domain/calls/types';
import { CALL_KIND_LABELS, formatLength, kindOfCall } from '@/domain/calls/wording';
import { useFormat } from '@/hooks/core/useFormat';
import { useIsOnline } from '@/hooks/core/useStore';
import { useCall, useWhoHandled } from '@/hooks/useCalls';

import { lookOfCall } from './callLooks';
import { Voicemail } from './Voicemail';

/** What happened in a call, with its voicemail if it has one. */
export function CallCard({ call, showsDay = true }: { call: Call; showsDay?: boolean }) {
  const format = useFormat();
  const whoHandled = useWhoHandled(call);
  const { icon, tone } = lookOfCall(call);
  const hasLength = call.status === 'answered' && call.endedAt !== null;
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column gap="none" fill>
          <Text variant="strong">{CALL_KIND_LABELS[kindOfCall(call)]}</Text>
          <Text variant="small" color="muted">
            {showsDay ? format.dateTime(call.createdAt) : format.time(call.createdAt)}
            {hasLength && ` · ${formatLength(call.durationSeconds)}`}
          </Text>
          {whoHandled ? (
            <Text variant="small" color="muted">
              {whoHandled}
            </Text>
          ) : null}
        </Column>
      </Row>
      {call.status === 'voicemail' && <Voicemail call={call} />}
    </Card>
  );
}

/** A call under its day's heading, in a thread or on a timeline. */
export function CallEntry({ callId }: { callId: string }) {
  const { value: call, error, retry } = useCall(callId);
  const isOnline = useIsOnline();
  if (call) return <CallCard call={call} showsDay={false} />;
  if (error) {
    const action = { label: 'Retry', onPress: retry };
    return <Banner tone="red" text="This call couldn't be loaded" action={action} />;
  }
  const waiting = isOnline ? 'Loading a call…' : "This call will load when you're back online";
  const text = call === null ? 'This call no longer exists' : waiting;
  return <Banner tone="grey" icon="call-outline" text={text} />;
}
