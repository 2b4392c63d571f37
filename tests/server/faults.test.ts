import fc from 'fast-check';
import pMap from 'p-map';

import { fillContacts } from '@/dev/bench/harness/fill';
import { HOUR } from '@/domain/core/time';
import { claim } from '@/functions/src/messages/outbound/claim';
import { outboundMessages } from '@/functions/src/messages/outbound/queue';
import { sendEmail } from '@/functions/src/messages/email/sendEmail';
import { sendText } from '@/functions/src/messages/texts/sendText';

import { queueCampaign } from '../support/messages';
import { startWorld } from '../support/world';

const SEED = 2027;
const PEOPLE = 520;
const FAULTS = ['down', 'throttled', 'dropping', 'refusing'];

function draw(arbitrary) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: 1 })[0];
}

function someOf(items, count) {
  return draw(fc.shuffledSubarray(items, { minLength: count, maxLength: count }));
}

/** Senders that claim a message and die, every other one after the provider has taken it. */
async function crashSenders(tenant, messageIds) {
  await pMap(messageIds, async (id, index) => {
    const message = await claim(tenant, outboundMessages(tenant).doc(id));
    if (index % 2 === 0) await (message.channel === 'sms' ? sendText : sendEmail)(tenant, message);
  });
}

/** Two runs overlap while both providers stall, and then fail in their own way for a while. */
async function runThroughFault(world, fault, times) {
  const { faults } = world.standIns;
  faults.set('smtp', fault, { times });
  faults.set('telephony', fault, { times });
  const stalls = [faults.hold('smtp'), faults.hold('telephony')];
  const firstRun = world.deliver();
  await Promise.race([firstRun, ...stalls.map(({ reached }) => reached)]);
  const secondRun = world.deliver();
  stalls.forEach((stall) => stall.release());
  await Promise.all([firstRun, secondRun]);
  faults.set('smtp', 'none');
  faults.set('telephony', 'none');
  world.clock.advance(HOUR);
}

test('of 1,040 messages under faults and crashes, none is lost and none goes twice', async () => {
  const world = await startWorld();
  const business = await world.createBusiness();
  const tenant = await business.tenant();
  await fillContacts(tenant, PEOPLE);
  const people = await business.list('contacts');
  const waveSize = PEOPLE / FAULTS.length;
  const faultLengths = fc.sample(fc.integer({ min: 10, max: 40 }), {
    seed: SEED,
    numRuns: FAULTS.length,
  });

  for (const [wave, fault] of someOf(FAULTS, FAULTS.length).entries()) {
    const group = people.slice(wave * waveSize, (wave + 1) * waveSize);
    const ids = [
      ...(await queueCampaign(business, group, 'sms')),
      ...(await queueCampaign(business, group, 'email')),
    ];
    await crashSenders(tenant, someOf(ids, 16));
    await runThroughFault(world, fault, faultLengths[wave]);
  }
  await world.deliver();

  const reported = someOf(
    people.flatMap(({ phone }) => world.sentTo(phone)),
    30,
  );
  const reports = reported.flatMap((text) =>
    ['sent', 'delivered', 'delivered'].map((status) => [text, status]),
  );
  await pMap(
    someOf(reports, reports.length),
    (report) => world.standIns.telephony.reportStatus(...report),
    { concurrency: 10 },
  );

  const messages = await business.list('messages');
  expect(messages).toHaveLength(2 * PEOPLE);
  expect(messages.filter(({ status }) => status === 'delivered')).toHaveLength(reported.length);
  for (const { status, reason, address } of messages) {
    const copies = world.sentTo(address).length;
    const isUncertain = /may (have|or may not)/.test(reason);
    expect(status).not.toBe('queued');
    if (status === 'failed') expect(reason).toBeTruthy();
    if (isUncertain) expect(copies).toBeLessThanOrEqual(1);
    else expect(copies).toBe(status === 'failed' ? 0 : 1);
  }
}, 400_000);
