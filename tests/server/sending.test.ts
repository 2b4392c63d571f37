import { HOUR, MINUTE } from '@/domain/core/time';
import { MAX_TRIES } from '@/domain/messages/sending';
import { JOB_CONCURRENCY } from '@/functions/src/core/dueWork';
import { runMinuteJobs } from '@/functions/src/jobs';
import { createTelephony } from '@/functions/src/providers/telephony';

import { queueCampaign, startWithContact, type } from '../support/messages';

test('a typed text is queued, and then sent from the business number', async () => {
  const { world, business, contact } = await startWithContact();
  const id = await type(business, contact, 'sms', 'See you at five');
  expect(await business.get('messages', id)).toMatchObject({ status: 'queued' });

  await world.deliver();

  expect(world.sentTo(contact.phone)).toMatchObject([
    { from: business.number, text: 'See you at five' },
  ]);
  expect(await business.get('messages', id)).toMatchObject({ status: 'sent' });
});

test('a message that the app hands in three times goes once', async () => {
  const { world, business, contact } = await startWithContact();

  await Promise.all(
    [1, 2, 3].map(() => type(business, contact, 'email', 'Hi', { messageId: 'one' })),
  );
  await Promise.all([1, 2, 3].map(() => world.deliver()));

  expect(world.sentTo(contact.email)).toHaveLength(1);
});

test('typed messages keep their order when the first has to wait', async () => {
  const { world, business, contact } = await startWithContact();
  world.standIns.faults.set('telephony', 'down', { times: 1 });
  for (const body of ['one', 'two', 'three']) await type(business, contact, 'sms', body);

  await world.deliver();
  expect(world.sentTo(contact.phone)).toEqual([]);
  world.clock.advance(MINUTE);
  await world.deliver();

  expect(world.sentTo(contact.phone).map(({ text }) => text)).toEqual(['one', 'two', 'three']);
});

test('a refused text fails with its reason, and goes when a person retries it', async () => {
  const { world, business, contact } = await startWithContact();
  world.standIns.telephony.refuse(contact.phone, 'This is a landline');
  const messageId = await type(business, contact, 'sms');
  await world.deliver();
  expect(await business.get('messages', messageId)).toMatchObject({
    status: 'failed',
    reason: 'This is a landline',
  });

  world.standIns.telephony.accept(contact.phone);
  await Promise.all([1, 2].map(() => business.member.call('retryMessage', { messageId })));

  expect(world.sentTo(contact.phone)).toHaveLength(1);
});

describe("after a contact's number is corrected", () => {
  const RIGHT_NUMBER = '+14155550199';

  async function startWithTextToWrongNumber() {
    const { world, business, contact } = await startWithContact();
    const messageId = await type(business, contact, 'sms');
    await business.addContact({ contactId: contact.id, phone: RIGHT_NUMBER });
    await world.deliver();
    return { world, business, messageId, wrongNumber: contact.phone };
  }

  test('a text that was still queued does not go to the old one', async () => {
    const { world, business, messageId, wrongNumber } = await startWithTextToWrongNumber();

    expect(world.sentTo(wrongNumber)).toEqual([]);
    expect(await business.get('messages', messageId)).toMatchObject({ status: 'failed' });
  });

  test('a retry goes to the new one', async () => {
    const { world, business, messageId } = await startWithTextToWrongNumber();

    await business.member.call('retryMessage', { messageId });

    expect(world.sentTo(RIGHT_NUMBER)).toHaveLength(1);
  });
});

test('a retry of a message that came in does nothing', async () => {
  const { world, business, contact } = await startWithContact();
  await business.receiveText(contact.phone, 'Hello');
  const [{ id: messageId }] = await business.list('messages');

  await business.member.call('retryMessage', { messageId });

  expect(world.sentTo(contact.phone)).toEqual([]);
});

