import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addressesOf } from '@/domain/contacts/addresses';
import { newContact } from '@/domain/contacts/arrival';
import { afterEdit } from '@/domain/contacts/edit';
import { afterMerge } from '@/domain/contacts/merge';
import { searchKeyFor } from '@/domain/contacts/search';
import { interleave } from '@/domain/contacts/timeline';
import type { Contact } from '@/domain/contacts/types';

const SEEDED = { seed: 20270107 };
const HOME = '+14155550132';
const WORK = '+12125550188';

function contact(fields: Partial<Contact> = {}): Contact {
  const arrival = { source: 'Referral', name: 'Maya Chen', phone: HOME, ...fields };
  return { ...newContact('maya', arrival, 'US', 1), ...fields };
}

describe('search', () => {
  const zoe = contact({ name: "Zoë Anne O'Neil-Søren", email: 'zoe.oneil@example.com' });

  test.each([
    'zo',
    'ZOE',
    'anne o',
    'neil',
    "o'neil",
    'soren',
    'Søren, Zoë',
    'Zoe.ONeil@exa',
    '(415) 555',
    '+1 415-555-0132',
    '555.0132',
    '0132',
  ])('"%s" finds the contact', (typed) => {
    expect(zoe.searchKeys).toContain(searchKeyFor(typed));
  });

  test.each([
    ['Mary Smith', 'Mary Jane Smith'],
    ['smith', 'J.R.Smith'],
    ['ben', 'Ana&Ben Ruiz'],
    ['ortiz', 'María José de los Ángeles de la Cruz Ortiz'],
  ])('"%s" finds %s', (typed, name) => {
    expect(contact({ name }).searchKeys).toContain(searchKeyFor(typed));
  });

  test('the middle of a word finds nobody', () => {
    expect(zoe.searchKeys).not.toContain(searchKeyFor('nne'));
  });

  test('a second phone from a merge finds the survivor', () => {
    expect(afterMerge(zoe, contact({ phone: WORK })).searchKeys).toContain(searchKeyFor('212 555'));
  });
});

describe('merging', () => {
  const anyContact = fc
    .record({
      phone: fc.constantFrom(null, HOME, WORK),
      email: fc.constantFrom(null, 'a@example.com', 'b@example.com'),
      messengerId: fc.constantFrom(null, '11', '22'),
      lastMessengerAt: fc.nat(3),
      tags: fc.subarray(['vip', 'patio', 'spring']),
    })
    .map(contact);

  test('any run of merges keeps every address and tag exactly once', () => {
    const holdings = (each: Contact) => [...addressesOf(each).map((a) => a.value), ...each.tags];
    const property = fc.property(fc.array(anyContact, { minLength: 2 }), (contacts) => {
      const everything = new Set(contacts.flatMap(holdings));
      expect(holdings(contacts.reduce(afterMerge)).sort()).toEqual([...everything].sort());
    });
    fc.assert(property, SEEDED);
  });

  test('a customer stays a customer when merged into a lead', () => {
    expect(afterMerge(contact(), contact({ stage: 'customer' })).stage).toBe('customer');
  });

  test('a survivor known only by a number takes the name', () => {
    const stranger = contact({ name: '(415) 555-0132', isNamed: false });
    expect(afterMerge(stranger, contact())).toMatchObject({ name: 'Maya Chen', isNamed: true });
  });

  test('declined texts stay declined', () => {
    const declined = contact({ phone: WORK, smsConsent: 'declined' });
    expect(afterMerge(contact({ smsConsent: 'given' }), declined).smsConsent).toBe('declined');
  });

  test('consent given for one number does not pass to another', () => {
    const agreed = contact({ phone: WORK, smsConsent: 'given' });
    expect(afterMerge(contact(), agreed).smsConsent).toBe('notAsked');
  });

  test('a merge that would have to drop tags is refused', () => {
    const tags = Array.from({ length: 50 }, (_, index) => `tag ${index}`);
    expect(() => afterMerge(contact({ tags }), contact({ tags: ['vip'] }))).toThrow('over 50 tags');
  });
});

describe('editing', () => {
  const twoPhones = contact({
    email: 'maya@example.com',
    otherAddresses: [{ channel: 'sms', value: WORK }],
  });

  test('typing the second phone swaps it with the main one', () => {
    expect(afterEdit(twoPhones, { ...twoPhones, phone: WORK })).toMatchObject({
      phone: WORK,
      otherAddresses: [{ value: HOME }],
    });
  });

  test('clearing the main phone lets the second take its place', () => {
    expect(afterEdit(twoPhones, { ...twoPhones, phone: null })).toMatchObject({
      phone: WORK,
      otherAddresses: [],
    });
  });

  test('a new phone has not agreed to texts', () => {
    const agreed = contact({ smsConsent: 'given' });
    expect(afterEdit(agreed, { ...agreed, phone: WORK }).smsConsent).toBe('notAsked');
  });
});

test('the timeline is the newest part of the whole history, however much of it is loaded', () => {
  const newestFirst = (times: number[]) => [...times].sort((a, b) => b - a);
  const history = fc.array(fc.nat(1000), { maxLength: 20 }).map(newestFirst);
  const property = fc.property(history, history, fc.integer({ min: 1, max: 20 }), (a, b, count) => {
    const parts = [a, b].map((times) => ({
      rows: times.slice(0, count).map((createdAt) => ({ createdAt })),
      hasMore: times.length >= count,
    }));
    const whole = newestFirst([...a, ...b]);
    const shown = interleave(parts).map(({ createdAt }) => createdAt);
    expect(shown).toEqual(whole.slice(0, Math.max(shown.length, count)));
  });
  fc.assert(property, SEEDED);
});
