import fc from 'fast-check';

import { publishSequence } from '@/dev/server/sequences';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';
import { resultsOf, totalEntered } from '@/domain/sequences/results';
import { ProviderError } from '@/functions/src/providers/providerError';
import { runDueEnrollments } from '@/functions/src/sequences/scheduler';

import { email } from '../support/sequences';
import { startWorld } from '../support/world';

const PEOPLE = 3;
const STEP_IDS = [...'ABCDEF'];

const anySteps = fc
  .uniqueArray(fc.tuple(fc.constantFrom(...STEP_IDS), fc.constantFrom(0, 0.5, 1, 2)), {
    selector: ([id]) => id,
    minLength: 4,
  })
  .map((steps) => steps.map(([id, hours]) => email(id, hours)));

const anyMove = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(fc.constant('tick'), fc.constantFrom(1, 30, 60, 150)) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('edit'), anySteps) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('setActive'), fc.constantFrom(true, true, false)) },
  { weight: 4, arbitrary: fc.tuple(fc.constantFrom('reply', 'carryOn'), fc.nat(PEOPLE - 1)) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('hiccup')) },
);

/** A mail server that can be made to put off its next email. */
function createMailer() {
  const mailer = {
    fromAddress: 'hello@example.com',
    isBusy: false,
    sent: [],
    close() {},
    async send(message) {
      if (!mailer.isBusy) return void mailer.sent.push(message);
      mailer.isBusy = false;
      throw new ProviderError('temporary', 'Try again later');
    },
  };
  return mailer;
}

async function enrollPerson(business, mailer, sequenceId) {
  const contact = await business.addContact();
  const contactId = contact.id;
  await business.owner.call('enrollContact', { requestId: 'only', sequenceId, contactId });
  const [{ id: enrollmentId }] = await business.list('enrollments', { contactId });
  const got = () =>
    mailer.sent.filter(({ to }) => to === contact.email).map(({ subject }) => subject);
  let gotAtReply = null;

  return {
    got,
    gotSinceReply: () => (gotAtReply ? got().slice(gotAtReply.length) : []),
    async reply() {
      await business.receiveText(contact.phone, 'Hello');
      gotAtReply ??= got();
    },
    async carryOn() {
      gotAtReply = null;
      await business.owner.call('continueEnrollment', { enrollmentId }).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
    },
  };
}

/** A sequence with a few people at different places in it, and all that can happen to them. */
async function startCrowd(world, business, mailer, steps) {
  const sequenceId = await publishSequence(business, { steps });
  const people = [];
  while (people.length < PEOPLE) {
    world.clock.advance(45 * MINUTE);
    people.push(await enrollPerson(business, mailer, sequenceId));
  }
  const schedule = () => runDueEnrollments(world.server).then(world.deliver);

  const moves = {
    tick(minutes) {
      world.clock.advance(minutes * MINUTE);
      return Promise.all([schedule(), schedule()]);
    },
    edit: (edited) =>
      Promise.all([publishSequence(business, { steps: edited }, sequenceId), schedule()]),
    setActive: (active) => business.owner.call('setSequenceActive', { sequenceId, active }),
    hiccup: () => (mailer.isBusy = true),
    reply: (who) => people[who].reply(),
    carryOn: (who) => people[who].carryOn(),
  };
  return { sequenceId, people, moves };
}

test('through any edits, pauses, replies and repeated scheduler runs, no step goes twice or after a stop', async () => {
  const mailer = createMailer();
  const world = await startWorld({ providers: { mailer } });
  const business = await world.createBusiness();
  const anyMoves = fc.array(anyMove, { minLength: 15, maxLength: 15 });
  let stepsSent = 0;

  const property = fc.asyncProperty(anySteps, anyMoves, async (steps, chosenMoves) => {
    const { sequenceId, people, moves } = await startCrowd(world, business, mailer, steps);
    for (const [name, value] of chosenMoves) {
      await moves[name](value);
      for (const { got, gotSinceReply } of people) {
        expect(got()).toEqual([...new Set(got())]);
        expect(gotSinceReply()).toEqual([]);
      }
    }
    const sent = people.flatMap(({ got }) => got()).sort();
    const count = resultsOf(await business.list('sequenceStats', { sequenceId }));
    expect(totalEntered(count)).toBe(PEOPLE);
    expect(STEP_IDS.flatMap((id) => Array(count(`step:${id}:sent`)).fill(id))).toEqual(sent);
    stepsSent += sent.length;
    await business.owner.call('deleteSequence', { sequenceId });
  });

  await fc.assert(property, { seed: 20270107, numRuns: 4 });
  expect(stepsSent).toBeGreaterThan(15);
}, 180_000);
