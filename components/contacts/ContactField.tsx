import { useState } from 'react';

import { PickerField, PickerSheet, type Option, type PickerFieldProps } from '@/components/ui';
import { useFormat } from '@/hooks/core/useFormat';
import { useContact, useContactSearch } from '@/hooks/useContacts';

interface ContactPickerProps {
  title: string;
  value?: string | null;
  onPick: (contactId: string) => unknown;
  onClose: () => void;
  /** Adds a first row for choosing no contact. */
  nobody?: { label: string; onPick: () => unknown };
}

export function ContactPicker({ onPick, nobody, ...sheet }: ContactPickerProps) {
  const [search, setSearch] = useState('');
  const contacts = useContactSearch(search);
  const format = useFormat();
  const options: Option<string | null>[] = (contacts.value ?? []).map(
    ({ id, name, phone, email }) => ({
      value: id,
      label: name,
      detail: [phone && format.phone(phone), email].filter(Boolean).join(' · '),
    }),
  );
  return (
    <PickerSheet
      {...sheet}
      source={contacts}
      options={nobody && !search ? [{ value: null, label: nobody.label }, ...options] : options}
      onPick={(contactId) => (contactId ? onPick(contactId) : nobody?.onPick())}
      search={{ value: search, onChange: setSearch }}
      emptyTitle="No contacts yet"
    />
  );
}

interface ContactFieldProps extends PickerFieldProps, Pick<ContactPickerProps, 'nobody'> {
  value: string | null;
  onChange: (contactId: string) => unknown;
}

export function ContactField({ value, onChange, nobody, ...field }: ContactFieldProps) {
  return (
    <PickerField
      placeholder={nobody?.label ?? 'Choose a contact'}
      {...field}
      text={useContact(value).value?.name}
      renderPicker={(close) => (
        <ContactPicker
          title={field.label}
          value={value}
          nobody={nobody}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}
