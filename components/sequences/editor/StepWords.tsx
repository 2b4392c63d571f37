import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MemberField } from '@/components/team/MemberField';
import { TemplatePicker } from '@/components/templates/TemplatePicker';
import { Button, PickerField } from '@/components/ui';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@/domain/messages/types';
import { hasEventTrigger, withTemplate } from '@/domain/sequences/content';
import { COMMON_FIELDS, EVENT_FIELDS } from '@/domain/sequences/mergeFields';
import { linksToPage } from '@/domain/sequences/stepText';
import { describeTextSize, measureText } from '@/domain/sequences/textParts';
import type { Step } from '@/domain/sequences/types';
import { MAX_TASK_TITLE_LENGTH } from '@/domain/tasks/types';
import { useDocument } from '@/hooks/core/useDocument';
import type { SequenceEditor } from '@/hooks/useSequenceEditor';
import { useStepPreview } from '@/hooks/useStepPreview';

import { MergeTextField } from '../MergeTextField';
import { PagePicker } from '../pickers';

const EMAIL_HINT =
  'In {{first_name|there}}, “there” is used when the name is missing. A paragraph such as “Book now: https://…” becomes a button.';

export interface StepProps {
  editor: SequenceEditor;
  step: Step;
}

function fieldsFor({ content }: SequenceEditor) {
  return [...COMMON_FIELDS, ...(hasEventTrigger(content) ? EVENT_FIELDS : [])];
}

export function TaskWords({ editor, step }: StepProps) {
  const assignTo = (assigneeId: string | null) => editor.changeStep(step.id, { assigneeId });
  return (
    <>
      <MergeTextField
        label="Task"
        placeholder="Call {{name}} about their quote"
        maxLength={MAX_TASK_TITLE_LENGTH}
        fields={fieldsFor(editor)}
        readOnly={editor.isReadOnly}
        value={step.body}
        onChange={(body) => editor.changeStep(step.id, { body })}
      />
      <MemberField
        label="Assignee"
        nobody={{ label: 'The member in charge', onPick: () => assignTo(null) }}
        hint={step.assigneeId ? null : 'If nobody is in charge of the contact, the Owner gets it.'}
        disabled={editor.isReadOnly}
        value={step.assigneeId}
        onChange={assignTo}
      />
    </>
  );
}

export function MessageWords({ editor, step }: StepProps) {
  const { bodyAsSent } = useStepPreview(editor.content, step);
  const isEmail = step.channel === 'email';
  const fields = fieldsFor(editor);
  return (
    <>
      {isEmail && (
        <MergeTextField
          label="Subject"
          maxLength={MAX_SUBJECT_LENGTH}
          fields={fields.filter((field) => field !== 'ticket_link')}
          readOnly={editor.isReadOnly}
          value={step.subject}
          onChange={(subject) => editor.changeStep(step.id, { subject })}
        />
      )}
      <MergeTextField
        label="Message"
        hint={isEmail ? EMAIL_HINT : bodyAsSent && describeTextSize(measureText(bodyAsSent))}
        multiline
        maxLength={MAX_BODY_LENGTH[isEmail ? 'email' : 'sms']}
        style={isEmail && styles.email}
        fields={[...fields, 'page_link']}
        readOnly={editor.isReadOnly}
        value={step.body}
        onChange={(body) => editor.changeStep(step.id, { body })}
      />
    </>
  );
}

export function LinkedPageField({ editor, step }: StepProps) {
  const page = useDocument('pages', step.pageId).value;
  if (!linksToPage(step)) return null;
  return (
    <PickerField
      label="Page to link to"
      placeholder="Choose a page"
      text={page?.content.title}
      error={page && !page.live?.isPublished ? 'Publish this page before the sequence' : null}
      disabled={editor.isReadOnly}
      renderPicker={(close) => (
        <PagePicker
          value={page?.id}
          onPick={(pageId) => editor.changeStep(step.id, { pageId })}
          onClose={close}
        />
      )}
    />
  );
}

export function TemplateButton({ editor, step }: StepProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (step.channel === 'task' || editor.isReadOnly) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="document-text-outline"
        label="Template"
        onPress={() => setIsOpen(true)}
        compact
        fill
      />
      {isOpen && (
        <TemplatePicker
          kind={step.channel}
          onPick={(template) => editor.changeStep(step.id, withTemplate(step, template))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  email: { minHeight: 200 },
});
