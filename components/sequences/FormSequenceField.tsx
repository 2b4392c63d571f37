import { PickerField, PickerSheet, type Option } from '@/components/ui';
import { lengthLabel, sequenceTitle } from '@/domain/sequences/wording';
import { useIsOnline } from '@/hooks/core/useStore';
import { useLinkedSequence, useLinkForm } from '@/hooks/useFormLinks';
import { useSequenceList } from '@/hooks/useSequences';

import { sequencePill } from './looks';

const LABEL = 'Sequence to start';
const NONE = 'No sequence';

interface PickerProps {
  value: string | null;
  onPick: (sequenceId: string | null) => void;
  onClose: () => void;
}

function SequencePicker(sheet: PickerProps) {
  const sequences = useSequenceList();
  const options: Option<string | null>[] = [
    { value: null, label: NONE },
    ...(sequences.value ?? []).map(({ id, content, live }) => ({
      value: id,
      label: sequenceTitle(content),
      detail: `${sequencePill(live).label} · ${lengthLabel(content.steps)}`,
    })),
  ];
  return <PickerSheet {...sheet} title={LABEL} source={sequences} options={options} />;
}

export function FormSequenceField({ pageId }: { pageId: string }) {
  const sequence = useLinkedSequence(pageId).value;
  const link = useLinkForm();
  const isOnline = useIsOnline();
  return (
    <PickerField
      label={LABEL}
      placeholder={NONE}
      text={sequence && sequenceTitle(sequence.content)}
      hint={
        sequence && !sequence.live
          ? 'This sequence is a draft. It sends nothing until you activate it in Sequences.'
          : 'A change here applies at once, without publishing.'
      }
      disabled={!isOnline || link.isRunning}
      renderPicker={(close) => (
        <SequencePicker
          value={sequence?.id ?? null}
          onPick={(sequenceId) => link.run(pageId, sequenceId)}
          onClose={close}
        />
      )}
    />
  );
}