test('a text that fails after a try with no answer says that it may have arrived', async () => {
  const { world, business, contact } = await startWithContact();
  world.standIns.faults.set('telephony', 'dropping', { times: 1 });
  const id = await type(business, contact, 'sms');
  await world.deliver();
  await business.receiveText(contact.phone, 'STOP');

  world.clock.advance(MINUTE);
  await world.deliver();

  expect(await business.get('messages', id)).toMatchObject({
    status: 'failed',
    reason: 'Opted out of texts. An earlier try may have arrived',
  });
});

test("a text waits while the gateway refuses the deployment's key", async () => {
  const { world, business, contact } = await startWithContact();
  const outdated = { ...world.standIns.config.telephony, apiKey: 'outdated' };
  world.server.providers.telephony = createTelephony(outdated);
  const id = await type(business, contact, 'sms');

  await world.deliver();

  expect(await business.get('messages', id)).toMatchObject({ status: 'queued', tries: 1 });
});

test('a text does not wait behind the emails of a mail server that hangs', async () => {
  const { world, business, contact } = await startWithContact();
  await queueCampaign(business, Array(JOB_CONCURRENCY).fill(contact), 'email');
  world.clock.advance(MINUTE);
  await type(business, contact, 'sms');
  const stall = world.standIns.faults.hold('smtp');

  const sweep = world.deliver();

  await expect.poll(() => world.sentTo(contact.phone)).toHaveLength(1);
  stall.release();
  await sweep;
});

test('the minute job sends what is due while the mailbox hangs', async () => {
  const { world, business, contact } = await startWithContact();
  await type(business, contact, 'sms');
  const stall = world.standIns.faults.hold('imap');

  const run = runMinuteJobs(world.server, { mailboxHeadStart: 0 });

  await expect.poll(() => world.sentTo(contact.phone)).toHaveLength(1);
  stall.release();
  await run;
});

test('a provider that never comes back ends in a visible failure', async () => {
  const { world, business, contact } = await startWithContact();
  world.standIns.faults.set('telephony', 'down');
  const [id] = await queueCampaign(business, [contact], 'sms');

  for (let round = 0; round < MAX_TRIES; round++) {
    await world.deliver();
    world.clock.advance(HOUR);
  }

  expect(await business.get('messages', id)).toMatchObject({
    status: 'failed',
    reason: expect.stringContaining('phone service'),
  });
});

test('an email whose connection drops after it was handed over is not sent again', async () => {
  const { world, business, contact } = await startWithContact();
  world.standIns.faults.set('smtp', 'dropping', { times: 1 });
  const id = await type(business, contact, 'email');

  await world.deliver();
  world.clock.advance(HOUR);
  await world.deliver();

  expect(world.sentTo(contact.email)).toHaveLength(1);
  expect(await business.get('messages', id)).toMatchObject({
    status: 'failed',
    reason: expect.stringContaining('may have been sent'),
  });
});

test('an opt-out after a message was queued still stops it', async () => {
  const { world, business, contact } = await startWithContact();
  const id = await type(business, contact, 'sms');
  await business.receiveText(contact.phone, 'STOP');

  await world.deliver();

  expect(world.sentTo(contact.phone)).toEqual([]);
  expect(await business.get('messages', id)).toMatchObject({
    status: 'failed',
    reason: 'Opted out of texts',
  });
});

test('a text to a country that the workspace may not text is refused by name', async () => {
  const { business } = await startWithContact();
  const abroad = await business.addContact({ phone: '+44 20 7946 0958' });

  await expect(type(business, abroad, 'sms')).rejects.toThrow('United Kingdom');
});

test('a text of more than 1,600 characters is refused', async () => {
  const { business, contact } = await startWithContact();

  await expect(type(business, contact, 'sms', 'a'.repeat(1601))).rejects.toThrow('at most 1,600');
});

test('an email is refused when the deployment has no mail server', async () => {
  const { business, contact } = await startWithContact({ providers: { mailer: null } });

  await expect(type(business, contact, 'email')).rejects.toThrow('Email is not connected');
});
