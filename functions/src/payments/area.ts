import type { paymentCallables } from '@/domain/payments/callables';

import type { Area } from '../core/area';

export const paymentsArea: Area<typeof paymentCallables> = {
  handlers: {},
};
