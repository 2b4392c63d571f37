import { PaymentLinkDetails } from '@/components/payments/PaymentLinkDetails';
import { Loaded, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { usePaymentLink } from '@/hooks/usePaymentLinks';

export function PaymentLinkScreen({ route }: ScreenProps<'PaymentLinkDetail'>) {
  return (
    <Screen title="Payment link">
      <Loaded noun="payment link" source={usePaymentLink(route.params.paymentLinkId)}>
        {(link) => <PaymentLinkDetails link={link} />}
      </Loaded>
    </Screen>
  );
}
