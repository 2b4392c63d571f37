import { useState } from 'react';

import { PickerField, PickerSheet, type PickerFieldProps } from '@/components/ui';
import { useFormat } from '@/hooks/core/useFormat';
import { useContact, useContactSearch } from '@/hooks/useContacts';

interface ContactPickerProps {
  title: string;
  value?: string;
  onPick: (contactId: string) => unknown;
  onClose: () => void;
}

export function ContactPicker(sheet: ContactPickerProps) {
  const [search, setSearch] = useState('');
  const contacts = useContactSearch(search);
  const format = useFormat();
  const options = (contacts.value ?? []).map(({ id, name, phone, email }) => ({
    value: id,
    label: name,
    detail: [phone && format.phone(phone), email].filter(Boolean).join(' · '),
  }));
  return (
    <PickerSheet
      {...sheet}
      source={contacts}
      options={options}
      search={{ value: search, onChange: setSearch }}
      emptyTitle="No contacts yet"
    />
  );
}

interface ContactFieldProps extends PickerFieldProps {
  value: string | null;
  onChange: (contactId: string) => unknown;
}

export function ContactField({ value, onChange, ...field }: ContactFieldProps) {
  return (
    <PickerField
      placeholder="Choose a contact"
      {...field}
      text={useContact(value).value?.name}
      renderPicker={(close) => (
        <ContactPicker
          title={field.label}
          value={value ?? undefined}
          onPick={onChange}
          onClose={close}
        />
      )}
    />
  );
}
