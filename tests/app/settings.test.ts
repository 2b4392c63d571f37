import { screen, waitFor } from '@testing-library/react-native';

import {
  expectText,
  flip,
  openApp,
  openSection,
  readStored,
  setAirplaneMode,
  tap,
  typeInto,
} from './support/app';
import { createBusiness } from './support/business';
import { textBusiness } from './support/simulator';

async function openSettings(person) {
  await openApp(person);
  await openSection('Settings');
}

test('acceptance check 10, roles: a member sees neither Team nor Payments account in Settings', async () => {
  const business = await createBusiness({ hasNumber: false });
  const member = await business.addMember();

  await openSettings(member);

  await expectText('Channels');
  expect(screen.queryByText('Team')).toBeNull();
  expect(screen.queryByText('Payments account')).toBeNull();

  await business.owner.call('setMemberRole', { memberId: member.uid, role: 'owner' });
  await expectText('Team');
  await expectText('Payments account');
});

test('a member saves their own display name and reply alerts', async () => {
  const business = await createBusiness({ hasNumber: false });
  const member = await business.addMember();
  await openSettings(member);

  await tap('Profile');
  await typeInto('Display name', '  Max  Keller ');
  await flip('Reply alerts');
  await tap('Save profile');

  await expectText('Profile saved');
  expect(await business.get('members', member.uid)).toMatchObject({
    displayName: 'Max Keller',
    replyAlerts: false,
  });
});

test('the Owner of a new workspace chooses its number in Channels', async () => {
  const business = await createBusiness({ hasNumber: false });
  await openSettings(business.owner);

  await tap('Channels');
  await tap('Choose a number');
  await tap(/555-\d{4}/);
  await tap('Use this number');

  expect(await screen.findByLabelText('Copy number')).toBeOnTheScreen();
  await expectText('Send your first message');
});

test('signing out asks about an unsent message, and then wipes the device', async () => {
  const business = await createBusiness();
  const maya = await business.addContact();
  await textBusiness(business, maya.phone, 'Are you open today?');
  await openApp(business.owner);
  await tap(/Maya Chen/);
  await typeInto('Message', 'Until five');
  await setAirplaneMode(true);
  await tap('Send');
  await tap('Back');
  await openSection('Settings');

  await tap('Sign out');
  await tap('Sign out anyway');

  await expectText('Sign in with Google');
  await waitFor(async () => expect(await readStored('savedCopy')).toBe('[]'));
  await waitFor(async () => expect(await readStored('outbox')).not.toContain('Until five'));
});
