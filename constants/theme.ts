import { Platform, type TextStyle } from 'react-native';

const lightPalette = {
  primary: '#346556',
  onPrimary: '#FFFFFF',
  tint: '#EAF4EE',
  page: '#F4F7F5',
  card: '#FFFFFF',
  border: '#E5ECE9',
  outline: '#7F8C87',
  track: '#E7EDEA',
  thumb: '#FFFFFF',
  text: '#0D0F0E',
  softText: '#3A4844',
  muted: '#5C6662',
  danger: '#B91C1C',
  backdrop: 'rgba(13, 15, 14, 0.45)',
  hero: '#346556',
  onHero: '#FFFFFF',
  onHeroSoft: '#DCEBE3',
  heroRing: 'rgba(255, 255, 255, 0.08)',
  bar: '#1C1C1E',
  onBar: '#FFFFFF',
  onBarSoft: '#A9AFAC',
  barAccent: '#8FD3B8',
  /** A QR code must be dark on light to scan, whatever the theme. */
  codeInk: '#000000',
  codePaper: '#FFFFFF',
  tones: {
    green: { ink: '#15803D', fill: '#DCFCE7' },
    blue: { ink: '#1D4ED8', fill: '#DBEAFE' },
    red: { ink: '#B91C1C', fill: '#FEE2E2' },
    amber: { ink: '#92400E', fill: '#FEF3C7' },
    grey: { ink: '#3A4844', fill: '#E7EDEA' },
    brand: { ink: '#204036', fill: '#DDECE3' },
  },
};

export type Palette = typeof lightPalette;
export type Tone = keyof Palette['tones'];
/** A colour of the palette, or the ink of a tone. */
export type ColorName = Exclude<keyof Palette, 'tones'> | Tone;

const darkPalette: Palette = {
  ...lightPalette,
  primary: '#7CC4A8',
  onPrimary: '#0B1F18',
  tint: '#1F332C',
  page: '#101413',
  card: '#1A201E',
  border: '#2A3330',
  outline: '#74827C',
  track: '#242C29',
  thumb: '#3A4541',
  text: '#F1F5F3',
  softText: '#CBD5D1',
  muted: '#A0ACA7',
  danger: '#FCA5A5',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  hero: '#204036',
  bar: '#2C2C2E',
  tones: {
    green: { ink: '#86EFAC', fill: '#14351F' },
    blue: { ink: '#A5C4FD', fill: '#182A52' },
    red: { ink: '#FCA5A5', fill: '#451717' },
    amber: { ink: '#FCD34D', fill: '#3D2B0B' },
    grey: { ink: '#CBD5D1', fill: '#2A3330' },
    brand: { ink: '#B5E2CF', fill: '#24423A' },
  },
};

export const palettes = { light: lightPalette, dark: darkPalette };

function isTone(name: ColorName): name is Tone {
  return name in lightPalette.tones;
}

export function colorOf(palette: Palette, name: ColorName): string {
  return isTone(name) ? palette.tones[name].ink : palette[name];
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, card: 14, sheet: 24, round: 999 } as const;

export const size = {
  touch: 44,
  input: 48,
  createButton: 56,
  pillBar: 62,
  pillBarInset: 14,
  rail: 88,
  sidebar: 220,
  listPane: 360,
  narrowListPane: 320,
  sheet: 560,
  column: 720,
  /** From this width on there is a sidebar, a list pane and a detail pane. */
  tablet: 768,
  /** From this width on the sidebar is more than an icon rail. */
  wideTablet: 1024,
} as const;

const serif = Platform.select({ android: 'serif', default: 'Georgia' });

export const typography = {
  display: { fontFamily: serif, fontSize: 34, lineHeight: 41, fontWeight: '700' },
  wordmark: { fontFamily: serif, fontSize: 23, lineHeight: 30, fontWeight: '700' },
  figure: { fontSize: 38, lineHeight: 46, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  capitals: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '800',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
