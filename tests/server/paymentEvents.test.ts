import { connectPayments, createPaymentLink } from '@/dev/server/sales';
import type { CheckoutResult } from '@/dev/standIns/payments/checkouts';

import { startWorld } from '../support/world';

async function setUp() {
  const world = await startWorld();
  const business = await world.createBusiness({ number: false });
  const [contact] = await Promise.all([business.addContact(), connectPayments(world, business)]);
  const link = await createPaymentLink(business, { contactId: contact.id });
  return {
    business,
    link,
    gateway: world.standIns.payments,
    post: (event: RequestInit) => world.fetch('/hooks/payments', event),
    storedLink: () => business.get('paymentLinks', link.id),
    /** Without the entry for the making of the link. */
    async timeline() {
      const entries = await business.list('activities', {
        contactId: contact.id,
        targetId: link.id,
      });
      return entries.slice(1).map(({ title }) => title);
    },
  };
}

it.each<[CheckoutResult[], string, string[]]>([
  [['expired'], 'expired', ['Payment link for $120.00 expired']],
  [['paid', 'expired'], 'paid', ['Paid $120.00']],
  [['expired', 'paid'], 'paid', ['Paid $120.00']],
  [['paid', 'refunded', 'paid'], 'refunded', ['Paid $120.00', 'Refunded $120.00']],
  [['refunded', 'expired', 'paid'], 'refunded', ['Refunded $120.00', 'Paid $120.00']],
])('the events %j leave a link %s', async (results, status, entries) => {
  const { gateway, link, storedLink, timeline } = await setUp();

  for (const result of results) await gateway.report(link.providerId, result);

  expect((await storedLink()).status).toBe(status);
  expect(await timeline()).toEqual(entries);
});

it('events that repeat and race each other record one payment', async () => {
  const { gateway, link, storedLink, timeline } = await setUp();
  const results = ['paid', 'expired', 'paid', 'expired', 'paid'] as const;

  await Promise.all(results.map((result) => gateway.report(link.providerId, result)));

  expect((await storedLink()).status).toBe('paid');
  expect(await timeline()).toEqual(['Paid $120.00']);
});

it('an event altered after it was signed changes nothing', async () => {
  const { gateway, link, post, storedLink } = await setUp();
  const event = gateway.eventFor(link.providerId, 'expired');

  const response = await post({ ...event, body: event.body.replace('expired', 'paid') });

  expect(response.status).toBe(401);
  expect(await storedLink()).toEqual(link);
});

it.each([
  [{ amountMinor: 120 }, 409],
  [{ currency: 'CAD' }, 409],
  [{ id: 'another-checkout' }, 204],
  [{ reference: 'not/ours' }, 204],
])('a signed payment that states %o changes nothing', async (wrongFacts, status) => {
  const { gateway, link, post, storedLink } = await setUp();

  const response = await post(gateway.eventFor(link.providerId, 'paid', wrongFacts));

  expect(response.status).toBe(status);
  expect(await storedLink()).toEqual(link);
});

it('an open link can still be paid after its account is disconnected and its contact deleted', async () => {
  const { business, gateway, link, storedLink } = await setUp();
  await business.owner.call('disconnectPaymentAccount');
  await business.owner.call('deleteContact', { contactId: link.contactId ?? '' });

  await gateway.report(link.providerId, 'paid');

  expect((await storedLink()).status).toBe('paid');
});
