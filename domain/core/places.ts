import { getAllCountries, getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import { isSupportedCountry } from 'libphonenumber-js';

export function isTimeZone(name: string): boolean {
  return Boolean(getTimezone(name));
}

/** "New York" for America/New_York. */
export function zoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function isCountry(code: string): boolean {
  return isSupportedCountry(code);
}

export function countryName(code: string): string {
  return getCountry(code)?.name ?? code;
}

export function countryChoices() {
  return Object.values(getAllCountries())
    .filter((country) => isCountry(country.id))
    .map((country) => ({ value: String(country.id), label: country.name }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}

const CITY_ZONE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/.*[a-z]$/;

/** Aliases are listed too, since someone in Oslo would not look under Berlin. */
export function zoneChoices() {
  return Object.values(getAllTimezones({ deprecated: true }))
    .filter((zone) => CITY_ZONE.test(zone.name) || zone.name === 'UTC')
    .map((zone) => ({
      value: String(zone.name),
      label: zoneCity(zone.name),
      detail: [`UTC${zone.utcOffsetStr}`, ...zone.countries.map(countryName)].join(' · '),
    }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}
