import { Router } from 'express';

import { isId } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { paymentStatusOf } from '@/domain/payments/status';
import type { PaymentLink } from '@/domain/payments/types';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read, readData, type Found } from '../core/documents';
import type { Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { PAYMENTS, type CheckoutEvent } from '../providers/payments';
import { connected } from '../providers/providerError';
import { signalSequences } from '../sequences/signals';
import { recordAccountEvent } from './account';
import { parseCheckoutReference } from './links';
import { logPaymentStep } from './timeline';

const TIME_FIELDS = { paid: 'paidAt', expired: 'expiredAt', refunded: 'refundedAt' } as const;

/** The only place where a link's status changes. */
async function applyToLink(
  tenant: Tenant,
  changes: Changes,
  seen: Found<PaymentLink>,
  event: CheckoutEvent,
) {
  const before = seen.data();
  if (event.amountMinor !== before.amountMinor || event.currency !== before.currency) {
    throw new Refusal('failed-precondition', "The amount or currency is not the checkout's");
  }
  const timeField = TIME_FIELDS[event.result];
  const isRepeat = before[timeField] !== null;
  if (isRepeat) return;

  const reported = { ...before, [timeField]: event.at };
  const link = { ...reported, status: paymentStatusOf(reported) };
  changes.setSeen(seen, link);
  logPaymentStep(tenant, changes, link, { step: event.result, at: event.at });

  if (event.result !== 'paid' || !link.contactId) return;
  const contact = await readData(doc(tenant, 'contacts', link.contactId));
  if (contact) await signalSequences(tenant, changes, contact, [{ kind: 'paid' }]);
}

async function recordCheckoutEvent(server: Server, event: CheckoutEvent) {
  const { workspaceId, paymentLinkId } = parseCheckoutReference(event.reference);
  const tenant = await findTenant(server, workspaceId);
  if (!tenant || !isId(paymentLinkId)) return;
  await atomically(tenant, async (changes) => {
    const seen = await read(doc(tenant, 'paymentLinks', paymentLinkId));
    // A checkout whose answer never reached us became no link, yet it still expires one day.
    if (!exists(seen) || seen.data().providerId !== event.id) return;
    await applyToLink(tenant, changes, seen, event);
  });
}

export function gatewayEventRoutes(server: Server) {
  return Router().post('/hooks/payments', async (request, response) => {
    const event = connected(server.providers.payments, PAYMENTS).readEvent(request);
    if (event?.about === 'account') await recordAccountEvent(server, event);
    if (event?.about === 'checkout') await recordCheckoutEvent(server, event);
    response.sendStatus(204);
  });
}
