import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { APP } from '@/dev/standIns/meta/graph';
import { DAY, HOUR, MINUTE } from '@/domain/core/time';

import { startWorld } from '../support/world';
import { startWithPage } from '../support/social';

const JAMIE = 'Jamie Rivera';

async function startConversation() {
  const setup = await startWithPage();
  const { world, business, meta, page } = setup;
  await meta.write(page, JAMIE, 'Hello');
  const contactId = (await business.list('contacts'))[0]?.id ?? '';
  const personId = meta.personIdOf(page, JAMIE);

  /** Returns a function that reads the reply as it then is. */
  async function reply(body = 'Hi Jamie') {
    const messageId = randomUUID();
    await business.member.call('sendMessage', { messageId, contactId, channel: 'messenger', body });
    await world.deliver();
    return () => business.get('messages', messageId);
  }
  return { ...setup, contactId, personId, reply };
}

test("Meta's handshake is answered only with the right verify token", async () => {
  const world = await startWorld();
  const shake = (token: string) =>
    world.fetch(`/hooks/meta?hub.mode=subscribe&hub.challenge=1158&hub.verify_token=${token}`);

  expect(await (await shake(APP.verifyToken)).text()).toBe('1158');
  expect((await shake('guess')).status).toBe(403);
});

test('an event that was changed after signing is refused', async () => {
  const { world, business, meta, page } = await startWithPage();
  const request = meta.signBatch(page, [meta.messageFrom(page, JAMIE, 'Hello')]);

  const response = await world.fetch('/hooks/meta', {
    ...request,
    body: request.body.replace('Hello', 'Hullo'),
  });

  expect(response.status).toBe(401);
  expect(await business.list('messages')).toEqual([]);
});

test("a stranger's message makes a named contact with an unread conversation", async () => {
  const { world, business, meta, page } = await startWithPage();

  await meta.write(page, 'Zoë Müller', 'Grüße 🌱');

  const messengerId = meta.personIdOf(page, 'Zoë Müller');
  expect(await business.list('contacts')).toMatchObject([
    { name: 'Zoë Müller', source: 'Messenger', messengerId, lastMessengerAt: world.clock.now() },
  ]);
  expect(await business.list('conversations')).toMatchObject([
    { channel: 'messenger', snippet: 'Grüße 🌱', unreadCount: 1 },
  ]);
});

test('a message arrives even when Meta gives no name, and the next one fills it in', async () => {
  const { business, meta, page } = await startWithPage();

  await meta.write(page, JAMIE, 'Hello', { hasProfile: false });
  expect(await business.list('contacts')).toMatchObject([{ name: 'Messenger user' }]);

  await meta.write(page, JAMIE, 'Anyone there?');
  expect(await business.list('contacts')).toMatchObject([{ name: JAMIE }]);
});

test('a message that Meta repeats is stored once', async () => {
  const { business, meta, page } = await startWithPage();
  const event = meta.messageFrom(page, JAMIE, 'Hello');

  await Promise.all([meta.notify(page, event, event), meta.notify(page, event)]);

  expect(await business.list('conversations')).toMatchObject([{ unreadCount: 1 }]);
});

test('a late, older message does not shorten the 24-hour window', async () => {
  const { world, business, meta, page, contactId } = await startConversation();

  await meta.write(page, JAMIE, 'Sent earlier', { at: world.clock.now() - HOUR });

  expect((await business.get('contacts', contactId)).lastMessengerAt).toBe(world.clock.now());
});

test('attachments without text are named, and a shared link is its address', async () => {
  const { business, meta, page } = await startWithPage();
  const sending = (type: string, payload: object) =>
    meta.messageFrom(page, JAMIE, '', { attachments: [{ type, payload }] });
  const url = 'https://example.com/roses';

  await meta.notify(
    page,
    sending('image', { url }),
    sending('image', { url, sticker_id: 369239263222822 }),
    sending('fallback', { url }),
  );

  expect(await business.list('messages')).toMatchObject([
    { body: '', attachmentNames: ['Photo'] },
    { body: '', attachmentNames: ['Sticker'] },
    { body: url, attachmentNames: [] },
  ]);
});

test('an event of an unknown kind does not spoil its batch', async () => {
  const { business, meta, page } = await startWithPage();

  await meta.notify(page, { optin: { ref: 'ad' } }, meta.messageFrom(page, JAMIE, 'Hello'));

  expect(await business.list('messages')).toMatchObject([{ body: 'Hello' }]);
});

