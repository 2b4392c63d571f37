import { screen, waitFor } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  launchApp,
  openApp,
  openSection,
  tap,
  typeInto,
} from './support/app';
import { createBusiness, newEmail } from './support/business';
import { postToSimulator, sentTo, textBusiness } from './support/simulator';

async function openTextFromMaya() {
  const business = await createBusiness();
  const maya = await business.addContact();
  await textBusiness(business, maya.phone, 'Are you open on Sunday?');
  await openApp(business.owner);
  await tap(/^Maya Chen, unread, SMS/);
  await screen.findByLabelText('Message');
  return { business, maya };
}

test('acceptance check 1, empty start: a new workspace has an empty Inbox and 0 contacts', async () => {
  await launchApp({ name: 'Nina New', email: newEmail() });
  await tap('Sign in with Google');
  await typeInto('Business name', 'Fern Studio');
  await tap('Create workspace');

  await expectText('No conversations yet — connect a channel');
  await openSection('Contacts');
  await expectText('0 contacts');
});

test("acceptance check 5, opt-out: STOP disables the composer's SMS option", async () => {
  const { business, maya } = await openTextFromMaya();
  expect(screen.getByLabelText('SMS')).toBeEnabled();

  await textBusiness(business, maya.phone, 'STOP');

  await expectText('SMS: Opted out of texts');
  expect(screen.getByLabelText('SMS')).toBeDisabled();
});

test('a conversation that I read and take is under Mine, and neither Unassigned nor Unread', async () => {
  await openTextFromMaya();

  await tap('Conversation actions');
  await tap('Assign');
  await tap('Olivia Owner');
  await tap('Back');

  await tap('Unassigned');
  await expectText('No conversations match');
  await tap('Mine');
  await expectText('Are you open on Sunday?');
  await tap('Unread');
  await expectText("You're all caught up");
});

test('a template goes in with its merge fields filled, and survives leaving the screen', async () => {
  const { business } = await openTextFromMaya();
  await business.put('templates', 'hours', {
    ...{ id: 'hours', ownerId: business.owner.uid, kind: 'sms', updatedAt: Date.now() },
    ...{ name: 'Opening hours', subject: '', body: 'Hi {{first_name|there}}, we open at ten.' },
  });

  await tap('Insert template');
  await tap('Opening hours');
  await tap('Back');
  await tap(/^Maya Chen/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hi Maya, we open at ten.');
});

test('a text that the carrier refuses shows "Failed — retry", and the retry sends it', async () => {
  const { maya } = await openTextFromMaya();
  await postToSimulator('/api/refusals', { to: maya.phone, refuse: true });
  await typeInto('Message', 'We are!');
  await tap('Send');
  await expectText('Failed — retry');

  await postToSimulator('/api/refusals', { to: maya.phone, refuse: false });
  await tap('Failed — retry');

  await expectNoText('Failed — retry');
  await waitFor(async () => expect(await sentTo(maya.phone)).toMatchObject([{ text: 'We are!' }]));
});
