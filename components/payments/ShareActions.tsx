import { Button, Column, Row } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import type { PaymentLink } from '@/domain/payments/types';
import type { LinkChannel } from '@/domain/sales/linkMessage';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';
import { usePaymentLinkActions } from '@/hooks/usePaymentLinks';

/** The ways to get an open link to whoever is to pay it. */
export function ShareActions({ link }: { link: PaymentLink }) {
  const isOnline = useIsOnline();
  const { open } = useNavigator();
  const { copy, visit } = usePaymentLinkActions(link);
  const sendButton = (label: string, channel: LinkChannel) => (
    <Column fill>
      <Button
        label={label}
        icon={CHANNEL_ICONS[channel]}
        disabled={!isOnline}
        onPress={() => open('SendPaymentLink', { paymentLinkId: link.id, channel })}
        compact
      />
    </Column>
  );
  return (
    <Column gap="sm">
      {link.contactId !== null && (
        <Row>
          {sendButton('Send by text', 'sms')}
          {sendButton('Send by email', 'email')}
        </Row>
      )}
      <Row>
        <Column fill>
          <Button kind="secondary" label="Copy link" icon="copy-outline" onPress={copy} compact />
        </Column>
        <Column fill>
          <Button
            kind="secondary"
            label="Open link"
            icon="open-outline"
            disabled={!isOnline}
            onPress={visit.run}
            compact
          />
        </Column>
      </Row>
    </Column>
  );
}
