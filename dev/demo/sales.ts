import { randomUUID } from 'node:crypto';

import type { Contact } from '@/domain/contacts/types';
import { paymentWording } from '@/domain/payments/wording';
import { REVIEW_WORDING } from '@/domain/reviews/wording';
import type { LinkChannel, Wording } from '@/domain/sales/linkMessage';
import { fillMergeFields, mergeValuesFor } from '@/domain/sequences/mergeFields';
import { personalReviewUrl } from '@/functions/src/reviews/clicks';

import { PHONE_BROWSER } from '../server/pages';
import { connectPayments, createPaymentLink } from '../server/sales';
import type { CheckoutResult } from '../standIns/payments/checkouts';
import type { Demo } from './core/demo';
import type { DemoName } from './core/people';
import { seedSalesCalls } from './salesCalls';

type Sale = [
  day: number,
  contact: DemoName,
  amount: string,
  description: string,
  ...results: [day: number, result: CheckoutResult][],
];

const SALES: Sale[] = [
  [-28, 'Marcus Webb', '450', 'Patio design fee', [-14, 'expired']],
  [-24, 'Ruth Abramson', '180', 'Hedge trimming', [-24, 'paid'], [-21, 'refunded']],
  [-19, 'Grace Okafor', '1,440', 'Upkeep plan, six months', [-18, 'paid']],
  [-13, 'Tom Becker', '325', 'Leaf clearing and mulch', [-13, 'paid']],
  [-8, 'Elena Petrova', '2,185.50', 'Balcony planting, final invoice', [-7, 'paid']],
  [-4, 'Priya Nair', '750', 'Rooftop design fee', [-3, 'paid']],
  [-2, 'Daniel Kim', '450', 'Patio design fee'],
  [-1, 'Maya Chen', '600', 'Backyard sketches and planting plan'],
];

const REVIEW_REQUESTS: [day: number, contact: DemoName, LinkChannel, isClicked: boolean][] = [
  [-20, 'Ruth Abramson', 'email', false],
  [-16, 'Grace Okafor', 'sms', true],
  [-11, 'Tom Becker', 'sms', false],
  [-6, 'Elena Petrova', 'email', true],
];

async function filledFor(demo: Demo, contact: Contact, { subject, body }: Wording) {
  const values = mergeValuesFor(contact, (await demo.tenant()).workspace, demo.owner.name);
  return { subject: fillMergeFields(subject, values), body: fillMergeFields(body, values) };
}

async function seedPayments(demo: Demo) {
  await connectPayments(demo, demo);
  for (const [day, name, amount, description, ...results] of SALES) {
    const contact = await demo.contact(name);
    await demo.goTo(demo.day(day, '11:10'));
    const link = await createPaymentLink(demo, { contactId: contact.id, amount, description });
    await demo.owner.call('sendPaymentLink', {
      paymentLinkId: link.id,
      messageId: randomUUID(),
      channel: 'email',
      ...(await filledFor(demo, contact, paymentWording(link))),
    });
    for (const [resultDay, result] of results) {
      await demo.goTo(demo.day(resultDay, '18:42'));
      await demo.standIns.payments.report(link.providerId, result);
    }
  }
}

async function seedReviews(demo: Demo) {
  await demo.owner.call('setReviewLink', { reviewUrl: 'example.com/reviews/willow-and-fern' });
  for (const [day, name, channel, isClicked] of REVIEW_REQUESTS) {
    const contact = await demo.contact(name);
    const reviewRequestId = randomUUID();
    await demo.goTo(demo.day(day, '15:20'));
    await demo.owner.call('sendReviewRequest', {
      reviewRequestId,
      contactId: contact.id,
      channel,
      ...(await filledFor(demo, contact, REVIEW_WORDING)),
    });
    if (!isClicked) continue;
    await demo.goTo(demo.day(day, '17:55'));
    const { token } = await demo.get('reviewRequests', reviewRequestId);
    await demo.fetch(personalReviewUrl(await demo.tenant(), token), { headers: PHONE_BROWSER });
  }
}

export async function seedSales(demo: Demo) {
  await seedPayments(demo);
  await seedReviews(demo);
  await seedSalesCalls(demo);
}
