import { AccountDetails } from '@/components/payments/AccountDetails';
import { EmptyState, NotLoaded, Screen } from '@/components/ui';
import { useSession } from '@/hooks/core/useSession';
import { usePaymentAccount } from '@/hooks/usePaymentAccount';

function OwnersView() {
  const account = usePaymentAccount();
  if (account.value === undefined) return <NotLoaded source={account} />;
  return <AccountDetails account={account.value} />;
}

export function PaymentsAccountScreen() {
  return (
    <Screen title="Payments account">
      {useSession().isOwner ? (
        <OwnersView />
      ) : (
        <EmptyState icon="lock-closed-outline" title="Only the Owner can see this" />
      )}
    </Screen>
  );
}
