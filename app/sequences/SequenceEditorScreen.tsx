import { ReadOnlyBanner } from '@/components/drafts/DraftOwnership';
import { SAVE_STATE_LABELS } from '@/components/drafts/saveStateLabels';
import { GoalsCard } from '@/components/sequences/editor/GoalsCard';
import { PublishButton } from '@/components/sequences/editor/PublishButton';
import { SettingsCard } from '@/components/sequences/editor/SettingsCard';
import { StepPreview } from '@/components/sequences/editor/StepPreview';
import { Timeline } from '@/components/sequences/editor/Timeline';
import {
  Column,
  EmptyState,
  LoadedScreen,
  Row,
  Screen,
  ScrollBody,
  TextField,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';
import type { SequenceDraft } from '@/domain/sequences/types';
import { sequenceTitle } from '@/domain/sequences/wording';
import { makeStyles, useLayout } from '@/hooks/core/useTheme';
import { useDraft, type DraftHandle } from '@/hooks/useDrafts';
import { useSequenceEditor, useSequencePublishing } from '@/hooks/useSequenceEditor';

interface Props {
  sequence: SequenceDraft;
  draft: DraftHandle<'sequences'>;
  isNew: boolean;
}

function Editor({ sequence, draft, isNew }: Props) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const editor = useSequenceEditor(sequence, draft);
  const publishing = useSequencePublishing(sequence, draft, isNew);
  const { content, live } = sequence;
  const previewed = content.steps.find(({ id }) => id === editor.openStepId) ?? content.steps[0];
  return (
    <Screen
      title={sequenceTitle(content)}
      subtitle={draft.isMine ? SAVE_STATE_LABELS[draft.saveState] : 'Read only'}
      actions={
        draft.isMine && (
          <PublishButton editor={editor} publishing={publishing} isLive={live !== null} />
        )
      }
    >
      <Row gap="none" align="stretch" fill>
        <Column fill>
          <ScrollBody>
            <ReadOnlyBanner collection="sequences" draft={sequence} />
            <TextField
              label="Sequence name"
              placeholder="Welcome new leads"
              maxLength={MAX_TITLE_LENGTH}
              readOnly={editor.isReadOnly}
              value={content.title}
              onChange={(title) => editor.change({ title })}
            />
            <Timeline editor={editor} />
            <GoalsCard editor={editor} />
            <SettingsCard editor={editor} />
          </ScrollBody>
        </Column>
        {isTablet && (
          <Column style={styles.preview} fill>
            {previewed ? (
              <StepPreview content={content} step={previewed} />
            ) : (
              <EmptyState icon="eye-outline" title="Add a step to see it here" />
            )}
          </Column>
        )}
      </Row>
    </Screen>
  );
}

export function SequenceEditorScreen({ route }: ScreenProps<'SequenceEditor'>) {
  const { sequenceId, isNew = false } = route.params;
  const draft = useDraft('sequences', sequenceId);
  return (
    <LoadedScreen title="Sequence" noun="sequence" source={draft}>
      {(sequence) => <Editor sequence={sequence} draft={draft} isNew={isNew} />}
    </LoadedScreen>
  );
}

const useStyles = makeStyles((palette) => ({
  preview: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
