import { SegmentedMessage } from 'sms-segments-calculator';

import { parseInput } from '@/domain/core/fields';
import { fillMergeFields } from '@/domain/sequences/mergeFields';
import { BUILT_IN_COPY } from '@/domain/templates/builtIn';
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

test('a template with an unknown merge field is refused, naming the field', () => {
  const template = { kind: 'sms', name: 'Hello', body: 'Hi {{nickname}}' };
  expect(() => parseInput(templateSchema, template)).toThrow('{{nickname}}');
});