test('events for a page that nobody has connected are accepted and dropped', async () => {
  const { world, business, meta } = await startWithPage();
  const other = meta.page('Another Shop');

  const response = await world.fetch(
    '/hooks/meta',
    meta.signBatch(other, [meta.messageFrom(other, JAMIE, 'Hello')]),
  );

  expect(response.status).toBe(200);
  expect(await business.list('messages')).toEqual([]);
});

test('a large batch is answered first, and reaches the Inbox with the minute job', async () => {
  const { world, business, meta, page } = await startWithPage();
  const batch = Array.from({ length: 24 }, (_, index) =>
    meta.messageFrom(page, `Person ${index % 8}`, 'Hello'),
  );

  await meta.notify(page, ...batch);
  expect(await business.list('messages')).toEqual([]);
  await world.runMinuteJobs();

  const unread = (await business.list('conversations')).map(({ unreadCount }) => unreadCount);
  expect(unread).toEqual(Array(8).fill(3));
});

test('a message that cannot be handled now is still accepted, and arrives later', async () => {
  const { world, business, meta, page, contactId } = await startConversation();
  const contact = await business.get('contacts', contactId);
  await world.server.db.doc(`workspaces/${business.id}/contacts/${contactId}`).delete();

  await meta.write(page, JAMIE, 'Still there?');
  await business.put('contacts', contact);
  await world.runMinuteJobs();

  expect(await business.get('conversations', contactId)).toMatchObject({ snippet: 'Still there?' });
});

test('a reply goes by the Send API, and its echo adds no second bubble', async () => {
  const { world, business, meta, page, personId, reply } = await startConversation();

  await reply('We open at nine');
  await meta.notify(page, meta.echoOf(world.lastSentTo(personId)));

  expect(world.sentTo(personId)).toMatchObject([{ channel: 'messenger', text: 'We open at nine' }]);
  expect(await business.list('messages', { direction: 'out' })).toMatchObject([{ status: 'sent' }]);
});

test("an answer given in Facebook's own inbox shows in the thread and is not sent again", async () => {
  const { world, business, meta, page, contactId, personId } = await startConversation();

  await meta.answerOnFacebook(page, JAMIE, 'On my way');
  await world.deliver();

  expect(await business.get('conversations', contactId)).toMatchObject({ snippet: 'On my way' });
  expect(world.sentTo(personId)).toEqual([]);
});

test('a delivery covers the replies up to its watermark and no later one', async () => {
  const { world, meta, page, personId, reply } = await startConversation();
  const first = await reply();
  const delivery = meta.deliveryOf(world.lastSentTo(personId));
  world.clock.advance(MINUTE);
  const second = await reply();

  await meta.notify(page, delivery);

  expect([(await first()).status, (await second()).status]).toEqual(['delivered', 'sent']);
});

test('a reply after 24 hours is refused with the reason', async () => {
  const { world, reply } = await startConversation();

  world.clock.advance(DAY);

  await expect(reply()).rejects.toThrow('only within 24 hours');
});

test('a throttled reply waits and then goes once', async () => {
  const { world, faults, personId, reply } = await startConversation();
  faults.set('meta', 'throttled', { times: 1 });
  const message = await reply();
  expect((await message()).status).toBe('queued');

  world.clock.advance(MINUTE);
  await world.deliver();

  expect(world.sentTo(personId)).toHaveLength(1);
});

test('a reply whose answer was lost shows as failed until its echo proves that it went', async () => {
  const { world, meta, page, faults, personId, reply } = await startConversation();
  faults.set('meta', 'dropping', { times: 1 });
  const message = await reply();
  expect((await message()).status).toBe('failed');

  await meta.notify(page, meta.echoOf(world.lastSentTo(personId)));

  expect(await message()).toMatchObject({ status: 'sent', reason: null });
});

test('a reply with a dead token fails and flags the page "Reconnect"', async () => {
  const { business, meta, page, reply } = await startConversation();
  meta.expireToken(page);

  const message = await reply();

  expect(await message()).toMatchObject({
    status: 'failed',
    reason: expect.stringContaining('Reconnect'),
  });
  expect((await business.get('socialAccounts', 'facebook')).status).toBe('reconnect');
});
