import { useState } from 'react';

import { EnrollmentList } from '@/components/sequences/EnrollmentList';
import { sequencePill } from '@/components/sequences/looks';
import { SequenceMenu } from '@/components/sequences/SequenceMenu';
import { SequenceResults } from '@/components/sequences/SequenceResults';
import { StandingBanners } from '@/components/sequences/StandingBanners';
import { StepFunnel } from '@/components/sequences/StepFunnel';
import {
  Button,
  LoadedScreen,
  optionsOf,
  Row,
  Screen,
  ScrollBody,
  Segments,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { SequenceDraft } from '@/domain/sequences/types';
import { lengthLabel, sequenceTitle } from '@/domain/sequences/wording';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useDraft } from '@/hooks/useDrafts';

const VIEWS = { results: 'Results', enrollments: 'Enrollments' };

function SequenceDetail({ sequence, isMine }: { sequence: SequenceDraft; isMine: boolean }) {
  const { id: sequenceId, content, live } = sequence;
  const { open } = useNavigator();
  const [view, setView] = useState<keyof typeof VIEWS>('results');
  const edit = () => open('SequenceEditor', { sequenceId });
  const footer = (
    <Row>
      <Button
        kind={live ? 'secondary' : 'primary'}
        icon={isMine ? 'create-outline' : 'eye-outline'}
        label={isMine ? 'Edit' : 'View steps'}
        onPress={edit}
        fill
      />
      {live && (
        <Button
          icon="person-add-outline"
          label="Enroll"
          onPress={() => open('EnrollContacts', { sequenceId })}
          fill
        />
      )}
    </Row>
  );
  return (
    <Screen
      title={sequenceTitle(content)}
      subtitle={`${sequencePill(live).label} · ${lengthLabel(content.steps)}`}
      actions={<SequenceMenu sequence={sequence} />}
      toolbar={live && <Segments options={optionsOf(VIEWS)} value={view} onChange={setView} />}
      footer={footer}
    >
      {view === 'enrollments' ? (
        <EnrollmentList sequenceId={sequenceId} />
      ) : (
        <ScrollBody>
          <StandingBanners sequence={sequence} onEdit={edit} />
          {live ? (
            <SequenceResults sequenceId={sequenceId} />
          ) : (
            <StepFunnel sequenceId={sequenceId} content={content} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

export function SequenceDetailScreen({ route }: ScreenProps<'SequenceDetail'>) {
  const draft = useDraft('sequences', route.params.sequenceId);
  return (
    <LoadedScreen title="Sequence" noun="sequence" source={draft}>
      {(sequence) => <SequenceDetail sequence={sequence} isMine={draft.isMine} />}
    </LoadedScreen>
  );
}
