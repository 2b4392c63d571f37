import type { Wording } from '@/domain/sales/linkMessage';

import { formatMoney } from './money';
import type { PaymentLink } from './types';

export function paymentWording(link: PaymentLink): Wording {
  return {
    subject: 'Your payment link from {{business}}',
    body: `Hi {{first_name|there}}, here is your payment link from {{business}}.\n\n${link.description}: ${formatMoney(link)}`,
  };
}
