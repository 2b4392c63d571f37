import { Banner, Button, IconTile, ListCard, ScrollBody, Text } from '@/components/ui';
import { NOT_READY_REASONS, type PaymentAccount } from '@/domain/payments/types';
import { useIsOnline } from '@/hooks/core/useStore';
import { usePaymentAccountActions, usePaymentsReadiness } from '@/hooks/usePaymentAccount';

const STATES = {
  missing: {
    title: 'Not connected',
    tone: 'grey',
    advice: "You'll give your business and bank details on the payment service's own page.",
  },
  unfinished: {
    title: 'Setup not finished',
    tone: 'amber',
    advice: 'The payment service needs more from you, or is still checking what you gave it.',
  },
  active: {
    title: 'Connected',
    tone: 'green',
    advice: 'Everyone on your team can make payment links. Only the Owner can change this account.',
  },
} as const;

function stateOf(account: PaymentAccount | null) {
  if (!account) return STATES.missing;
  return account.isActive ? STATES.active : STATES.unfinished;
}

export function AccountDetails({ account }: { account: PaymentAccount | null }) {
  const isOnline = useIsOnline();
  const hasGateway = usePaymentsReadiness() !== 'noGateway';
  const { connect, disconnect } = usePaymentAccountActions();
  const { title, tone, advice } = stateOf(account);
  return (
    <ScrollBody>
      <ListCard
        leading={<IconTile name="card-outline" tone={tone} />}
        title={title}
        subtitle={account?.label}
      >
        <Text color="softText">{hasGateway ? advice : NOT_READY_REASONS.noGateway}</Text>
      </ListCard>
      <Banner
        tone="brand"
        icon="lock-closed-outline"
        text="Customers pay on the payment service's own page. Card details never touch Tendril."
      />
      {hasGateway && !account?.isActive && (
        <Button
          label={account ? 'Continue setup' : 'Connect account'}
          busy={connect.isRunning}
          disabled={!isOnline}
          onPress={connect.run}
        />
      )}
      {account && (
        <Button
          kind="danger"
          label="Disconnect account"
          busy={disconnect.isRunning}
          disabled={!isOnline}
          onPress={disconnect.run}
        />
      )}
    </ScrollBody>
  );
}
