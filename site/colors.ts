import { darken, getContrast, lighten, parseToRgba, toHex } from 'color2k';

/** WCAG AA for body text. */
const MIN_CONTRAST = 4.5;
// Against white. Below the first a colour is all but white, and from the second it is a mid-tone.
const PALE_CONTRAST = 1.2;
const MID_TONE_CONTRAST = 3;
const MAX_GREY_SPREAD = 24;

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

/** Whether it is black, white or a grey, with no hue to speak of. */
export function isNeutral(color: string): boolean {
  const channels = parseToRgba(color).slice(0, 3);
  return Math.max(...channels) - Math.min(...channels) <= MAX_GREY_SPREAD;
}

/** The brand as a ground for text. Black on a mid-tone passes AA yet reads badly, so it is deepened. */
export function groundOf(brand: string): string {
  return getContrast(brand, '#ffffff') >= MID_TONE_CONTRAST ? readableOn('#ffffff', brand) : brand;
}

/** A button on a light page. A white one would pass for a field, so it takes the page's ink. */
export function buttonColorsOf(brand: string, ink: string) {
  const isWhite = isNeutral(brand) && getContrast(brand, '#ffffff') < PALE_CONTRAST;
  const button = isWhite ? ink : groundOf(brand);
  return { button, onButton: inkOn(button) };
}
