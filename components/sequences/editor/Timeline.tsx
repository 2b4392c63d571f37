import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Card, Chip, Detail, Icon, Row, Touchable } from '@/components/ui';
import { findStepProblem } from '@/domain/sequences/problems';
import { STEP_CHANNELS } from '@/domain/sequences/types';
import { STEP_CHANNEL_LABELS } from '@/domain/sequences/wording';
import { FieldScrollingContext } from '@/hooks/core/useFieldScrolling';
import { makeStyles } from '@/hooks/core/useTheme';
import type { SequenceEditor } from '@/hooks/useSequenceEditor';

import { StepSummary, TimelineLine, TimelineLink } from '../StepSummary';
import { StepForm } from './StepForm';
import type { StepProps } from './StepWords';
import { TriggersCard } from './TriggersCard';

// In milliseconds: a scroll view reports its new offset a frame or two after its content shrinks.
const TIME_TO_SETTLE = 80;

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

/** Opening a step folds another and moving one shifts it, so either brings it back into sight. */
function TimelineStep({ editor, step }: StepProps) {
  const { steps } = editor.content;
  const ref = useRef<View>(null);
  const reveal = useContext(FieldScrollingContext)?.reveal;
  const openPlace = editor.openStepId === step.id ? steps.indexOf(step) : null;
  const isOnlyStep = steps.length === 1;

  useEffect(() => {
    if (openPlace === null || isOnlyStep) return;
    const timer = setTimeout(() => reveal?.(ref.current), TIME_TO_SETTLE);
    return () => clearTimeout(timer);
  }, [openPlace, isOnlyStep, reveal]);

  return (
    <View ref={ref} collapsable={false}>
      <TimelineLink steps={steps} step={step} />
      <StepCard editor={editor} step={step} />
    </View>
  );
}

export function Timeline({ editor }: { editor: SequenceEditor }) {
  const { steps } = editor.content;
  return (
    <View>
      <TriggersCard editor={editor} />
      {steps.map((step) => (
        <TimelineStep key={step.id} editor={editor} step={step} />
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
