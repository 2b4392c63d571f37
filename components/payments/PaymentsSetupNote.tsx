import { Banner } from '@/components/ui';
import { NOT_READY_REASONS } from '@/domain/payments/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';

/** Says why no link can be made yet, and leads the Owner to the cure. */
export function PaymentsSetupNote({ problem }: { problem: keyof typeof NOT_READY_REASONS }) {
  const { open } = useNavigator();
  const canConnect = useSession().isOwner && problem === 'noAccount';
  return (
    <Banner
      tone="amber"
      title="Not connected"
      text={canConnect ? 'Connect a payments account to get paid.' : NOT_READY_REASONS[problem]}
      action={canConnect && { label: 'Connect', onPress: () => open('PaymentsAccount') }}
    />
  );
}
