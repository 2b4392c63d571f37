import { ContactLink } from '@/components/contacts/ContactLink';
import { HistoryCard } from '@/components/sales/HistoryCard';
import { Column, HeroCard, Pill, Row, ScrollBody, Text } from '@/components/ui';
import { formatMoney } from '@/domain/payments/money';
import type { PaymentLink } from '@/domain/payments/types';

import { PAYMENT_PILLS } from './paymentPills';
import { ShareActions } from './ShareActions';

export function PaymentLinkDetails({ link }: { link: PaymentLink }) {
  const { contactId, contactName, status } = link;
  return (
    <ScrollBody>
      <HeroCard>
        <Row>
          <Pill {...PAYMENT_PILLS[status]} />
        </Row>
        <Column gap="none">
          <Text variant="figure" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(link)}
          </Text>
          <Text color="onHeroSoft">{link.description}</Text>
        </Column>
      </HeroCard>
      {status === 'open' && <ShareActions link={link} />}
      {contactId !== null && contactName !== null && (
        <ContactLink contactId={contactId} contactName={contactName} />
      )}
      <HistoryCard
        steps={[
          { ...PAYMENT_PILLS.open, label: 'Created', at: link.createdAt },
          { ...PAYMENT_PILLS.expired, at: status === 'expired' ? link.expiredAt : null },
          { ...PAYMENT_PILLS.paid, at: link.paidAt },
          { ...PAYMENT_PILLS.refunded, at: link.refundedAt },
        ]}
      />
    </ScrollBody>
  );
}
