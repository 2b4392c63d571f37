import { LinkMessageFields } from '@/components/sales/LinkMessageFields';
import { FormScreen, LoadedScreen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { PaymentLink } from '@/domain/payments/types';
import type { LinkChannel } from '@/domain/sales/linkMessage';
import { useIsOnline } from '@/hooks/core/useStore';
import { usePaymentLink, useSendPaymentLink } from '@/hooks/usePaymentLinks';

const TITLE = 'Send payment link';

function SendForm({ link, channel }: { link: PaymentLink; channel: LinkChannel }) {
  const isOnline = useIsOnline();
  const message = useSendPaymentLink(link, channel);
  return (
    <FormScreen
      title={TITLE}
      subtitle={link.contactName}
      form={message.form}
      saveLabel="Send link"
      saveDisabled={!isOnline || message.blockedReason !== null}
    >
      <LinkMessageFields message={message} />
    </FormScreen>
  );
}

export function SendPaymentLinkScreen({ route }: ScreenProps<'SendPaymentLink'>) {
  const { paymentLinkId, channel } = route.params;
  return (
    <LoadedScreen title={TITLE} noun="payment link" source={usePaymentLink(paymentLinkId)}>
      {(link) => <SendForm link={link} channel={channel} />}
    </LoadedScreen>
  );
}
