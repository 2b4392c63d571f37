import { TagsField } from '@/components/contacts/TagsField';
import { FormSequenceField } from '@/components/sequences/FormSequenceField';
import {
  Field,
  optionsOf,
  SectionHeading,
  Segments,
  SelectField,
  SwitchField,
  TextField,
} from '@/components/ui';
import { MAX_QUESTIONS } from '@/domain/pages/schema';
import { CONTACT_FIELDS, FIELD_LABELS, type FormBlock, type Question } from '@/domain/pages/types';

import { errorAt, fieldsOf, type Binding } from './binding';
import { PartList } from './PartList';
import { RichTextField } from './RichTextField';

const USES = optionsOf({ required: 'Required', optional: 'Optional', off: "Don't ask" });
const ENDINGS = optionsOf({ message: 'Show a message', redirect: 'Go to a link' });
const KINDS = optionsOf({
  short: 'Short answer',
  long: 'Long answer',
  choice: 'One of a few options',
  checkbox: 'Checkbox',
});
const NEW_QUESTION: Question = { id: '', kind: 'short', label: '', isRequired: false, options: '' };
const CONSENT_HINT =
  'Comes with an unchecked consent box. Only those who check it get automatic texts.';

interface Props {
  block: FormBlock;
  binding: Binding<FormBlock>;
}

function QuestionFields({ question, binding }: { question: Question; binding: Binding<Question> }) {
  const { typed, chosen } = fieldsOf(question, binding);
  return (
    <>
      <TextField label="Question" {...typed('label')} />
      <SelectField label="Kind of answer" options={KINDS} {...chosen('kind')} />
      {question.kind === 'choice' && (
        <TextField label="Options" hint="One on each line" {...typed('options')} multiline />
      )}
      <SwitchField label="Must be answered" {...chosen('isRequired')} />
    </>
  );
}

function ContactFieldUses({ block: { fields }, binding }: Props) {
  return CONTACT_FIELDS.map((name) => (
    <Field
      key={name}
      label={FIELD_LABELS[name]}
      hint={name === 'phone' && fields.phone !== 'off' ? CONSENT_HINT : null}
      error={errorAt(binding, `fields.${name}`, fields[name])}
    >
      <Segments
        options={USES}
        value={fields[name]}
        onChange={(use) => binding.patch({ fields: { ...fields, [name]: use } })}
      />
    </Field>
  ));
}

export function FormFields({ block, binding, pageId }: Props & { pageId: string }) {
  const { typed, chosen } = fieldsOf(block, binding);
  return (
    <>
      <TextField label="Title" {...typed('title')} />
      <TextField label="Introduction" {...typed('text')} multiline />
      <TextField label="Button label" {...typed('buttonLabel')} />

      <SectionHeading title="What to ask" />
      <ContactFieldUses block={block} binding={binding} />
      <PartList
        noun="Question"
        parts={block.questions}
        blank={NEW_QUESTION}
        limits={{ min: 0, max: MAX_QUESTIONS }}
        path="questions"
        binding={binding}
        onChange={(questions, typedField) => binding.patch({ questions }, typedField)}
        renderFields={(question, its) => <QuestionFields question={question} binding={its} />}
      />

      <SectionHeading title="After a sign-up" />
      <FormSequenceField pageId={pageId} />
      <TagsField
        label="Tags to add"
        {...chosen('tags')}
        onChange={(tags) => binding.patch({ tags }, 'tags')}
      />
      <Field label="What the visitor sees">
        <Segments options={ENDINGS} {...chosen('ending')} />
      </Field>
      {block.ending === 'message' ? (
        <RichTextField label="Thank-you message" {...typed('thanks')} />
      ) : (
        <TextField label="Link to go to" kind="link" {...typed('redirectUrl')} />
      )}
    </>
  );
}
