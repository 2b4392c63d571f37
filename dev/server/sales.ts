import { randomUUID } from 'node:crypto';

import type { InputOf } from '@/domain/callables';
import { PAYMENT_ACCOUNT_ID } from '@/domain/payments/types';

import type { Business } from './business';
import type { Host } from './host';

/** Takes the Owner through the gateway's setup, and returns the gateway's id for the account. */
export async function connectPayments({ standIns }: Pick<Host, 'standIns'>, business: Business) {
  await business.owner.call('connectPaymentAccount');
  const { providerId } = await business.get('paymentAccounts', PAYMENT_ACCOUNT_ID);
  await standIns.payments.reportAccount(providerId, true);
  return providerId;
}

/** A link for $120 unless told otherwise. */
export async function createPaymentLink(
  business: Business,
  { paymentLinkId = randomUUID(), ...terms }: Partial<InputOf<'createPaymentLink'>> = {},
) {
  const usual = { amount: '120', currency: 'USD', description: 'Garden plan' };
  await business.member.call('createPaymentLink', { paymentLinkId, ...usual, ...terms });
  return business.get('paymentLinks', paymentLinkId);
}
