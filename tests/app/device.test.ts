import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  expectText,
  openApp,
  openSection,
  PHONE,
  resizeTo,
  TABLET,
  tap,
  typeInto,
} from './support/app';
import { createBusiness } from './support/business';

async function openContacts(options = {}) {
  const business = await createBusiness({ hasNumber: false });
  await business.addContact();
  await openApp(business.owner, options);
  await openSection('Contacts');
  return business;
}

test('rotating keeps the chosen contact, the search and what was typed', async () => {
  await openContacts({ size: TABLET });
  await typeInto('Search contacts', 'may');
  await tap(/^Maya Chen/);
  await tap(/^Edit/);
  await typeInto('Name', 'Maya Che');

  resizeTo(PHONE);
  resizeTo(TABLET);

  expect(screen.getByDisplayValue('Maya Che')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('may')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Maya Chen/ })).toBeSelected();
});

test('a screen reader cannot reach the screen under a sheet', async () => {
  await openContacts();
  await expectText('Maya Chen');

  await tap('Menu');

  expect(screen.queryByText('Maya Chen')).toBeNull();
});

test('a pasted phone number keeps all of its digits', async () => {
  const shownAfterPasting = {
    '415.555.0123': '(415) 555-0123',
    '\u202d+442079460958\u202c': '+44 20 7946 0958',
    '+33\u202f6\u202f12\u202f34\u202f56\u202f78': '+33 6 12 34 56 78',
    '(+44) 20 7946 0958': '(+44) 20 7946 0958',
    '٤١٥٥٥٥٠١٢٣': '٤١٥٥٥٥٠١٢٣',
  };
  await openContacts();
  await tap('New contact');

  for (const [pasted, shown] of Object.entries(shownAfterPasting)) {
    await typeInto('Phone', pasted);
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue(shown);
  }
});

describe('on Android', () => {
  const backListeners = new Set<() => boolean>();
  let replaced;

  function becomeAndroid() {
    replaced = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  }

  function pressBack() {
    let isHandled;
    act(() => void (isHandled = [...backListeners].reverse().some((listener) => listener())));
    return isHandled ? 'stays' : 'leaves';
  }

  afterEach(() => replaced?.restore());

  test('the back button goes to the Inbox before it leaves the app', async () => {
    await openApp((await createBusiness({ hasNumber: false })).owner);
    becomeAndroid();
    await openSection('Contacts');

    expect(pressBack()).toBe('stays');
    expect(await screen.findByLabelText('Inbox')).toBeSelected();
    expect(pressBack()).toBe('leaves');
  });
});
