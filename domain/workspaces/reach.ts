import { countriesOfPhone } from '@/domain/core/phone';
import { countryName } from '@/domain/core/places';

import type { SendingLimits } from './types';

/** Why the workspace may not text or call this number, or null if it may. */
export function whyOutOfReach(phone: string, limits: SendingLimits): string | null {
  const countries = countriesOfPhone(phone);
  if (countries.some((country) => limits.countries.includes(country))) return null;
  const place = countries[0] ? countryName(countries[0]) : 'this number';
  return `Texts and calls to ${place} are not enabled for this workspace`;
}
