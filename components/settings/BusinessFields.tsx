import { useMemo } from 'react';

import { Column, SelectField, TextField } from '@/components/ui';
import { currencyChoices } from '@/domain/core/currencies';
import { countryChoices, zoneChoices } from '@/domain/core/places';
import type { FieldProps } from '@/hooks/core/useSchemaForm';

interface Props {
  field: (name: 'name' | 'country' | 'timezone' | 'currency') => FieldProps<string>;
}

export function BusinessFields({ field }: Props) {
  const [countries, zones, currencies] = useMemo(
    () => [countryChoices(), zoneChoices(), currencyChoices()] as const,
    [],
  );
  return (
    <Column>
      <TextField label="Business name" kind="name" {...field('name')} />
      <SelectField
        label="Country"
        hint="Phone numbers from here need no country code."
        options={countries}
        {...field('country')}
      />
      <SelectField label="Time zone" options={zones} {...field('timezone')} />
      <SelectField label="Currency" options={currencies} {...field('currency')} />
    </Column>
  );
}
