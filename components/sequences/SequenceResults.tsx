import {
  Banner,
  Card,
  Meter,
  NotLoaded,
  optionsOf,
  ResultsCard,
  SectionHeading,
} from '@/components/ui';
import { formatCount } from '@/domain/core/text';
import { totalEntered, type Results } from '@/domain/sequences/results';
import { STOP_REASON_LABELS } from '@/domain/sequences/wording';
import { useFormat } from '@/hooks/core/useFormat';
import { useHeldMessage, useLiveSequence, useSequenceResults } from '@/hooks/useSequences';

import { StepFunnel } from './StepFunnel';

function HeldMessagesBanner({ sequenceId }: { sequenceId: string }) {
  const message = useHeldMessage(sequenceId);
  const format = useFormat();
  if (!message?.nextTryAt) return null;
  return (
    <Banner
      tone="amber"
      icon="hourglass-outline"
      title="Messages are waiting, and none is lost"
      text={`${message.reason}. Next try: ${format.dateTime(message.nextTryAt)}.`}
    />
  );
}

function StopReasons({ count }: { count: Results }) {
  const reasons = optionsOf(STOP_REASON_LABELS)
    .map(({ value, label }) => ({ label, value: count(`stopped:${value}`) }))
    .filter(({ value }) => value > 0);
  if (reasons.length === 0) return null;
  return (
    <Card>
      <SectionHeading title="Why it stopped" count={count('stopped')} />
      {reasons.map((reason) => (
        <Meter key={reason.label} {...reason} total={count('stopped')} />
      ))}
    </Card>
  );
}

export function SequenceResults({ sequenceId }: { sequenceId: string }) {
  const sequence = useLiveSequence(sequenceId);
  const results = useSequenceResults(sequenceId);
  const count = results.value;
  if (!count) return <NotLoaded source={results} />;
  if (!sequence.value) return <NotLoaded source={sequence} />;
  return (
    <>
      {sequence.value.active && <HeldMessagesBanner sequenceId={sequenceId} />}
      <ResultsCard
        main={{ label: 'Active', value: formatCount(count('active')) }}
        others={[
          { label: 'Completed', value: formatCount(count('completed')) },
          { label: 'Stopped', value: formatCount(count('stopped')) },
          { label: 'Total enrolled', value: formatCount(totalEntered(count)) },
        ]}
      />
      <StepFunnel sequenceId={sequenceId} content={sequence.value} count={count} />
      <StopReasons count={count} />
    </>
  );
}
