import { newBlock } from '@/domain/pages/blocks';
import { readEntry, type Typed } from '@/domain/pages/entry';
import { question } from '@/domain/pages/templates/parts';

const PHONE = '+14155550132';
const FORM = newBlock('form', {
  fields: { name: 'required', email: 'optional', phone: 'optional' },
  questions: [question('choice', 'Size', ['Small', 'Large']), question('short', 'Street')],
});

function read(typed: Typed, form = FORM) {
  const business = { name: 'Acme Gardens', country: 'US' };
  return readEntry(form, { name: 'Ann Lee', email: 'ann@example.com', ...typed }, business);
}

test.each([
  ['email', 'Enter your email or phone number', { email: '' }],
  ['smsConsent', 'Check this box so that we can text you', { email: '', phone: PHONE }],
  ['email', 'Enter an email address like name@example.com', { email: 'ann@' }],
  ['name', 'Enter your name', { name: ' ' }],
  ['question-size', 'Choose one of the options', { 'question-size': 'Huge' }],
  ['question-street', 'Use at most 300 characters', { 'question-street': 'a'.repeat(301) }],
])('the field %s is sent back with "%s"', (field, message, typed) => {
  expect(read(typed).errors).toEqual({ [field]: message });
});

test.each(['on', 'yes', 'True', '1'])('"%s" gives consent to texts', (smsConsent) => {
  expect(read({ phone: PHONE, smsConsent }).entry.textConsent?.isGiven).toBe(true);
});

test.each(['', 'off', 'no', 'false', '0'])('"%s" gives no consent to texts', (smsConsent) => {
  expect(read({ phone: PHONE, smsConsent }).entry.textConsent?.isGiven).toBe(false);
});

test('a field that the form does not ask for is ignored', () => {
  const form = newBlock('form', { fields: { name: 'required', email: 'required', phone: 'off' } });

  expect(read({ phone: PHONE, smsConsent: 'on', stage: 'customer' }, form).entry).toEqual({
    name: 'Ann Lee',
    email: 'ann@example.com',
    phone: null,
    textConsent: null,
    answers: [],
  });
});
