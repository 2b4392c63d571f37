import { getAllCountries, getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import { isSupportedCountry } from 'libphonenumber-js';

export function isTimeZone(name: string): boolean {
  return Boolean(getTimezone(name));
}

/** Devices still report retired names such as Asia/Calcutta. */
export function currentZoneName(name: string): string {
  const zone = getTimezone(name);
  return zone?.deprecated && zone.aliasOf ? zone.aliasOf : name;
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

export function zoneChoices() {
  return Object.values(getAllTimezones())
    .filter((zone) => zone.countries.length > 0 || zone.name === 'Etc/UTC')
    .map((zone) => ({
      value: String(zone.name),
      label: zoneCity(zone.name),
      detail: [`UTC${zone.utcOffsetStr}`, ...zone.countries.map(countryName)].join(' · '),
    }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}
