import { ListCard } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { formatCount } from '@/domain/core/text';
import type { EnrollmentStatus, SequenceDraft } from '@/domain/sequences/types';
import { lengthLabel, sequenceTitle } from '@/domain/sequences/wording';
import { useSequenceResults } from '@/hooks/useSequences';

import { sequencePill } from './looks';

const COUNTS: [EnrollmentStatus, IconName][] = [
  ['active', 'play-circle-outline'],
  ['completed', 'checkmark-circle-outline'],
  ['stopped', 'stop-circle-outline'],
];

interface Props {
  sequence: SequenceDraft;
  selected: boolean;
  onPress: () => void;
}

export function SequenceRow({ sequence: { id, content, live }, ...card }: Props) {
  const count = useSequenceResults(live && id).value;
  return (
    <ListCard
      {...card}
      title={sequenceTitle(content)}
      subtitle={lengthLabel(content.steps)}
      status={sequencePill(live)}
      details={
        count &&
        COUNTS.map(([status, icon]) => ({ icon, text: `${formatCount(count(status))} ${status}` }))
      }
    />
  );
}
