import { screen, waitFor } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  flip,
  launchApp,
  openApp,
  openSection,
  readStored,
  tap,
  typeInto,
} from './support/app';
import { createBusiness, newEmail } from './support/business';

test('an invited person accepts after signing in, and lands in the workspace', async () => {
  const business = await createBusiness({ hasNumber: false });
  const casey = { name: 'Casey Morgan', email: newEmail('casey') };
  await business.owner.call('inviteMember', { email: casey.email.toUpperCase() });

  await launchApp(casey);
  await tap('Sign in with Google');
  await expectText(business.workspace.name);
  await tap('Accept');

  expect(await screen.findByLabelText('Inbox')).toBeSelected();
});

test('the Owner gives a member a forwarding phone and puts them on duty', async () => {
  const business = await createBusiness({ hasNumber: false });
  const { uid } = await business.addMember('Max Member');
  await openApp(business.owner);
  await openSection('Settings');

  await tap('Team');
  await tap('Max Member');
  await typeInto('Forwarding phone', '415.555.0132');
  await flip('On duty');
  await tap('Save changes');

  await expectNoText('Save changes');
  expect(await business.get('forwardingPhones', uid)).toMatchObject({ phone: '+14155550132' });
  expect(await business.get('members', uid)).toMatchObject({ onDuty: true });
});

test("a removed member's app leaves the workspace and wipes its saved copy", async () => {
  const business = await createBusiness({ hasNumber: false });
  const member = await business.addMember();
  await business.addContact({ name: 'Maya Chen' });
  await openApp(member);
  await openSection('Contacts');
  await waitFor(async () => expect(await readStored('savedCopy')).toContain('Maya Chen'));

  await business.owner.call('removeMember', { memberId: member.uid });

  await expectText('Create workspace');
  await waitFor(async () => expect(await readStored('savedCopy')).not.toContain('Maya Chen'));
});
