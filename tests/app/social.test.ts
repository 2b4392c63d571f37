import { openAuthSessionAsync } from 'expo-web-browser';

import { connectPage, finishLogin } from '@/dev/standIns/meta/browser';

import { expectNoText, expectText, openApp, openSection, tap, typeInto } from './support/app';
import { createBusiness } from './support/business';
import { postToSimulator } from './support/simulator';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

async function openSocial({ isConnected = true } = {}) {
  const business = await createBusiness({ hasNumber: false });
  const pageName = business.workspace.name;
  if (isConnected) await connectPage(business.owner, pageName);
  await openApp(business.owner);
  await openSection('Social');
  return { business, pageName };
}

test('the Owner connects a Facebook page from the empty Social section', async () => {
  const { pageName } = await openSocial({ isConnected: false });
  openAuthSessionAsync.mockImplementation((url) => finishLogin(url, pageName));

  await tap('Connect an account');
  await tap('Connect Facebook');
  await expectText('Disconnect');
  await tap('Back');

  await expectText('Facebook · 1,284 followers');
});

test('a post without a photo is stopped for Instagram, and goes to Facebook alone', async () => {
  const { business } = await openSocial();
  await tap('New post');
  await typeInto('Text', 'Open late on Friday');

  await tap('Post now');
  await expectText('Instagram needs a photo');
  await tap('Instagram');
  await tap('Post now');

  await expectText('Posted to Facebook');
  expect(await business.list('socialPosts', { text: 'Open late on Friday' })).toMatchObject([
    { network: 'facebook', status: 'posted' },
  ]);
});

test('a failed post shows its reason, and can be edited and posted', async () => {
  const { business, pageName } = await openSocial();
  const expire = { _panel: 'meta', _action: 'expire', page: pageName };
  await postToSimulator('/', expire);
  await business.owner.call('publishSocialPost', {
    draftId: 'sale',
    networks: ['facebook'],
    text: 'Sale',
  });
  await expectText('Reconnect');
  await expectText(/^Facebook ended the connection/);
  await connectPage(business.owner, pageName);

  await tap('Edit');
  await typeInto('Text', 'Sale on Saturday');
  await tap('Post now');

  await expectText('Posted to Facebook');
  await expectNoText('Failed');
  expect(await business.list('socialPosts', { text: 'Sale on Saturday' })).toMatchObject([
    { network: 'facebook', status: 'posted' },
  ]);
});
