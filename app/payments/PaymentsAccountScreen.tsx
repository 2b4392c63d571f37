import { AccountDetails } from '@/components/payments/AccountDetails';
import { OwnerOnlyScreen } from '@/components/settings/OwnerOnly';
import { NotLoaded, Screen } from '@/components/ui';
import { usePaymentAccount } from '@/hooks/usePaymentAccount';

const TITLE = 'Payments account';

export function PaymentsAccountScreen() {
  const account = usePaymentAccount();
  return (
    <OwnerOnlyScreen title={TITLE}>
      <Screen title={TITLE}>
        {account.value === undefined ? (
          <NotLoaded source={account} />
        ) : (
          <AccountDetails account={account.value} />
        )}
      </Screen>
    </OwnerOnlyScreen>
  );
}
