import { fillContacts } from '@/dev/bench/harness/fill';
import { DAY } from '@/domain/core/time';
import { outboundMessages } from '@/functions/src/messages/outbound/queue';

import { queueCampaign, startWithContact, type } from '../support/messages';

async function addCrowd(business, size) {
  const before = await business.list('contacts');
  await fillContacts(await business.tenant(), size);
  return (await business.list('contacts')).slice(before.length);
}

async function startPastTheLimit() {
  const started = await startWithContact({ settings: { dailyTexts: 25 } });
  await queueCampaign(started.business, await addCrowd(started.business, 40), 'sms');
  await Promise.all([1, 2, 3].map(() => started.world.deliver()));
  return started;
}

test('a campaign stops at exactly its share of the daily limit, and the rest say why they wait', async () => {
  const { business } = await startPastTheLimit();

  expect(await business.list('messages', { status: 'sent' })).toHaveLength(20);
  expect(
    await business.list('messages', { status: 'queued', reason: 'Daily sending limit reached' }),
  ).toHaveLength(20);
});

test('what the daily limit held back goes the next day', async () => {
  const { world, business } = await startPastTheLimit();

  world.clock.advance(DAY);
  await world.deliver();

  expect(await business.list('messages', { status: 'sent' })).toHaveLength(40);
});

test('a campaign leaves room for a typed reply', async () => {
  const { world, business, contact } = await startPastTheLimit();

  await type(business, contact, 'sms');
  await world.deliver();

  expect(world.sentTo(contact.phone)).toHaveLength(1);
});

test('one address gets at most ten automatic messages a day', async () => {
  const { world, business, contact } = await startWithContact();
  await queueCampaign(business, Array(12).fill(contact), 'sms');

  await world.deliver();

  expect(world.sentTo(contact.phone)).toHaveLength(10);
});

test('a broken record holds up no other message', async () => {
  const { world, business, contact } = await startWithContact();
  const [brokenId] = await queueCampaign(business, [await business.addContact(), contact], 'sms');
  await outboundMessages(await business.tenant())
    .doc(brokenId)
    .update({ origin: null });

  await world.deliver();

  expect(world.sentTo(contact.phone)).toHaveLength(1);
});
