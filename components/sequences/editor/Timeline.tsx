import { Fragment } from 'react';
import { View } from 'react-native';

import { Card, Chip, Detail, Icon, Row, Touchable } from '@/components/ui';
import { findStepProblem } from '@/domain/sequences/problems';
import { STEP_CHANNELS } from '@/domain/sequences/types';
import { STEP_CHANNEL_LABELS } from '@/domain/sequences/wording';
import { makeStyles } from '@/hooks/core/useTheme';
import type { SequenceEditor } from '@/hooks/useSequenceEditor';

import { StepSummary, TimelineLine, TimelineLink } from '../StepSummary';
import { StepForm } from './StepForm';
import type { StepProps } from './StepWords';
import { TriggersCard } from './TriggersCard';

function StepCard({ editor, step }: StepProps) {
  const styles = useStyles();
  const isOpen = editor.openStepId === step.id;
  const isBeingBegun = isOpen && !step.body;
  const problem = isBeingBegun ? null : findStepProblem(step, editor.content);
  return (
    <Card style={isOpen && styles.open}>
      <Touchable aria-expanded={isOpen} onPress={() => editor.openStep(isOpen ? null : step.id)}>
        <StepSummary steps={editor.content.steps} step={step}>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </StepSummary>
      </Touchable>
      {problem && (
        <Detail icon="alert-circle-outline" color="danger" text={`This step ${problem}`} />
      )}
      {isOpen && <StepForm editor={editor} step={step} />}
    </Card>
  );
}

export function Timeline({ editor }: { editor: SequenceEditor }) {
  const { steps } = editor.content;
  return (
    <View>
      <TriggersCard editor={editor} />
      {steps.map((step) => (
        <Fragment key={step.id}>
          <TimelineLink steps={steps} step={step} />
          <StepCard editor={editor} step={step} />
        </Fragment>
      ))}
      {!editor.isReadOnly && (
        <>
          <TimelineLine />
          <Row wrap>
            {STEP_CHANNELS.map((channel) => (
              <Chip
                key={channel}
                icon="add"
                label={STEP_CHANNEL_LABELS[channel]}
                description={`Add step: ${STEP_CHANNEL_LABELS[channel]}`}
                onPress={() => editor.addStep(channel)}
              />
            ))}
          </Row>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  open: { borderColor: palette.primary, overflow: 'hidden' },
}));
