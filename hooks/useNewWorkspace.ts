import { getCalendars, getLocales } from 'expo-localization';

import { isCurrency } from '@/domain/core/currencies';
import { isCountry, isTimeZone } from '@/domain/core/places';
import { newWorkspaceSchema } from '@/domain/workspaces/callables';

import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';

function guessFromDevice() {
  const [{ regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    name: '',
    country: regionCode && isCountry(regionCode) ? regionCode : 'US',
    currency: currencyCode && isCurrency(currencyCode) ? currencyCode : 'USD',
    timezone: timeZone && isTimeZone(timeZone) ? timeZone : '',
  };
}

export function useNewWorkspaceForm() {
  const call = useServer();
  return useSchemaForm(newWorkspaceSchema, guessFromDevice(), (details) =>
    call('createWorkspace', details),
  );
}
