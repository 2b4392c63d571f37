import { IconTile, ListCard, SectionHeading, type PillProps } from '@/components/ui';
import { isOutbound, type OutboundMessage } from '@/domain/messages/types';
import { forecast } from '@/domain/sequences/schedule';
import type { Enrollment, Step, StepRecord } from '@/domain/sequences/types';
import { STEP_CHANNEL_LABELS, stepHeadline } from '@/domain/sequences/wording';
import { useDocument } from '@/hooks/core/useDocument';
import { useFormat, useNow } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';
import { useLiveSequence } from '@/hooks/useSequences';

import { STEP_TILES } from './looks';

const MESSAGE_PILLS: Record<OutboundMessage['status'], PillProps> = {
  queued: { label: 'Queued', tone: 'amber' },
  withdrawn: { label: 'Skipped', tone: 'grey' },
  sent: { label: 'Sent', tone: 'green' },
  delivered: { label: 'Delivered', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
};

function pillOf(record: StepRecord, message: OutboundMessage | null): PillProps | null {
  if (record.skipReason) return { label: 'Skipped', tone: 'grey' };
  if (record.channel === 'task') return { label: 'Assigned', tone: 'green' };
  return message && MESSAGE_PILLS[message.status];
}

function PastStep({ record, step }: { record: StepRecord; step: Step | undefined }) {
  const format = useFormat();
  const found = useDocument('messages', record.messageId).value;
  const message = found && isOutbound(found) ? found : null;
  const reason = record.skipReason ?? message?.reason;
  const written = step ? stepHeadline(step) : STEP_CHANNEL_LABELS[record.channel];
  return (
    <ListCard
      leading={<IconTile {...STEP_TILES[record.channel]} />}
      title={message?.subject || message?.body || written}
      subtitle={format.dateTime(message?.sentAt ?? record.at)}
      status={pillOf(record, message)}
      details={[reason && { icon: 'information-circle-outline', text: reason }]}
    />
  );
}

/** What became of each step so far and, while the enrollment is active, when the rest will run. */
export function EnrollmentSteps({ enrollment }: { enrollment: Enrollment }) {
  const sequence = useLiveSequence(enrollment.sequenceId).value;
  const time = { now: useNow(), zone: useSession().workspace.timezone };
  const format = useFormat();
  const { history, status } = enrollment;
  const coming = sequence && status === 'active' ? forecast(sequence, enrollment, time) : [];
  return (
    <>
      {history.length > 0 && <SectionHeading title="So far" count={history.length} />}
      {history.map((record) => (
        <PastStep
          key={record.stepId}
          record={record}
          step={sequence?.steps.find(({ id }) => id === record.stepId)}
        />
      ))}
      {coming.length > 0 && <SectionHeading title="To come" count={coming.length} />}
      {coming.map(({ step, at }) => (
        <ListCard
          key={step.id}
          leading={<IconTile name={STEP_TILES[step.channel].name} tone="grey" />}
          title={stepHeadline(step)}
          subtitle={sequence?.active ? format.dateTime(at) : 'After the sequence is resumed'}
        />
      ))}
    </>
  );
}
