import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';

import { paymentLinkSchema } from '@/domain/payments/callables';
import { paymentLinksQuery } from '@/domain/payments/queries';
import type { PaymentLink, PaymentStatus } from '@/domain/payments/types';
import { paymentWording } from '@/domain/payments/wording';
import type { LinkChannel } from '@/domain/sales/linkMessage';
import { copyText } from '@/services/clipboard';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useDocument } from './core/useDocument';
import { useKeptState } from './core/useKeptState';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useLinkMessageForm } from './useLinkMessageForm';

export function usePaymentLink(paymentLinkId: string) {
  return useDocument('paymentLinks', paymentLinkId);
}

export function usePaymentLinkList() {
  const [status, setStatus] = useKeptState<PaymentStatus | null>('payments.status', null);
  return { links: useList(paymentLinksQuery(status)), status, setStatus };
}

export function usePaymentLinkForm(contactId: string | null) {
  const call = useServer();
  const navigator = useNavigator();
  const { currency } = useSession().workspace;
  const [paymentLinkId] = useState(newId);
  const initial = { amount: '', currency, description: '', contactId };
  return useSchemaForm(paymentLinkSchema, initial, async (terms) => {
    await call('createPaymentLink', { paymentLinkId, ...terms });
    navigator.replace('PaymentLinkDetail', { paymentLinkId });
  });
}

export function usePaymentLinkActions({ providerUrl }: PaymentLink) {
  return {
    copy: () => copyText('Link', providerUrl),
    visit: useAction(() => openBrowserAsync(providerUrl)),
  };
}

export function useSendPaymentLink(link: PaymentLink, channel: LinkChannel) {
  const call = useServer();
  const navigator = useNavigator();
  return useLinkMessageForm({
    contactId: link.contactId,
    channel,
    wording: paymentWording(link),
    async send(message, { sendId }) {
      await call('sendPaymentLink', { paymentLinkId: link.id, messageId: sendId, ...message });
      navigator.back();
      showDone('The link is on its way');
    },
  });
}
