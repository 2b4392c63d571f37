import fc from 'fast-check';

import { publishSequence } from '@/dev/server/sequences';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';
import { resultsOf, totalEntered } from '@/domain/sequences/results';
import { ProviderError } from '@/functions/src/providers/providerError';
import { runDueEnrollments } from '@/functions/src/sequences/scheduler';

import { email } from '../support/sequences';
import { startWorld } from '../support/world';

const anySteps = fc
  .uniqueArray(fc.tuple(fc.constantFrom(...'ABCDEF'), fc.constantFrom(0, 0.5, 1, 2)), {
    selector: ([id]) => id,
    minLength: 4,
  })
  .map((steps) => steps.map(([id, hours]) => email(id, hours)));

const anyMove = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(fc.constant('tick'), fc.constantFrom(1, 30, 60, 150)) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('edit'), anySteps) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('setActive'), fc.constantFrom(true, true, false)) },
  { weight: 3, arbitrary: fc.tuple(fc.constantFrom('reply', 'carryOn', 'hiccup')) },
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

/** One contact in a sequence of their own, and all that can happen to them. */
async function startJourney(world, business, mailer, steps) {
  const { owner } = business;
  const contact = await business.addContact();
  const sequenceId = await publishSequence(business, { steps });
  await owner.call('enrollContact', { requestId: 'only', sequenceId, contactId: contact.id });
  const [{ id: enrollmentId }] = await business.list('enrollments', { sequenceId });
  const got = () =>
    mailer.sent.filter(({ to }) => to === contact.email).map(({ subject }) => subject);
  const schedule = () => runDueEnrollments(world.server).then(world.deliver);
  let gotAtReply = null;

  return {
    got,
    gotSinceReply: () => (gotAtReply ? got().slice(gotAtReply.length) : []),
    results: async () => resultsOf(await business.list('sequenceStats', { sequenceId })),
    end: () => owner.call('deleteSequence', { sequenceId }),
    moves: {
      tick(minutes) {
        world.clock.advance(minutes * MINUTE);
        return Promise.all([schedule(), schedule(), schedule()]);
      },
      edit: (edited) =>
        Promise.all([publishSequence(business, { steps: edited }, sequenceId), schedule()]),
      setActive: (active) => owner.call('setSequenceActive', { sequenceId, active }),
      hiccup: () => (mailer.isBusy = true),
      async reply() {
        await business.receiveText(contact.phone, 'Hello');
        gotAtReply ??= got();
      },
      async carryOn() {
        gotAtReply = null;
        await owner.call('continueEnrollment', { enrollmentId }).catch((error) => {
          if (!(error instanceof Refusal)) throw error;
        });
      },
    },
  };
}

test('through any edits, pauses, replies and repeated scheduler runs, no step goes twice or after a stop', async () => {
  const mailer = createMailer();
  const world = await startWorld({ providers: { mailer } });
  const business = await world.createBusiness();
  const anyMoves = fc.array(anyMove, { minLength: 10, maxLength: 14 });
  let stepsSent = 0;

  const property = fc.asyncProperty(anySteps, anyMoves, async (steps, moves) => {
    const journey = await startJourney(world, business, mailer, steps);
    for (const [name, value] of moves) {
      await journey.moves[name](value);
      expect(journey.got()).toEqual([...new Set(journey.got())]);
      expect(journey.gotSinceReply()).toEqual([]);
    }
    const count = await journey.results();
    expect(totalEntered(count)).toBe(1);
    expect([...'ABCDEF'].filter((id) => count(`step:${id}:sent`) === 1)).toEqual(
      journey.got().sort(),
    );
    stepsSent += journey.got().length;
    await journey.end();
  });

  await fc.assert(property, { seed: 20270107, numRuns: 10 });
  expect(stepsSent).toBeGreaterThan(15);
}, 180_000);
