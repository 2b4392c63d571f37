import fc from 'fast-check';

import { HOUR } from '@/domain/core/time';
import { newSequence, newStep, parseDelayAmount } from '@/domain/sequences/content';
import { fillMergeFields, mergeValuesFor, unknownFieldsIn } from '@/domain/sequences/mergeFields';
import { forecast, stepsAhead } from '@/domain/sequences/schedule';
import { describeTextSize, measureText } from '@/domain/sequences/textParts';
import { timeLabel } from '@/domain/sequences/wording';

const WORKSPACE = { name: 'Acme Gardens', country: 'US', centralNumber: '+14155550100' };

const textAfter = (id, hours = 0) =>
  newStep({ id, channel: 'sms', delay: { amount: hours, unit: 'hours' } });

describe('merge fields', () => {
  const fillFor = (name, text, isNamed = true) =>
    fillMergeFields(text, mergeValuesFor({ name, isNamed }, WORKSPACE, 'Alex'));

  test('give way to their fallback when they are empty', () => {
    expect(fillFor('(415) 555-0132', 'Hi {{first_name|there}}', false)).toBe('Hi there');
  });

  test('leave no gap when they have neither value nor fallback', () => {
    expect(fillFor('ana@example.com', 'Hi {{first_name}}, welcome', false)).toBe('Hi, welcome');
  });

  test.each(['Ana Ruiz', 'ana ruiz', 'Dr. Ana Ruiz', 'Ruiz, Ana', 'Ana Ruiz, PhD'])(
    'greet %s as Ana',
    (name) => {
      expect(fillFor(name, '{{ First Name | there }}')).toBe('Ana');
    },
  );

  test('are not looked for in what they are filled with', () => {
    expect(fillFor('{{sender}} $&', '{{name}}')).toBe('{{sender}} $&');
  });

  test.each([
    ['Hi {{nickname|pal}}', ['{{nickname|pal}}']],
    ['Hi {{constructor}}', ['{{constructor}}']],
    ['Hi {{first_name}, welcome', ['{{first_name}']],
    ['Hi {first_name}', ['{first_name}']],
    ['Hi {{first_name|there}} :-}', []],
  ])('in %j are unknown: %j', (text, unknown) => {
    expect(unknownFieldsIn(text)).toEqual(unknown);
  });
});

describe('a text', () => {
  test.each([
    [160, 'a', 1],
    [161, 'a', 2],
    [35, '🌱', 1],
    [36, '🌱', 2],
    [80, '€', 1],
    [81, '€', 2],
  ])('of %i times %s takes %i parts', (length, character, parts) => {
    expect(measureText(character.repeat(length))).toMatchObject({ characters: length, parts });
  });

  test('names the character that made it dearer', () => {
    expect(describeTextSize(measureText('We’re open'))).toContain('With a curly apostrophe in it');
  });
});

describe('after A was sent, with B and C to come', () => {
  const progress = { history: [{ stepId: 'A' }], aheadStepIds: ['B', 'C'] };

  test.each([
    ['BC', 'BC'],
    ['XBC', 'BC'],
    ['XABC', 'BC'],
    ['AXBC', 'XBC'],
    ['ACX', 'CX'],
    ['CAB', 'CB'],
    ['BCA', 'BC'],
  ])('the steps %s leave %s ahead', (edited, ahead) => {
    const steps = [...edited].map((id) => textAfter(id));

    expect(stepsAhead(steps, progress).map(({ id }) => id)).toEqual([...ahead]);
  });
});

test('however late an enrollment is, its texts go in order, apart and within sending hours', () => {
  const anyDelays = fc.array(fc.integer({ min: 1, max: 72 }), { minLength: 1, maxLength: 6 });
  const anyZone = fc.constantFrom(
    'America/New_York',
    'Europe/London',
    'Asia/Kolkata',
    'Pacific/Auckland',
  );
  const anyStart = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });

  const property = fc.property(
    anyDelays,
    anyZone,
    anyStart,
    fc.nat(500),
    (delays, zone, startsAt, hoursLate) => {
      const sequence = newSequence({
        steps: delays.map((hours, index) => textAfter(String(index), hours)),
      });
      const enrollment = { history: [], startsAt, nextRunAt: null, isSignUp: false };
      const times = forecast(sequence, enrollment, { now: startsAt + hoursLate * HOUR, zone }).map(
        ({ at }) => at,
      );
      const clock = new Intl.DateTimeFormat('en-GB', { timeZone: zone, hour: 'numeric' });

      for (const [index, at] of times.entries()) {
        expect(at - (times[index - 1] ?? startsAt)).toBeGreaterThanOrEqual(HOUR);
        expect(Number(clock.format(at))).toSatisfy((hour) => hour >= 8 && hour < 20);
      }
    },
  );

  fc.assert(property, { seed: 20270107 });
});

test('the timeline names each step by the sum of the delays so far', () => {
  const steps = [textAfter('A'), textAfter('B', 1.5), textAfter('C', 22.5), textAfter('D', 72)];

  expect(steps.map(({ id }) => timeLabel(steps, id))).toEqual([
    'At once',
    'After 1 hour 30 minutes',
    'Day 2',
    'Day 5',
  ]);
});

test.each([
  ['2', 2],
  ['1,5', 1.5],
  ['.', 0],
  ['', 0],
  ['-1', null],
  ['1e9', null],
])('the delay %j is read as %j', (typed, amount) => {
  expect(parseDelayAmount(typed)).toBe(amount);
});
