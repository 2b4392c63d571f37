import { SegmentedMessage } from 'sms-segments-calculator';

import { parseInput } from '@/domain/core/fields';
import { fillMergeFields } from '@/domain/sequences/mergeFields';
import { findStepProblem } from '@/domain/sequences/problems';
import { BUILT_IN_COPY } from '@/domain/templates/builtIn';
import { FUNNELS } from '@/domain/templates/funnels';
import { templateSchema } from '@/domain/templates/schema';

test('every built-in template can be saved as it is', () => {
  expect(BUILT_IN_COPY.filter((template) => !templateSchema.isValidSync(template))).toEqual([]);
});

test('every built-in text fits in one part for a business with a long name', () => {
  const values = { first_name: 'Alexandra', business: 'Willow & Fern Garden Design' };
  const dearer = BUILT_IN_COPY.filter(
    ({ kind, body }) =>
      kind === 'sms' && new SegmentedMessage(fillMergeFields(body, values)).segmentsCount > 1,
  );
  expect(dearer).toEqual([]);
});

test("every step of a funnel's sequence can run as it is", () => {
  const problems = FUNNELS.flatMap(({ sequence }) =>
    sequence.steps.flatMap((step) => findStepProblem(step, sequence) ?? []),
  );
  expect(problems).toEqual([]);
});

test('a subject left over from an email does not stop a text from being saved', () => {
  const template = { kind: 'sms', name: 'Hello', subject: '{{nickname}}', body: 'Hi' };
  expect(parseInput(templateSchema, template).subject).toBe('');
});

test('a template with an unknown merge field is refused, naming the field', () => {
  const template = { kind: 'sms', name: 'Hello', body: 'Hi {{nickname}}' };
  expect(() => parseInput(templateSchema, template)).toThrow('{{nickname}}');
});
