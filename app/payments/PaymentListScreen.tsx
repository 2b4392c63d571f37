import { PaymentLinkRow } from '@/components/payments/PaymentLinkRow';
import { PAYMENT_PILLS } from '@/components/payments/paymentPills';
import { Chip, ChipRow, PagedList, Screen } from '@/components/ui';
import { PAYMENT_STATUSES } from '@/domain/payments/types';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';
import { usePaymentLinkList } from '@/hooks/usePaymentLinks';

export function PaymentListScreen() {
  const { links, status, setStatus } = usePaymentLinkList();
  const { open } = useNavigator();
  const isOnline = useIsOnline();
  const selectedId = useSelected('PaymentLinkDetail')?.paymentLinkId;
  const create = {
    label: 'New payment link',
    disabled: !isOnline,
    onPress: () => open('NewPaymentLink', {}),
  };
  const filters = (
    <ChipRow>
      <Chip label="All" selected={status === null} onPress={() => setStatus(null)} />
      {PAYMENT_STATUSES.map((each) => (
        <Chip
          key={each}
          {...PAYMENT_PILLS[each]}
          selected={status === each}
          onPress={() => setStatus(each)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen title="Payments" toolbar={filters} create={create}>
      <PagedList
        list={links}
        empty={{
          icon: 'card-outline',
          title: status ? `No ${status} links` : 'No payment links yet',
          text: 'Send a link by text or email, and see here when it is paid.',
          action: create,
        }}
        renderRow={(link) => (
          <PaymentLinkRow
            link={link}
            selected={link.id === selectedId}
            onPress={() => open('PaymentLinkDetail', { paymentLinkId: link.id })}
          />
        )}
      />
    </Screen>
  );
}
