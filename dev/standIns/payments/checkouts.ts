import { randomBytes } from 'node:crypto';

import { number, object, string, type InferType } from 'yup';

import type { PaymentStatus } from '@/domain/payments/types';

import type { GatewayStandIn } from '../core/gateway';
import type { StandInContext } from '../core/standIn';
import { PAYMENTS_HOOK } from './accounts';

const checkoutSchema = object({
  accountId: string().required(),
  reference: string().required(),
  businessName: string().required(),
  amountMinor: number().integer().positive().required(),
  currency: string().length(3).required(),
  description: string().required(),
});

export type Checkout = InferType<typeof checkoutSchema> & {
  id: string;
  url: string;
  status: PaymentStatus;
};
export type CheckoutResult = Exclude<PaymentStatus, 'open'>;

export function serveCheckouts(context: StandInContext, gateway: GatewayStandIn) {
  const checkouts = new Map<string, Checkout>();

  gateway.post('/checkouts', checkoutSchema, (terms) => {
    const id = randomBytes(8).toString('hex');
    const url = `${context.browserUrl}/checkout/${id}`;
    checkouts.set(id, { ...terms, id, url, status: 'open' });
    return { id, url };
  });

  function getCheckout(id: string): Checkout {
    const checkout = checkouts.get(id);
    if (!checkout) throw new Error('The gateway holds no such checkout');
    return checkout;
  }

  /** The signed request that carries an event. A test can have it state `wrongFacts`. */
  function eventFor(id: string, result: CheckoutResult, wrongFacts: object = {}) {
    const { reference, amountMinor, currency } = getCheckout(id);
    const data = { id, reference, amountMinor, currency, ...wrongFacts };
    return gateway.signEvent(`checkout.${result}`, data);
  }

  return {
    /** Oldest first. */
    checkouts: () => [...checkouts.values()],
    findCheckout: (id: string) => checkouts.get(id),
    eventFor,
    /** Tells the server what became of a checkout. Any order goes, as events can come in any. */
    async report(id: string, result: CheckoutResult) {
      await context.postWebhook(PAYMENTS_HOOK, eventFor(id, result));
      getCheckout(id).status = result;
    },
  };
}

export type Checkouts = ReturnType<typeof serveCheckouts>;
