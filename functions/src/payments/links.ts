import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { formatMoney, parseAmount } from '@/domain/payments/money';
import { NOT_READY_REASONS, type PaymentLink } from '@/domain/payments/types';
import { withLink } from '@/domain/sales/linkMessage';
import { refuseUnlessSame } from '@/domain/sales/repeats';

import { readContact } from '../contacts/records';
import { atomically } from '../core/changes';
import { doc, readData, readExisting } from '../core/documents';
import type { Caller, Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { queueTypedMessage } from '../messages/outbound/typed';
import { PAYMENTS } from '../providers/payments';
import { connected } from '../providers/providerError';
import { refuseIfReworded } from '../sales/repeatedSend';
import { paymentAccountDoc } from './account';
import { logPaymentStep } from './timeline';

type Terms = Pick<PaymentLink, 'id' | 'amountMinor' | 'currency' | 'description' | 'contactId'>;

/** Which link a gateway's event speaks of. */
export function parseCheckoutReference(reference: string) {
  const [workspaceId = '', paymentLinkId = ''] = reference.split('.');
  return { workspaceId, paymentLinkId };
}

async function openCheckout(tenant: Tenant, { id, amountMinor, currency, description }: Terms) {
  const payments = connected(tenant.providers.payments, PAYMENTS);
  const account = await readData(paymentAccountDoc(tenant));
  if (!account?.isActive) throw new Refusal('failed-precondition', NOT_READY_REASONS.noAccount);
  const checkout = {
    accountId: account.providerId,
    reference: `${tenant.workspace.id}.${id}`,
    businessName: tenant.workspace.name,
    amountMinor,
    currency,
    description,
  };
  // The key covers every term, so an amount corrected after a lost answer gets its own checkout.
  return payments.createCheckout(idFrom(...Object.values(checkout)), checkout);
}

function termsOf({ paymentLinkId, amount, ...rest }: InputOf<'createPaymentLink'>): Terms {
  const money = parseAmount(amount, rest.currency);
  if ('problem' in money) throw new Refusal('invalid-argument', money.problem, { field: 'amount' });
  return { id: paymentLinkId, ...rest, ...money };
}

/** Nothing is stored until the gateway has answered, so a failure leaves no link without a page. */
export function createPaymentLink(caller: Caller, input: InputOf<'createPaymentLink'>) {
  const terms = termsOf(input);
  const ref = doc(caller, 'paymentLinks', terms.id);
  return atomically(caller, async (changes) => {
    const [made, contact] = await Promise.all([
      readData(ref),
      terms.contactId ? readContact(caller, terms.contactId) : null,
    ]);
    if (made) {
      return refuseUnlessSame(made, terms, `This link was already made, for ${formatMoney(made)}`);
    }

    const checkout = await openCheckout(caller, terms);
    const link: PaymentLink = {
      ...terms,
      contactName: contact?.data().name ?? null,
      providerId: checkout.id,
      providerUrl: checkout.url,
      status: 'open',
      createdAt: caller.now(),
      paidAt: null,
      expiredAt: null,
      refundedAt: null,
    };
    changes.create(ref, link);
    if (contact) changes.requireUnchanged(contact);
    logPaymentStep(caller, changes, link, { step: 'open', at: link.createdAt });
  });
}

export function sendPaymentLink(caller: Caller, input: InputOf<'sendPaymentLink'>) {
  const { paymentLinkId, ...message } = input;
  return atomically(caller, async (changes) => {
    const seen = await readExisting(doc(caller, 'paymentLinks', paymentLinkId), 'payment link');
    const { contactId, status, providerUrl } = seen.data();
    if (status !== 'open') throw new Refusal('failed-precondition', 'This link is no longer open');
    if (!contactId) throw new Refusal('failed-precondition', 'This link has no contact to go to');
    await refuseIfReworded(caller, message.messageId, message);
    const body = withLink(message.body, 'Pay securely', providerUrl);
    await queueTypedMessage(caller, changes, { ...message, contactId, body });
  });
}
