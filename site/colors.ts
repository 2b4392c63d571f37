import { darken, getContrast, lighten, toHex } from 'color2k';

/** WCAG AA for body text. */
const MIN_CONTRAST = 4.5;

/** Black or white, whichever reads better on `background`. One of the two always passes AA. */
export function inkOn(background: string): string {
  return getContrast('#ffffff', background) >= MIN_CONTRAST ? '#ffffff' : '#000000';
}

/** `color`, darkened or lightened just enough to be read as text on `background`. */
export function readableOn(background: string, color: string, contrast = MIN_CONTRAST): string {
  const ink = inkOn(background);
  const shift = ink === '#ffffff' ? lighten : darken;
  for (let amount = 0; amount < 1; amount += 0.03) {
    const candidate = amount === 0 ? color : toHex(shift(color, amount));
    if (getContrast(candidate, background) >= contrast) return candidate;
  }
  return ink;
}
