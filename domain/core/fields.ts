import { array, number, string, ValidationError, type AnySchema, type InferType } from 'yup';

import { isCurrency } from './currencies';
import { parseEmail } from './email';
import { parseWebLink } from './link';
import { parsePhone } from './phone';
import { isCountry, isTimeZone } from './places';
import { Refusal } from './refusal';
import { formatCount, tidyLine } from './text';

/** What a schema needs to know about the business to read input as its people type it. */
export interface FieldContext {
  country: string;
}

const LATEST_INSTANT = Date.UTC(2100, 0, 1);
export const MAX_TAGS = 50;
export const MAX_TAG_LENGTH = 40;

function whenText(change: (text: string) => string | null) {
  return (value: unknown) => (typeof value === 'string' ? change(value) : value);
}

const toCapitals = whenText((typed) => typed.toUpperCase());

function text(maxLength: number) {
  return string()
    .typeError('Enter text')
    .max(maxLength, `Use at most ${formatCount(maxLength)} characters`);
}

/** One line of text, tidied. Empty unless `.required(message)` is added. */
export function lineField(maxLength: number) {
  return text(maxLength).transform(whenText(tidyLine)).default('');
}

/** Text that keeps its line breaks. Empty unless `.required(message)` is added. */
export function paragraphField(maxLength: number) {
  return text(maxLength)
    .transform(whenText((typed) => typed.replace(/\r\n?/g, '\n').trim()))
    .default('');
}

/** Blank becomes null, readable input its clean form, and the rest stays to fail with `message`. */
function parsedField(parse: (typed: string) => string | null, message: string) {
  return string()
    .typeError(message)
    .transform(whenText((typed) => (tidyLine(typed) === '' ? null : (parse(typed) ?? typed))))
    .nullable()
    .default(null)
    .test('readable', message, (value) => value === null || parse(value) !== null);
}

export function emailField() {
  return parsedField(parseEmail, 'Enter an email address like name@example.com');
}

export function webLinkField() {
  return parsedField(parseWebLink, 'Enter a web address like example.com');
}

/** Needs a `FieldContext`, since a number without a country code is read as a local one. */
export function phoneField() {
  return string()
    .nullable()
    .default(null)
    .when('$country', ([country], field) =>
      parsedField(
        (typed) => parsePhone(typed, String(country)),
        'Enter a full phone number, with its area code',
      ).concat(field),
    );
}

export function normalizeTag(tag: string): string {
  return tidyLine(tag)
    .replace(/^#+\s*/, '')
    .toLowerCase();
}

export function normalizeTags(tags: readonly string[]): string[] {
  const parts = tags.flatMap((tag) => tag.split(/[,;]/));
  return [...new Set(parts.map(normalizeTag).filter(Boolean))];
}

export function tagField() {
  return text(MAX_TAG_LENGTH).transform(whenText(normalizeTag)).required('Enter a tag');
}

export function tagsField() {
  return array(tagField())
    .transform((tags: unknown) => (Array.isArray(tags) ? normalizeTags(tags.map(String)) : tags))
    .max(MAX_TAGS, `Use at most ${MAX_TAGS} tags`)
    .default([]);
}

/** Safe as one segment of a document path. */
export function isId(value: string): boolean {
  return /^[A-Za-z0-9][\w-]{0,255}$/.test(value);
}

export function idField(missingMessage = 'Choose one') {
  return string()
    .required(missingMessage)
    .test('id', missingMessage, (id) => typeof id !== 'string' || isId(id));
}

export function optionalIdField() {
  return idField().nullable().default(null);
}

export function choiceField<const Choice extends string>(choices: readonly Choice[]) {
  return string<Choice>().required('Choose one').oneOf(choices, 'Choose one of the options');
}

export function instantField(missingMessage = 'Choose a date and time') {
  return number()
    .typeError(missingMessage)
    .required(missingMessage)
    .integer(missingMessage)
    .min(0, missingMessage)
    .max(LATEST_INSTANT, 'Choose a date before 2100');
}

export function timeZoneField() {
  return lineField(64).test('zone', 'Choose a time zone', isTimeZone);
}

export function countryField() {
  return lineField(2).transform(toCapitals).test('country', 'Choose a country', isCountry);
}

export function currencyField() {
  return lineField(3).transform(toCapitals).test('currency', 'Choose a currency', isCurrency);
}

/** Cleans `input` by its schema, or refuses with the first problem and the field it is in. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
  context?: FieldContext,
): InferType<Schema> {
  try {
    return schema.validateSync(input, { stripUnknown: true, abortEarly: false, context });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const first = error.inner[0] ?? error;
    // yup's own wording for a wrong type quotes the whole value back.
    const isRaw = first.type === 'typeError' && first.message.includes('final value');
    const message = isRaw ? `${first.path || 'The input'} has the wrong type` : first.message;
    throw new Refusal('invalid-argument', message, first.path ? { field: first.path } : {});
  }
}
