import { Button, Column, Divider, IconButton, optionsOf, Row, Segments } from '@/components/ui';
import { STEP_CHANNEL_LABELS } from '@/domain/sequences/wording';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useLayout } from '@/hooks/core/useTheme';

import { ConditionField } from './ConditionField';
import { DelayField } from './DelayField';
import {
  LinkedPageField,
  MessageWords,
  TaskWords,
  TemplateButton,
  type StepProps,
} from './StepWords';

function StepTools({ editor, step }: StepProps) {
  const { steps } = editor.content;
  return (
    <Row>
      <IconButton
        kind="soft"
        icon="arrow-up"
        label="Move step up"
        disabled={step === steps[0]}
        onPress={() => editor.moveStep(step, -1)}
      />
      <IconButton
        kind="soft"
        icon="arrow-down"
        label="Move step down"
        disabled={step === steps.at(-1)}
        onPress={() => editor.moveStep(step, 1)}
      />
      <IconButton
        kind="soft"
        icon="copy-outline"
        label="Duplicate step"
        onPress={() => editor.duplicateStep(step)}
      />
      <Column fill />
      <IconButton
        kind="soft"
        icon="trash-outline"
        color="danger"
        label="Delete step"
        onPress={() => editor.deleteStep(step)}
      />
    </Row>
  );
}

export function StepForm(props: StepProps) {
  const { editor, step } = props;
  const { sequenceId, isReadOnly, changeStep } = editor;
  const { open } = useNavigator();
  const { isTablet } = useLayout();
  const isFirst = step === editor.content.steps[0];
  const hasTemplates = step.channel !== 'task' && !isReadOnly;
  return (
    <>
      {!isReadOnly && (
        <>
          <Segments
            options={optionsOf(STEP_CHANNEL_LABELS)}
            value={step.channel}
            onChange={(channel) => changeStep(step.id, { channel })}
          />
          <DelayField
            label={isFirst ? 'Wait after enrollment' : 'Wait after the step before'}
            value={step.delay}
            onChange={(delay) => changeStep(step.id, { delay })}
          />
        </>
      )}
      {step.channel === 'task' ? <TaskWords {...props} /> : <MessageWords {...props} />}
      <LinkedPageField {...props} />
      {(hasTemplates || !isTablet) && (
        <Row>
          <TemplateButton {...props} />
          {!isTablet && (
            <Button
              kind="secondary"
              icon="eye-outline"
              label="Preview"
              onPress={() => open('StepPreview', { sequenceId, stepId: step.id })}
              compact
              fill
            />
          )}
        </Row>
      )}
      {!isReadOnly && (
        <>
          <ConditionField
            value={step.onlyIf}
            onChange={(onlyIf) => changeStep(step.id, { onlyIf })}
          />
          <Divider />
          <StepTools {...props} />
        </>
      )}
    </>
  );
}
