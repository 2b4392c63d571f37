import { randomUUID } from 'node:crypto';

import { connectPayments, createPaymentLink } from '@/dev/server/sales';
import { MINUTE } from '@/domain/core/time';

import { startWorld } from '../support/world';

async function setUp() {
  const world = await startWorld();
  const business = await world.createBusiness();
  const accountId = await connectPayments(world, business);
  return { world, business, accountId, gateway: world.standIns.payments };
}

describe('the payments account', () => {
  it('takes no payments until the gateway says that its setup is finished', async () => {
    const business = await (await startWorld()).createBusiness();

    await business.owner.call('connectPaymentAccount');

    await expect(createPaymentLink(business)).rejects.toThrow('connect a payments account');
  });

  it('is the same one when Connect is tapped twice at once', async () => {
    const { owner } = await (await startWorld()).createBusiness();

    const [first, second] = await Promise.all([
      owner.call('connectPaymentAccount'),
      owner.call('connectPaymentAccount'),
    ]);

    expect(second.setupUrl).toBe(first.setupUrl);
  });

  it('ignores an event older than the last', async () => {
    const { world, business, accountId, gateway } = await setUp();

    await gateway.reportAccount(accountId, false, { at: world.clock.now() - MINUTE });

    expect(await business.member.call('getPaymentsReadiness')).toBe('ready');
  });

  it('is not activated by an event about the account that it replaced', async () => {
    const { business, accountId, gateway } = await setUp();
    await business.owner.call('disconnectPaymentAccount');
    await business.owner.call('connectPaymentAccount');

    await gateway.reportAccount(accountId, true);

    expect(await business.member.call('getPaymentsReadiness')).toBe('noAccount');
  });

  it('cannot be connected in a deployment without a gateway', async () => {
    const { owner } = await (await startWorld({ providers: { payments: null } })).createBusiness();

    expect(await owner.call('getPaymentsReadiness')).toBe('noGateway');
    await expect(owner.call('connectPaymentAccount')).rejects.toThrow('is not connected');
  });
});

describe('making a payment link', () => {
  it('asks the gateway for 80 minor units for JPY 80', async () => {
    const { business, gateway } = await setUp();

    const link = await createPaymentLink(business, { amount: '80', currency: 'JPY' });

    expect(link).toMatchObject({ status: 'open', amountMinor: 80 });
    expect(gateway.checkouts()).toMatchObject([
      { amountMinor: 80, currency: 'JPY', url: link.providerUrl },
    ]);
  });

  it('refuses JPY 80.50, with the reason under the amount', async () => {
    const { business } = await setUp();

    const making = createPaymentLink(business, { amount: '80.50', currency: 'jpy' });

    await expect(making).rejects.toMatchObject({
      message: 'An amount in JPY has no decimals',
      details: { field: 'amount' },
    });
  });

  it('makes one link and one checkout of a double tap', async () => {
    const { business, gateway } = await setUp();
    const terms = { paymentLinkId: randomUUID() };

    await Promise.all([createPaymentLink(business, terms), createPaymentLink(business, terms)]);

    expect(await business.list('paymentLinks')).toHaveLength(1);
    expect(gateway.checkouts()).toHaveLength(1);
  });

  it('does not pass off the first link when a repeat asks for another amount', async () => {
    const { business } = await setUp();
    const { id: paymentLinkId } = await createPaymentLink(business, { amount: '120' });

    const repeat = createPaymentLink(business, { paymentLinkId, amount: '210' });

    await expect(repeat).rejects.toThrow('This link was already made, for $120.00');
  });

  it('leaves nothing behind when the gateway is down', async () => {
    const { world, business } = await setUp();
    const contact = await business.addContact();
    world.standIns.faults.set('payments', 'down');

    const making = createPaymentLink(business, { contactId: contact.id });

    await expect(making).rejects.toThrow('The payment service is unavailable right now');
    expect(await business.list('paymentLinks')).toEqual([]);
    expect(await business.list('activities', { kind: 'payment' })).toEqual([]);
  });

  it.each([
    ['reuses its checkout', '120', [12_000]],
    ['gets a new checkout for a corrected amount', '210', [12_000, 21_000]],
  ])("after the gateway's answer was lost, a second try %s", async (_, amount, checkoutAmounts) => {
    const { world, business, gateway } = await setUp();
    const paymentLinkId = randomUUID();
    world.standIns.faults.set('payments', 'dropping', { times: 1 });
    await expect(createPaymentLink(business, { paymentLinkId })).rejects.toThrow(
      "can't be reached",
    );

    const link = await createPaymentLink(business, { paymentLinkId, amount });

    expect(gateway.checkouts().map(({ amountMinor }) => amountMinor)).toEqual(checkoutAmounts);
    expect(link.providerUrl).toBe(gateway.checkouts().at(-1)?.url);
  });
});

describe('sending a payment link', () => {
  const PHONE = '+14155550132';

  async function setUpLink() {
    const parts = await setUp();
    const contact = await parts.business.addContact({ phone: PHONE });
    const link = await createPaymentLink(parts.business, { contactId: contact.id });
    const text = { paymentLinkId: link.id, messageId: randomUUID(), body: 'Here you are' };
    const send = (body = text.body) =>
      parts.business.member.call('sendPaymentLink', { ...text, body, channel: 'sms' });
    return { ...parts, link, send };
  }

  it("adds the checkout's address to the member's words, and goes once on a double tap", async () => {
    const { world, link, send } = await setUpLink();

    await Promise.all([send(), send()]);
    await world.deliver();

    expect(world.sentTo(PHONE)).toMatchObject([
      { text: `Here you are\n\nPay securely: ${link.providerUrl}` },
    ]);
  });

  it('does not pass off the first message when a repeat is worded differently', async () => {
    const { send } = await setUpLink();
    await send('Due on Monday');

    await expect(send('Due on Friday')).rejects.toThrow('Your first try was sent');
  });

  it('is refused once the link is paid', async () => {
    const { gateway, link, send } = await setUpLink();

    await gateway.report(link.providerId, 'paid');

    await expect(send()).rejects.toThrow('This link is no longer open');
  });
});
