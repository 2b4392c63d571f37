import { randomUUID } from 'node:crypto';

import { connectPayments, createPaymentLink } from '@/dev/server/sales';
import { DAY } from '@/domain/core/time';

import { email, startEnrolled } from '../support/sequences';

const STEPS = [email('Reminder', 24)];

it('booking a call stops a sequence that has that goal', async () => {
  const { world, business, contact, enrollment } = await startEnrolled(STEPS, {
    goals: [{ kind: 'bookedCall' }],
  });

  await business.member.call('bookSalesCall', {
    salesCallId: randomUUID(),
    contactId: contact.id,
    memberId: business.member.uid,
    startAt: world.clock.now() + DAY,
    durationMin: 30,
  });

  expect(await enrollment()).toMatchObject({ status: 'stopped', stopReason: 'goal' });
});

it('a sequence whose goal is a payment stops when a link is paid, and no sooner', async () => {
  const { world, business, contact, enrollment } = await startEnrolled(STEPS, {
    goals: [{ kind: 'paid' }],
  });
  await connectPayments(world, business);
  const link = await createPaymentLink(business, { contactId: contact.id });

  await world.standIns.payments.report(link.providerId, 'expired');
  expect(await enrollment()).toMatchObject({ status: 'active' });

  await world.standIns.payments.report(link.providerId, 'paid');
  expect(await enrollment()).toMatchObject({ status: 'stopped', stopReason: 'goal' });
});
