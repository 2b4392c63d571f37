import { screen, waitFor } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  openApp,
  readStored,
  restartApp,
  setAirplaneMode,
  tap,
  typeInto,
} from './support/app';
import { createBusiness } from './support/business';
import { sentTo, textBusiness } from './support/simulator';

async function openInboxWithMaya() {
  const business = await createBusiness();
  const maya = await business.addContact();
  await openApp(business.owner);
  await textBusiness(business, maya.phone, 'When can you come?');
  await expectText('When can you come?');
  return { business, maya };
}

async function readThenGoOffline() {
  const started = await openInboxWithMaya();
  await tap(/^Maya Chen/);
  await waitFor(async () => expect(await readStored('savedCopy')).toContain(started.maya.email));
  await setAirplaneMode(true);
  return started;
}

async function send(text) {
  await typeInto('Message', text);
  await tap('Send');
}

test('acceptance check 11, offline queue: a text shows queued, and sent after reconnecting', async () => {
  const { maya } = await openInboxWithMaya();
  await setAirplaneMode(true);

  await tap(/^Maya Chen/);
  await send('Tomorrow at nine');
  await expectText('SMS · Queued');
  expect(await sentTo(maya.phone)).toEqual([]);

  await setAirplaneMode(false);
  await expectText(/^SMS · Sent/);
  expect(await sentTo(maya.phone)).toMatchObject([{ text: 'Tomorrow at nine' }]);
});

test('a restart in airplane mode loses neither the saved copy nor the order of queued texts', async () => {
  const { maya } = await readThenGoOffline();
  await send('First');
  await send('Second');
  await waitFor(async () => expect(await readStored('outbox')).toContain('Second'));

  await restartApp();

  await tap(/^Maya Chen/);
  await expectText('Second');
  await tap('Open contact');
  await expectText(maya.email);
  expect(screen.getByLabelText('Call')).toBeDisabled();
  expect(screen.getByLabelText('Payment link')).toBeDisabled();

  await tap('Back');
  await setAirplaneMode(false);
  await expectNoText('SMS · Queued');
  expect(await sentTo(maya.phone)).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
});

test('a text queued for someone who opts out meanwhile fails, and the Inbox says so', async () => {
  const { business, maya } = await readThenGoOffline();
  await send('Tomorrow at nine');
  await business.owner.call('setOptOut', { contactId: maya.id, channel: 'sms', isOut: true });

  await setAirplaneMode(false);

  await expectText('Failed — retry');
  await tap('Back');
  await expectText('Not sent to Maya Chen');
  expect(await sentTo(maya.phone)).toEqual([]);
});

test('a text queued for someone who is merged away meanwhile is kept until it is discarded', async () => {
  const { business, maya } = await readThenGoOffline();
  await send('Tomorrow at nine');
  await tap('Back');
  const survivor = await business.addContact({ name: 'M. Chen' });
  await business.owner.call('mergeContacts', { contactId: maya.id, survivorId: survivor.id });
  await setAirplaneMode(false);

  await tap('Show');
  await expectText('Tomorrow at nine');
  await tap('Discard message');
  await tap('Discard');

  await expectNoText('Not sent');
});
