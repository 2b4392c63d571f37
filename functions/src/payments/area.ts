import type { paymentCallables } from '@/domain/payments/callables';

import type { Area } from '../core/area';
import { connectPaymentAccount, disconnectPaymentAccount, getPaymentsReadiness } from './account';
import { gatewayEventRoutes } from './gatewayEvents';
import { createPaymentLink, sendPaymentLink } from './links';

export const paymentsArea: Area<typeof paymentCallables> = {
  handlers: {
    getPaymentsReadiness,
    connectPaymentAccount,
    disconnectPaymentAccount,
    createPaymentLink,
    sendPaymentLink,
  },
  routes: gatewayEventRoutes,
};
