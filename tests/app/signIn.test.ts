import { act, screen, waitFor } from '@testing-library/react-native';

import { googleIdTokenFor } from '@/dev/logins';

import {
  expectNoText,
  expectText,
  launchApp,
  openApp,
  readStored,
  restartApp,
  tap,
} from './support/app';
import { createBusiness, newEmail } from './support/business';

const newcomer = () => ({ name: 'Sam Carter', email: newEmail('sam') });

test('Create workspace starts from the country, zone and currency of the device', async () => {
  await launchApp(newcomer());
  await tap('Sign in with Google');

  await expectText('United Kingdom');
  await expectText('London');
  await expectText('Pound Sterling (GBP)');
});

test('a refused sign-in says "Can\'t sign in", stays on Sign in and can be retried', async () => {
  const person = newcomer();
  const requestIdToken = jest.fn(async () => googleIdTokenFor(person));
  requestIdToken.mockResolvedValueOnce('not a token');
  await launchApp(person, { device: { googleAccount: { requestIdToken } } });

  await tap('Sign in with Google');
  await expectText("Can't sign in");

  await tap('Retry');
  await expectText('Create workspace');
});

test('a sign-in that hangs shows a spinner, and offers a retry after 15 seconds', async () => {
  const googleAccount = { requestIdToken: () => new Promise(() => {}) };
  await launchApp(newcomer(), { device: { googleAccount } });
  await expectText('Sign in with Google');
  jest.useFakeTimers();
  try {
    await tap('Sign in with Google');
    act(() => jest.advanceTimersByTime(14_000));
    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeBusy();

    act(() => jest.advanceTimersByTime(1000));
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  } finally {
    jest.useRealTimers();
  }
});

test('a returning user is still signed in after a restart', async () => {
  const { owner, workspace } = await createBusiness({ hasNumber: false });
  await openApp(owner);
  await waitFor(async () => expect(await readStored('session')).toContain(workspace.name));

  await restartApp();

  expect(await screen.findByLabelText('Inbox')).toBeSelected();
  await expectNoText('Sign in with Google');
});
