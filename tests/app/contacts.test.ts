import { screen, waitFor } from '@testing-library/react-native';

import { expectText, flip, openApp, openSection, tap, typeInto } from './support/app';
import { createBusiness } from './support/business';
import { textBusiness } from './support/simulator';

async function openContactsWithMaya() {
  const business = await createBusiness();
  const maya = await business.addContact();
  await openApp(business.owner);
  await openSection('Contacts');
  return { business, maya };
}

test('acceptance check 2, contact validation: a name alone is refused with "Add phone or email"', async () => {
  const { business } = await openContactsWithMaya();
  await tap('New contact');

  await typeInto('Name', 'Omar Haddad');
  await tap('Save contact');

  await expectText('Add phone or email');
  expect(await business.list('contacts', { name: 'Omar Haddad' })).toEqual([]);
});

test('leaving an edited form asks first', async () => {
  await openContactsWithMaya();
  await tap('New contact');

  await typeInto('Name', 'Omar Haddad');
  await tap('Back');
  await expectText('Discard your changes?');

  await tap('Discard');
  await expectText('1 contact');
});

test('a duplicate email asks "Merge or open existing", and merging keeps the second phone', async () => {
  const { business, maya } = await openContactsWithMaya();
  await tap('New contact');
  await typeInto('Name', 'M. Chen');
  await typeInto('Phone', '415.555.0132');
  await typeInto('Email', maya.email.toUpperCase());
  await tap('Save contact');

  await expectText('Merge or open existing');
  await tap('Merge');

  await expectText('Merged with M. Chen');
  await expectText('(415) 555-0132');
  expect(await business.list('contacts')).toMatchObject([{ id: maya.id, phone: maya.phone }]);
});

test('a change that the server refuses shows a toast and is reverted', async () => {
  const { business, maya } = await openContactsWithMaya();
  await textBusiness(business, maya.phone, 'STOP');
  await tap('Maya Chen');
  await tap('Consent: No texts');
  const isOptedOut = () => screen.getByLabelText('Opted out of texts').props.value;

  await flip('Opted out of texts');
  expect(isOptedOut()).toBe(false);

  await expectText('Only they can undo their own opt-out, by texting START');
  await waitFor(() => expect(isOptedOut()).toBe(true));
});
