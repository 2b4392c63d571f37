import { ValidationError, type AnySchema } from 'yup';

import { MAX_NAME_LENGTH } from '@/domain/contacts/types';
import { emailField, lineField, paragraphField, phoneField } from '@/domain/core/fields';
import { tidyLine } from '@/domain/core/text';

import type { ContactField, Entry, FormBlock, Question } from './types';

export const CONSENT_FIELD = 'smsConsent';
export const MAX_ANSWER_LENGTHS = { short: 300, long: 3000 };

/** Both are keyed by the names of the form's inputs. */
export type Typed = Record<string, string>;
export type FieldErrors = Record<string, string>;

type TextSchema = AnySchema<string | null | undefined>;

const CONTACT_SCHEMAS: Record<ContactField, TextSchema> = {
  name: lineField(MAX_NAME_LENGTH),
  email: emailField(),
  phone: phoneField(),
};

const MISSING = {
  name: 'Enter your name',
  email: 'Enter your email',
  phone: 'Enter your phone number',
  short: 'Answer this question',
  long: 'Answer this question',
  choice: 'Choose one of the options',
  checkbox: 'Check this box to continue',
};

export function consentWordingOf(businessName: string): string {
  return `I agree to get automated marketing texts from ${businessName} at this number. This is not a condition of purchase. Message and data rates may apply. Reply STOP to opt out.`;
}

export function inputNameOf(question: Question): string {
  return `question-${question.id}`;
}

export function optionsOfQuestion({ options }: Pick<Question, 'options'>): string[] {
  return [...new Set(options.split('\n').map(tidyLine).filter(Boolean))];
}

export function isTicked(value: string | undefined): boolean {
  return /^(on|yes|true|1)$/i.test(value ?? '');
}

function answerSchemaOf(question: Question): TextSchema {
  switch (question.kind) {
    case 'long':
      return paragraphField(MAX_ANSWER_LENGTHS.long);
    case 'choice':
      return lineField(Infinity).oneOf(['', ...optionsOfQuestion(question)], MISSING.choice);
    case 'checkbox':
      return lineField(Infinity).transform((value: string) => (isTicked(value) ? 'Yes' : ''));
    case 'short':
      return lineField(MAX_ANSWER_LENGTHS.short);
  }
}

/** Reads a posted form. The entry counts only if there are no errors. */
export function readEntry(
  form: FormBlock,
  typed: Typed,
  business: { name: string; country: string },
): { entry: Entry; errors: FieldErrors } {
  const errors: FieldErrors = {};

  function read(input: string, schema: TextSchema, ifMissing: string | false) {
    try {
      const value = schema.validateSync(typed[input] ?? '', { context: business });
      if (!value && ifMissing) errors[input] = ifMissing;
      return value ?? null;
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      errors[input] = error.message;
      return null;
    }
  }

  function readContactField(field: ContactField) {
    const use = form.fields[field];
    if (use === 'off') return null;
    return read(field, CONTACT_SCHEMAS[field], use === 'required' && MISSING[field]);
  }

  const name = readContactField('name') ?? '';
  const email = readContactField('email');
  const phone = readContactField('phone');
  const isGiven = isTicked(typed[CONSENT_FIELD]);
  if (!email && !errors.email && !errors.phone) {
    Object.assign(errors, errorsWithoutEmail(form, phone, isGiven));
  }

  const answers = form.questions.flatMap((question) => {
    const { kind, label, isRequired } = question;
    const value = read(
      inputNameOf(question),
      answerSchemaOf(question),
      isRequired && MISSING[kind],
    );
    const answer = value || (kind === 'checkbox' ? 'No' : '');
    return answer ? { question: label, answer } : [];
  });

  const wording = consentWordingOf(business.name);
  const textConsent = form.fields.phone === 'off' ? null : { isGiven, wording };
  return { entry: { name, email, phone, textConsent, answers }, errors };
}

/** With no email, the business needs a phone and leave to text it. */
function errorsWithoutEmail(
  { fields }: FormBlock,
  phone: string | null,
  hasConsent: boolean,
): FieldErrors {
  if (phone) return hasConsent ? {} : { [CONSENT_FIELD]: 'Check this box so that we can text you' };
  if (fields.email === 'off') return { phone: MISSING.phone };
  return { email: fields.phone === 'off' ? MISSING.email : 'Enter your email or phone number' };
}
