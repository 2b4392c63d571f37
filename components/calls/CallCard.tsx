import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import type { CallFacts } from '@/domain/calls/types';
import { CALL_KIND_LABELS, formatLength, kindOfCall } from '@/domain/calls/wording';
import { useFormat } from '@/hooks/core/useFormat';
import { useWhoHandled } from '@/hooks/useCalls';

import { lookOfCall } from './callLooks';
import { Voicemail } from './Voicemail';

/** What happened in a call, with its voicemail if it has one. */
export function CallCard({ call, showsDay = true }: { call: CallFacts; showsDay?: boolean }) {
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
