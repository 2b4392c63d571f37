import type { Instant } from '@/domain/core/time';
import { formatMoney } from '@/domain/payments/money';
import type { PaymentLink, PaymentStatus } from '@/domain/payments/types';

import { logActivity } from '../contacts/activities';
import type { Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';

function titleOf(link: PaymentLink, step: PaymentStatus): string {
  const amount = formatMoney(link);
  return {
    open: `Payment link for ${amount}`,
    paid: `Paid ${amount}`,
    expired: `Payment link for ${amount} expired`,
    refunded: `Refunded ${amount}`,
  }[step];
}

/** Puts a step of the link's life on its contact's timeline. `link` is as that step leaves it. */
export function logPaymentStep(
  tenant: Tenant,
  changes: Changes,
  link: PaymentLink,
  { step, at }: { step: PaymentStatus; at: Instant },
) {
  if (!link.contactId) return;
  const entryId = (of: PaymentStatus) => idFrom('payment', link.id, of);

  // A link that was paid did not lapse, whichever of the two the gateway reported first.
  if (link.expiredAt !== null && link.status !== 'expired') {
    changes.delete(doc(tenant, 'activities', entryId('expired')));
    if (step === 'expired') return;
  }
  logActivity(tenant, changes, {
    id: entryId(step),
    contactId: link.contactId,
    kind: 'payment',
    title: titleOf(link, step),
    detail: link.description,
    targetId: link.id,
    createdAt: at,
  });
}
