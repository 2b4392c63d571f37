import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { isCurrency } from '@/domain/core/currencies';
import { currencyField, idField, lineField, optionalIdField } from '@/domain/core/fields';
import { linkMessageSchema } from '@/domain/sales/linkMessage';

import { parseAmount } from './money';
import type { PaymentsReadiness } from './types';

const MAX_AMOUNT_LENGTH = 40;

/** An amount as it was typed, checked against the `currency` field beside it. */
function amountField() {
  return lineField(MAX_AMOUNT_LENGTH)
    .required('Enter an amount')
    .test('amount', (typed, { parent: { currency }, createError }) => {
      const failsAnotherCheck = !typed || typed.length > MAX_AMOUNT_LENGTH || !isCurrency(currency);
      if (failsAnotherCheck) return true;
      const amount = parseAmount(typed, currency);
      return 'problem' in amount ? createError({ message: amount.problem }) : true;
    });
}

export const paymentLinkSchema = object({
  amount: amountField(),
  currency: currencyField(),
  description: lineField(200).required('Say what the payment is for'),
  contactId: optionalIdField(),
});

export const paymentCallables = {
  getPaymentsReadiness: { access: 'member', input: object(), output: returns<PaymentsReadiness>() },
  connectPaymentAccount: {
    access: 'owner',
    input: object(),
    output: returns<{ setupUrl: string }>(),
  },
  disconnectPaymentAccount: { access: 'owner', input: object(), output: returns() },
  createPaymentLink: {
    access: 'member',
    input: paymentLinkSchema.shape({ paymentLinkId: idField() }),
    output: returns(),
  },
  sendPaymentLink: {
    access: 'member',
    input: linkMessageSchema.shape({ paymentLinkId: idField(), messageId: idField() }),
    output: returns(),
  },
} as const satisfies CallableList;
