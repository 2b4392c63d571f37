import { PAYMENT_ACCOUNT_ID, type PaymentsReadiness } from '@/domain/payments/types';

import { atomically } from '../core/changes';
import { doc, exists, read, readData } from '../core/documents';
import type { Caller, Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { newToken } from '../core/tokens';
import { PAYMENTS, type AccountEvent } from '../providers/payments';
import { connected } from '../providers/providerError';

export function paymentAccountDoc(tenant: Tenant) {
  return doc(tenant, 'paymentAccounts', PAYMENT_ACCOUNT_ID);
}

/** All that a member may know of the account, which only the Owner can read. */
export async function getPaymentsReadiness(caller: Caller): Promise<PaymentsReadiness> {
  if (!caller.providers.payments) return 'noGateway';
  return (await readData(paymentAccountDoc(caller)))?.isActive ? 'ready' : 'noAccount';
}

/** Starts the gateway's setup, or takes it up again. The gateway's event then activates it. */
export function connectPaymentAccount(caller: Caller) {
  const payments = connected(caller.providers.payments, PAYMENTS);
  const { workspace, member } = caller;
  return atomically(caller, async (changes) => {
    const seen = await read(paymentAccountDoc(caller));
    const setup = await payments.startAccountSetup(newToken(), {
      accountId: seen.data()?.providerId ?? null,
      reference: workspace.id,
      businessName: workspace.name,
      country: workspace.country,
      email: member.email,
    });
    if (!seen.exists) {
      changes.create(seen.ref, {
        id: PAYMENT_ACCOUNT_ID,
        providerId: setup.id,
        label: '',
        isActive: false,
        reportedAt: null,
      });
    }
    return { setupUrl: setup.url };
  });
}

export async function disconnectPaymentAccount(caller: Caller) {
  await paymentAccountDoc(caller).delete();
}

export async function recordAccountEvent(server: Server, event: AccountEvent) {
  const tenant = await findTenant(server, event.reference);
  if (!tenant) return;
  await atomically(tenant, async (changes) => {
    const seen = await read(paymentAccountDoc(tenant));
    if (!exists(seen) || seen.data().providerId !== event.id) return;
    if (event.at < (seen.data().reportedAt ?? 0)) return;
    changes.updateSeen(seen, {
      isActive: event.isActive,
      label: event.label,
      reportedAt: event.at,
    });
  });
}
