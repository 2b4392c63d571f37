import { ContactField } from '@/components/contacts/ContactField';
import { PaymentsSetupNote } from '@/components/payments/PaymentsSetupNote';
import { FormScreen, SelectField, TextField } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { currencyChoices } from '@/domain/core/currencies';
import { formatMoney, parseAmount } from '@/domain/payments/money';
import { useIsOnline } from '@/hooks/core/useStore';
import { usePaymentsReadiness } from '@/hooks/usePaymentAccount';
import { usePaymentLinkForm } from '@/hooks/usePaymentLinks';

export function NewPaymentLinkScreen({ route }: ScreenProps<'NewPaymentLink'>) {
  const isOnline = useIsOnline();
  const readiness = usePaymentsReadiness() ?? 'ready';
  const form = usePaymentLinkForm(route.params.contactId ?? null);
  const amount = parseAmount(form.values.amount, form.values.currency);
  const contact = form.field('contactId');
  return (
    <FormScreen
      title="New payment link"
      form={form}
      saveLabel="Create link"
      saveDisabled={!isOnline}
    >
      {readiness !== 'ready' && <PaymentsSetupNote problem={readiness} />}
      <TextField
        label="Amount"
        kind="amount"
        hint={'problem' in amount ? 'The total, with any tax' : `They pay ${formatMoney(amount)}`}
        {...form.field('amount')}
      />
      <SelectField label="Currency" options={currencyChoices()} {...form.field('currency')} />
      <TextField
        label="Description"
        placeholder="Deposit, invoice number…"
        hint="The customer sees this when they pay."
        {...form.field('description')}
      />
      <ContactField
        label="Contact"
        hint="Without one, you can still copy the link."
        nobody={{ label: 'No contact', onPick: () => contact.onChange(null) }}
        {...contact}
      />
    </FormScreen>
  );
}
