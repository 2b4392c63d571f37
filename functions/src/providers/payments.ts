import type { Request } from 'express';
import { boolean, number, object, string } from 'yup';

import { lineField, parseInput } from '@/domain/core/fields';
import type { Money, PaymentStatus } from '@/domain/payments/types';

import { createGateway, envelopeSchema, type GatewayConfig } from './gateway';

export const PAYMENTS = 'The payment service';

const CHECKOUT_RESULTS = new Map<string, Exclude<PaymentStatus, 'open'>>([
  ['checkout.paid', 'paid'],
  ['checkout.expired', 'expired'],
  ['checkout.refunded', 'refunded'],
]);

const gatewayId = string().required().max(200);
const reference = string().required().max(600);

/** Something that the gateway made, and the page of its own where a person goes on with it. */
const hostedPageSchema = object({
  id: gatewayId,
  url: string()
    .required()
    .max(500)
    .matches(/^https?:\/\/\S+$/),
});

const accountEventSchema = object({
  id: gatewayId,
  reference,
  isActive: boolean().required(),
  label: lineField(200),
});

const checkoutEventSchema = object({
  id: gatewayId,
  reference,
  amountMinor: number().integer().required(),
  currency: string().uppercase().required(),
});

interface AccountSetup {
  /** Null opens a new account. */
  accountId: string | null;
  /** Comes back in the account's events. */
  reference: string;
  businessName: string;
  country: string;
  email: string;
}

interface NewCheckout extends Money {
  accountId: string;
  /** Comes back in the checkout's events. */
  reference: string;
  businessName: string;
  description: string;
}

/** Accounts and checkouts. The contract is in docs/payments-gateway.md. */
export function createPayments(config: GatewayConfig) {
  const gateway = createGateway(PAYMENTS, config);
  return {
    startAccountSetup: (idempotencyKey: string, setup: AccountSetup) =>
      gateway.post('/accounts/setup', idempotencyKey, setup, hostedPageSchema),

    createCheckout: (idempotencyKey: string, checkout: NewCheckout) =>
      gateway.post('/checkouts', idempotencyKey, checkout, hostedPageSchema),

    /** Null for a kind of event that we have no use for. */
    readEvent(request: Request) {
      const { type, timestamp, data } = gateway.readEvent(request, envelopeSchema);
      const at = timestamp.getTime();
      if (type === 'account.updated') {
        return { about: 'account', at, ...parseInput(accountEventSchema, data) } as const;
      }
      const result = CHECKOUT_RESULTS.get(type);
      if (!result) return null;
      return { about: 'checkout', at, result, ...parseInput(checkoutEventSchema, data) } as const;
    },
  };
}

type PaymentsEvent = ReturnType<ReturnType<typeof createPayments>['readEvent']>;
export type AccountEvent = Extract<PaymentsEvent, { about: 'account' }>;
export type CheckoutEvent = Extract<PaymentsEvent, { about: 'checkout' }>;
