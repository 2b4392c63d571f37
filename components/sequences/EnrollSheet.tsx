import { PickerSheet } from '@/components/ui';
import { lengthLabel } from '@/domain/sequences/wording';
import { useEnrollContact } from '@/hooks/useEnrollments';
import { useLiveSequenceList } from '@/hooks/useSequences';

import { sequencePill } from './looks';

export function EnrollSheet({ contactId, onClose }: { contactId: string; onClose: () => void }) {
  const sequences = useLiveSequenceList();
  const enroll = useEnrollContact(contactId);
  const options = (sequences.value ?? []).map((sequence) => ({
    value: sequence,
    label: sequence.title,
    detail: `${sequencePill(sequence).label} · ${lengthLabel(sequence.steps)}`,
  }));
  return (
    <PickerSheet
      title="Enroll in sequence"
      emptyTitle="Activate a sequence in Sequences first"
      source={sequences}
      options={options}
      onPick={enroll.run}
      onClose={onClose}
    />
  );
}
