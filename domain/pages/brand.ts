import { object } from 'yup';

import { lineField, optionalIdField, webLinkField } from '@/domain/core/fields';

/** Colours to start from. A business can type any other. */
export const BRAND_COLORS = {
  Fern: '#346556',
  Teal: '#0f766e',
  Ocean: '#1d4ed8',
  Navy: '#1e2a5a',
  Violet: '#6d28d9',
  Berry: '#be185d',
  Brick: '#b5391f',
  Tangerine: '#f97316',
  Sunflower: '#facc15',
  Lime: '#a3e635',
  Cocoa: '#6b4a35',
  Charcoal: '#27272a',
};

/** "#1D4ED8", "1d4ed8" or "#14d" as `#rrggbb`, or null if it is no colour. */
export function parseColor(typed: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(typed.trim().toLowerCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export const brandSchema = object({
  color: lineField(20)
    .transform((typed: unknown) => parseColor(String(typed)) ?? typed)
    .test('color', 'Enter a color code like #346556', (color) => parseColor(color) !== null),
  logoImageId: optionalIdField(),
  privacyUrl: webLinkField(),
});
