import fc from 'fast-check';
import { object } from 'yup';

import { parseEmail } from '@/domain/core/email';
import { normalizeTags, parseInput, phoneField } from '@/domain/core/fields';
import { parseWebLink, splitAtLinks } from '@/domain/core/link';
import { formatPhone, parsePhone } from '@/domain/core/phone';
import { slugify, truncate } from '@/domain/core/text';

const SEEDED = { seed: 7, numRuns: 300 };
const anyText = fc.string({ unit: 'grapheme' });

describe('phones', () => {
  test.each([
    ['(415) 555-0132', 'US', '+14155550132'],
    ['415.555.0132', 'US', '+14155550132'],
    [' 1 415 555 0132 ', 'US', '+14155550132'],
    ['\u202A+1 (415) 555‑0132\u202C', 'GB', '+14155550132'],
    ['020 7946 0958', 'GB', '+442079460958'],
    ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ])('%s typed in %s is %s', (typed, country, e164) => {
    expect(parsePhone(typed, country)).toBe(e164);
  });

  test('a number without its area code is refused under its field', () => {
    const read = () =>
      parseInput(object({ phone: phoneField() }), { phone: '555-0132' }, { country: 'US' });
    expect(read).toThrow(expect.objectContaining({ details: { field: 'phone' } }));
  });

  test('a formatted phone reads back as the same number, at home and abroad', () => {
    const phones = fc.integer({ min: 2_000_000, max: 9_999_999 }).map((digits) => `+1415${digits}`);
    fc.assert(
      fc.property(phones, fc.constantFrom('US', 'GB', 'DE', 'IN'), (phone, country) => {
        expect(parsePhone(formatPhone(phone, country), country)).toBe(phone);
      }),
      SEEDED,
    );
  });
});

describe('emails', () => {
  test.each([
    ' Ann@Example.COM ',
    'Ann Lee <ann@example.com>',
    'mailto:ann@example.com',
    'ann@example.com,',
  ])('"%s" is ann@example.com', (typed) => expect(parseEmail(typed)).toBe('ann@example.com'));

  test.each([
    'ann',
    'ann@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('%j is no address', (typed) => expect(parseEmail(typed)).toBeNull());
});

describe('links', () => {
  test('an address without its scheme becomes https', () => {
    expect(parseWebLink(' Example.com/Prices ')).toBe('https://example.com/Prices');
  });

  test.each(['javascript:alert(1)', 'data:text/html,hi', 'ann@example.com', 'two words'])(
    '"%s" is no web address',
    (typed) => expect(parseWebLink(typed)).toBeNull(),
  );

  test('the full stop after a link is not part of it', () => {
    const links = splitAtLinks('See https://example.com/a.').filter(({ isLink }) => isLink);
    expect(links).toEqual([{ text: 'https://example.com/a', isLink: true }]);
  });
});

describe('text', () => {
  test('tags are the same whatever their case, spacing or separator', () => {
    expect(normalizeTags([' VIP ', '#vip', 'Spring  Fair; roses,'])).toEqual([
      'vip',
      'spring fair',
      'roses',
    ]);
  });

  test('a slug keeps only what is safe in an address, and is its own slug', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(slugify(text)).toMatch(/^([a-z0-9]+(-[a-z0-9]+)*)?$/);
        expect(slugify(slugify(text))).toBe(slugify(text));
      }),
      SEEDED,
    );
  });

  test('truncating never passes the limit or splits a character', () => {
    fc.assert(
      fc.property(anyText, fc.integer({ min: 1, max: 12 }), (text, limit) => {
        expect(truncate(text, limit).length).toBeLessThanOrEqual(limit);
        expect(truncate(text, limit).isWellFormed()).toBe(true);
      }),
      SEEDED,
    );
  });
});
