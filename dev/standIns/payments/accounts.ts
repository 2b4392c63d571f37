import { randomBytes } from 'node:crypto';

import { object, string } from 'yup';

import type { EventOptions, GatewayStandIn } from '../core/gateway';
import type { StandInContext } from '../core/standIn';

export const PAYMENTS_HOOK = '/hooks/payments';
export const TEST_BANK = 'Test Bank, account ending in 6789';

const setupSchema = object({
  accountId: string().nullable().defined(),
  reference: string().required(),
  businessName: string().required(),
  country: string().required(),
  email: string().required(),
});

export function serveAccounts(context: StandInContext, gateway: GatewayStandIn) {
  const accounts = new Map<string, { id: string; reference: string; businessName: string }>();

  gateway.post('/accounts/setup', setupSchema, ({ accountId, reference, businessName }) => {
    const id = accountId ?? `account-${randomBytes(6).toString('hex')}`;
    accounts.set(id, { id, reference, businessName });
    return { id, url: `${context.browserUrl}/setup/${id}` };
  });

  return {
    findAccount: (id: string) => accounts.get(id),
    /** Tells the server whether the account can take payments. */
    reportAccount(id: string, isActive: boolean, options?: EventOptions) {
      const data = { id, reference: accounts.get(id)?.reference, isActive, label: TEST_BANK };
      return gateway.sendEvent(PAYMENTS_HOOK, 'account.updated', data, options);
    },
  };
}

export type Accounts = ReturnType<typeof serveAccounts>;
