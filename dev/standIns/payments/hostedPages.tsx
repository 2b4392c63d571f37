/** @jsxImportSource preact */
import { Router, type Response } from 'express';
import type { ComponentChildren } from 'preact';

import { formatMoney } from '@/domain/payments/money';

import { renderStandInPage } from '../simulator/pages';
import { Choice } from '../simulator/parts';
import { TEST_BANK, type Accounts } from './accounts';
import type { Checkout, Checkouts } from './checkouts';

const TEST_CARDS = { good: 'A test card that pays', declined: 'A test card that is declined' };

const CLOSED_NOTICES = {
  paid: 'Paid. Thank you!',
  expired: 'This payment link has expired.',
  refunded: 'This payment was refunded.',
};

function show(response: Response, title: string, content: ComponentChildren) {
  const card = (
    <section style="width:100%;max-width:440px;margin:8vh auto 0;overflow-wrap:anywhere">
      <h2>{title}</h2>
      {content}
      <small>This is Tendril's test gateway. No money moves.</small>
    </section>
  );
  response.send(renderStandInPage(title, card));
}

function showCheckout(response: Response, checkout: Checkout, problem?: string) {
  show(
    response,
    checkout.businessName,
    <>
      <h1 style="font-size:40px;line-height:1">{formatMoney(checkout)}</h1>
      <p>{checkout.description}</p>
      {problem && (
        <p class="notice" role="alert">
          {problem}
        </p>
      )}
      {checkout.status === 'open' ? (
        <form method="post">
          <Choice name="card" label="Card" options={TEST_CARDS} />
          <button style="width:100%">Pay {formatMoney(checkout)}</button>
        </form>
      ) : (
        <p class="notice" role="status">
          {CLOSED_NOTICES[checkout.status]}
        </p>
      )}
    </>,
  );
}

function checkoutPages({ findCheckout, report }: Checkouts) {
  return Router().all('/checkout/:id', async ({ method, params, body }, response, next) => {
    const checkout = findCheckout(params.id);
    if (!checkout) return next();
    if (method !== 'POST' || checkout.status !== 'open') return showCheckout(response, checkout);
    if (body?.card === 'declined')
      return showCheckout(response, checkout, 'The card was declined.');
    await report(checkout.id, 'paid');
    showCheckout(response, checkout);
  });
}

function setupPages({ findAccount, reportAccount }: Accounts) {
  const form = (
    <form method="post">
      <p>Payments will go to {TEST_BANK}.</p>
      <button>Finish setup</button>
    </form>
  );
  const done = (
    <p class="notice" role="status">
      All set. Close this page to go back to Tendril.
    </p>
  );
  return Router().all('/setup/:id', async ({ method, params }, response, next) => {
    const account = findAccount(params.id);
    if (!account) return next();
    if (method === 'POST') await reportAccount(account.id, true);
    show(response, `Payments for ${account.businessName}`, method === 'POST' ? done : form);
  });
}

/** What a real gateway hosts: the customer's checkout and the Owner's account setup. */
export function hostedPages(checkouts: Checkouts, accounts: Accounts) {
  return Router()
    .use(checkoutPages(checkouts), setupPages(accounts))
    .use(['/checkout', '/setup'], (_request, response) => {
      const advice = <p>The test gateway forgets its links when it restarts. Make a new one.</p>;
      show(response.status(404), 'Link not found', advice);
    });
}
