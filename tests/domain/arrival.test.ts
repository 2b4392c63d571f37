import fc from 'fast-check';

import { afterArrival, newContact, withoutLinks } from '@/domain/contacts/arrival';
import { STAGES } from '@/domain/contacts/types';

const arrivals = fc.record({
  source: fc.constantFrom('Page', 'Email'),
  name: fc.constantFrom('Ann Lee', 'Bo'),
  phone: fc.constantFrom(null, '+14155550132', '+14155550199'),
  email: fc.constantFrom(null, 'ann@example.com', 'bo@example.com'),
  tags: fc.subarray(['vip', 'spring', 'roses']),
  smsConsent: fc.constantFrom('given', 'declined', 'notAsked'),
});

test('arriving again never overwrites a value, drops a tag, moves the stage or clears an opt-out', () => {
  fc.assert(
    fc.property(arrivals, arrivals, fc.constantFrom(...STAGES), (first, second, stage) => {
      const before = { ...newContact('id', first, 'US', 0), stage, smsOptOut: true };
      const after = afterArrival(before, second);
      expect(after).toMatchObject({
        name: before.name,
        source: before.source,
        stage,
        smsOptOut: true,
      });
      expect(after.phone).toBe(before.phone ?? (stage === 'lead' ? second.phone : null));
      expect(after.email).toBe(before.email ?? (stage === 'lead' ? second.email : null));
      expect(after.tags).toEqual(expect.arrayContaining([...before.tags, ...second.tags]));
    }),
    { seed: 3, numRuns: 300 },
  );
});

test("consent ticked beside another number says nothing of the contact's own", () => {
  const contact = newContact(
    'id',
    { source: 'Page', phone: '+14155550132', smsConsent: 'declined' },
    'US',
    0,
  );
  const after = afterArrival(contact, {
    source: 'Page',
    phone: '+14155550199',
    smsConsent: 'given',
  });
  expect(after.smsConsent).toBe('declined');
});

test.each([
  ['Win at https://prizes.example/now', 'Win at'],
  ['prizes.example', 'prizes. example'],
  ['[Ann](www.prizes.example)', 'Ann (www. prizes. example)'],
  ["J.R. O'Neil-Søndergård", "J.R. O'Neil-Søndergård"],
])('the name "%s" is kept as "%s", which holds no link', (typed, kept) => {
  expect(withoutLinks(typed)).toBe(kept);
});
