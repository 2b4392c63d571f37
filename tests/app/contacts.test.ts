import { expectNoText, expectText, openApp, openSection, tap, typeInto } from './support/app';
import { createBusiness } from './support/business';

async function openNewContactForm() {
  const business = await createBusiness({ hasNumber: false });
  await openApp(business.owner);
  await openSection('Contacts');
  await tap('New contact');
  return business;
}

test('acceptance check 2, contact validation: a name alone is refused with "Add phone or email"', async () => {
  const business = await openNewContactForm();

  await typeInto('Name', 'Maya Chen');
  await tap('Save contact');

  await expectText('Add phone or email');
  expect(await business.list('contacts')).toEqual([]);
});

test('a phone is stored in E.164 however it was typed', async () => {
  const business = await openNewContactForm();

  await typeInto('Name', 'Maya Chen');
  await typeInto('Phone', '415.555.0132');
  await tap('Save contact');

  await expectNoText('Save contact');
  expect(await business.list('contacts')).toMatchObject([{ phone: '+14155550132' }]);
});

test('leaving an edited form asks first', async () => {
  await openNewContactForm();

  await typeInto('Name', 'Maya Chen');
  await tap('Back');
  await expectText('Discard your changes?');

  await tap('Discard');
  await expectText('No contacts yet');
});
