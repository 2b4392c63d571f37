import type { ListQuery } from '@/domain/core/listQuery';

import type { PaymentStatus } from './types';

export function paymentLinksQuery(status: PaymentStatus | null): ListQuery<'paymentLinks'> {
  return {
    collection: 'paymentLinks',
    where: status ? [['status', '==', status]] : [],
    orderBy: ['createdAt', 'desc'],
  };
}
