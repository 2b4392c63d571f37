import { getAllTimezones, getTimezone, type Timezone } from 'countries-and-timezones';

const knownZones = new Map<string, string>();

function isKnownHere(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const mainNameOf = (zone: Timezone) => zone.aliasOf ?? zone.name;
const clocksOf = (zone: Timezone) =>
  `${mainNameOf(zone).split('/')[0]} ${zone.utcOffset} ${zone.dstOffset}`;

/** Another name of the same zone, or else a zone with the same clocks on the same continent. */
function standInFor(name: string): string | undefined {
  const zone = getTimezone(name);
  if (!zone) return undefined;
  const all = Object.values(getAllTimezones({ deprecated: true }));
  const aliases = all.filter((other) => mainNameOf(other) === mainNameOf(zone));
  const neighbors = all.filter((other) => clocksOf(other) === clocksOf(zone));
  return [...aliases, ...neighbors].map((other) => other.name).find(isKnownHere);
}

/**
 * The zone under a name that this device knows. Hermes takes its zones from the system, and has
 * refused Asia/Kolkata on iOS and Europe/Kyiv on Android, which list only their older names.
 */
export function knownZone(name: string): string {
  const known = knownZones.get(name) ?? (isKnownHere(name) ? name : standInFor(name)) ?? name;
  knownZones.set(name, known);
  return known;
}
