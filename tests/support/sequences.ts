import { randomUUID } from 'node:crypto';

import { instantProviders } from '@/dev/bench/harness/instantProviders';
import { publishSequence } from '@/dev/server/sequences';
import type { Contact } from '@/domain/contacts/types';
import { HOUR } from '@/domain/core/time';
import { newStep } from '@/domain/sequences/content';
import { resultsOf } from '@/domain/sequences/results';
import type { CountKey, SequenceContent, Step, StepChannel } from '@/domain/sequences/types';
import { runDueEnrollments } from '@/functions/src/sequences/scheduler';

import { startWithContact } from './messages';
import type { startWorld } from './world';

/** Makes steps whose id is also their subject and body. */
function stepsOn(channel: StepChannel) {
  return (id: string, hours = 0, fields: Partial<Step> = {}) =>
    newStep({
      id,
      channel,
      subject: id,
      body: id,
      delay: { amount: hours, unit: 'hours' },
      ...fields,
    });
}

export const email = stepsOn('email');
export const text = stepsOn('sms');
export const task = stepsOn('task');

/**
 * A world with one contact, Maya Chen, and one live sequence that she is not in yet. Its emails go
 * straight to the sent log, since an SMTP session takes longer than the rest of a step.
 */
export async function startSequence(
  steps: Step[],
  content: Partial<SequenceContent> = {},
  overrides?: Parameters<typeof startWorld>[0],
) {
  const { world, business, contact } = await startWithContact(overrides);
  const { providers } = world.server;
  const smtpMailer = providers.mailer;
  providers.mailer = instantProviders(world).mailer ?? null;
  const sequenceId = await publishSequence(business, { steps, ...content });
  const enrollments = (of: Contact = contact) => business.list('enrollments', { contactId: of.id });

  return {
    world,
    business,
    contact,
    sequenceId,
    enrollments,
    enrollment: async (of?: Contact) => (await enrollments(of)).at(-1),
    enroll: ({ id: contactId }: Contact = contact) =>
      business.member.call('enrollContact', { requestId: randomUUID(), sequenceId, contactId }),
    republish: (edits: Partial<SequenceContent>) => publishSequence(business, edits, sequenceId),
    setActive: (active: boolean) =>
      business.owner.call('setSequenceActive', { sequenceId, active }),
    /** The subjects and texts that reached the contact, in order. */
    got: ({ email: address, phone }: Pick<Contact, 'email' | 'phone'> = contact) =>
      world.standIns.sent
        .all()
        .filter(({ to }) => to === address || to === phone)
        .map((sent) => sent.subject || sent.text),
    count: async (key: CountKey) =>
      resultsOf(await business.list('sequenceStats', { sequenceId }))(key),
    /** From now on emails go to the stand-in's mail server, whose controls this returns. */
    sendOverSmtp() {
      providers.mailer = smtpMailer;
      return world.standIns.email;
    },
    /** Moves the clock on, runs the scheduler once and sends what it queued. */
    async wait(hours: number) {
      world.clock.advance(hours * HOUR);
      await runDueEnrollments(world.server);
      await world.deliver();
    },
  };
}

/** The same, with Maya enrolled and whatever goes at once delivered. */
export async function startEnrolled(...args: Parameters<typeof startSequence>) {
  const running = await startSequence(...args);
  await running.enroll();
  await running.world.deliver();
  return running;
}
