import {
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import { tidyLine } from './text';

function parse(typed: string, country: string) {
  return parsePhoneNumberFromString(typed, isSupportedCountry(country) ? country : undefined);
}

/** A phone as people type it in `country`, in E.164, or null if it cannot be dialled. */
export function parsePhone(typed: string, country: string): string | null {
  const phone = parse(tidyLine(typed), country);
  return phone?.isPossible() ? phone.number : null;
}

/** The national spelling at home and the international one abroad. */
export function formatPhone(e164: string, homeCountry: string): string {
  const phone = parse(e164, homeCountry);
  if (!phone) return e164;
  const isAtHome = countriesOfPhone(e164).includes(homeCountry);
  return isAtHome ? phone.formatNational() : phone.formatInternational();
}

export function formatWhileTyping(typed: string, country: string): string {
  return formatIncompletePhoneNumber(typed, isSupportedCountry(country) ? country : undefined);
}

/** The number's country, or each that shares its calling code when the number does not tell. */
export function countriesOfPhone(e164: string): string[] {
  return parsePhoneNumberFromString(e164)?.getPossibleCountries() ?? [];
}

/** The digits of each way to write a number: international, national and without a trunk zero. */
export function phoneSpellings(e164: string): string[] {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return [];
  return [e164, phone.formatNational(), phone.nationalNumber].map((spelling) =>
    spelling.replace(/\D/g, ''),
  );
}
