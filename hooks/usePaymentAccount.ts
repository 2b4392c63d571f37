import { openBrowserAsync } from 'expo-web-browser';

import { PAYMENT_ACCOUNT_ID } from '@/domain/payments/types';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useServer, useServerAnswer } from './core/useServer';
import { useSession } from './core/useSession';

/** Always null for a member, whom the rules do not let read it. */
export function usePaymentAccount() {
  return useDocument('paymentAccounts', useSession().isOwner ? PAYMENT_ACCOUNT_ID : null);
}

/** Undefined until the server has said. It is asked again when the Owner's account changes. */
export function usePaymentsReadiness() {
  const isActive = usePaymentAccount().value?.isActive;
  return useServerAnswer('getPaymentsReadiness', {}, isActive).value;
}

export function usePaymentAccountActions() {
  const call = useServer();
  return {
    connect: useAction(async () => {
      const { setupUrl } = await call('connectPaymentAccount', {});
      await openBrowserAsync(setupUrl);
    }),
    disconnect: useConfirmedAction(
      {
        title: 'Disconnect the payments account?',
        message: 'Nobody can make new payment links. Links that are open can still be paid.',
        confirmLabel: 'Disconnect',
        isDestructive: true,
      },
      () => call('disconnectPaymentAccount', {}),
    ),
  };
}
