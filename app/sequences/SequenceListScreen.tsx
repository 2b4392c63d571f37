import { SequenceRow } from '@/components/sequences/SequenceRow';
import { PagedList, Screen } from '@/components/ui';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useNewSequence, useSequenceList } from '@/hooks/useSequences';

export function SequenceListScreen() {
  const sequences = useSequenceList();
  const openNew = useNewSequence();
  const { open } = useNavigator();
  const selectedId = useSelected('SequenceDetail')?.sequenceId;
  return (
    <Screen title="Sequences" create={{ label: 'New sequence', onPress: openNew }}>
      <PagedList
        list={sequences}
        empty={{
          icon: 'paper-plane-outline',
          title: 'No sequences yet',
          text: 'Answer every lead right away, and follow up by email and text until they reply.',
          action: { label: 'New sequence', onPress: openNew },
        }}
        renderRow={(sequence) => (
          <SequenceRow
            sequence={sequence}
            selected={sequence.id === selectedId}
            onPress={() => open('SequenceDetail', { sequenceId: sequence.id })}
          />
        )}
      />
    </Screen>
  );
}
