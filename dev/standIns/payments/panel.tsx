/** @jsxImportSource preact */
import { formatMoney } from '@/domain/payments/money';

import type { Action, Panel } from '../core/standIn';
import { ActionForm, Live } from '../simulator/parts';
import type { Checkout, CheckoutResult, Checkouts } from './checkouts';

const MAX_SHOWN = 20;

function CheckoutRow({ checkout }: { checkout: Checkout }) {
  const { id, url, status, description } = checkout;
  return (
    <div class="row">
      <div class="envelope">
        <strong>{formatMoney(checkout)}</strong>
        <span class="badge">{status}</span>
        <small>
          <a href={url}>Open checkout</a>
        </small>
      </div>
      <p>{description}</p>
      {status === 'open' && <ActionForm action="expire" button="Expire" values={{ id }} isQuiet />}
      {status === 'paid' && <ActionForm action="refund" button="Refund" values={{ id }} isQuiet />}
    </div>
  );
}

export function paymentsPanel({ checkouts, report }: Checkouts): Panel {
  function reporting(result: CheckoutResult): Action {
    return async ({ id = '' }) => {
      await report(id, result);
      return `The link is now ${result}`;
    };
  }

  return {
    title: 'Pay',
    render() {
      const latest = checkouts().slice(-MAX_SHOWN).reverse();
      return (
        <>
          <h2>Payment links</h2>
          <Live id="checkouts">
            {latest.length === 0 && <small>Make one in the app, under Payments.</small>}
            {latest.map((checkout) => (
              <CheckoutRow checkout={checkout} />
            ))}
          </Live>
        </>
      );
    },
    actions: { expire: reporting('expired'), refund: reporting('refunded') },
  };
}
