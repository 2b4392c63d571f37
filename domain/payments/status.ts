import type { PaymentStatus, PaymentTimes } from './types';

/** It rests on which events have come and not on their order, which a gateway does not keep. */
export function paymentStatusOf({ paidAt, expiredAt, refundedAt }: PaymentTimes): PaymentStatus {
  if (refundedAt !== null) return 'refunded';
  if (paidAt !== null) return 'paid';
  return expiredAt === null ? 'open' : 'expired';
}
