import { ListCard, SectionHeading } from '@/components/ui';
import { lengthLabel, sequenceTitle } from '@/domain/sequences/wording';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useLinkedSequence } from '@/hooks/useFormLinks';

import { sequencePill } from './looks';

interface Props {
  pageId: string;
  /** Closes the sheet that this is in. */
  onLeave?: () => void;
}

/** The sequence that a page's form starts, if any, with a warning while it sends nothing. */
export function FormSequenceCard({ pageId, onLeave }: Props) {
  const sequence = useLinkedSequence(pageId).value;
  const { open } = useNavigator();
  if (!sequence) return null;
  const { id: sequenceId, content, live } = sequence;
  const warning = `It sends nothing until it is ${live ? 'resumed' : 'activated'}`;
  return (
    <>
      <SectionHeading title="Sequence after a sign-up" />
      <ListCard
        title={sequenceTitle(content)}
        subtitle={lengthLabel(content.steps)}
        status={sequencePill(live)}
        details={[!live?.active && { icon: 'alert-circle-outline', text: warning, color: 'amber' }]}
        onPress={() => {
          onLeave?.();
          open('SequenceDetail', { sequenceId });
        }}
      />
    </>
  );
}
