import { getContrast, mix, toHex } from 'color2k';

/** WCAG AA for body text. */
const MIN_CONTRAST = 4.5;

/** Black or white, whichever reads better on `background`. One of the two always passes AA. */
export function inkOn(background: string): string {
  return getContrast('#ffffff', background) >= MIN_CONTRAST ? '#ffffff' : '#000000';
}

/** `color`, darkened or lightened just enough to be read as text on `background`. */
export function readableOn(background: string, color: string): string {
  const ink = inkOn(background);
  for (let weight = 0; weight < 1; weight += 0.05) {
    const candidate = toHex(mix(color, ink, weight));
    if (getContrast(candidate, background) >= MIN_CONTRAST) return candidate;
  }
  return ink;
}
