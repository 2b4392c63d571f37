import { ListCard } from '@/components/ui';
import { formatMoney } from '@/domain/payments/money';
import type { PaymentLink } from '@/domain/payments/types';
import { useFormat } from '@/hooks/core/useFormat';

import { PAYMENT_PILLS } from './paymentPills';

interface Props {
  link: PaymentLink;
  selected: boolean;
  onPress: () => void;
}

export function PaymentLinkRow({ link, ...card }: Props) {
  const format = useFormat();
  return (
    <ListCard
      {...card}
      title={formatMoney(link)}
      subtitle={link.description}
      status={PAYMENT_PILLS[link.status]}
      details={[
        link.contactName && { icon: 'person-outline', text: link.contactName },
        { icon: 'calendar-outline', text: format.nearDay(link.createdAt) },
      ]}
    />
  );
}
