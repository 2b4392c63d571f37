import type { PillProps } from '@/components/ui';
import type { PaymentStatus } from '@/domain/payments/types';

export const PAYMENT_PILLS: Record<PaymentStatus, PillProps> = {
  open: { label: 'Open', tone: 'blue' },
  paid: { label: 'Paid', tone: 'green' },
  expired: { label: 'Expired', tone: 'grey' },
  refunded: { label: 'Refunded', tone: 'amber' },
};
