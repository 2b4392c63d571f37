import type { Look } from '@/domain/pages/types';

import { BASE_CSS } from './base';
import { bold } from './bold';
import { editorial } from './editorial';
import { fresh } from './fresh';
import type { LookStyle } from './look';

export const LOOK_STYLES: Record<Look, LookStyle> = { fresh, editorial, bold };

export function styleSheetOf(look: Look, brandColor: string): string {
  const { colorsFor, css } = LOOK_STYLES[look];
  const colors = Object.entries(colorsFor(brandColor)).map(([name, value]) => `--${name}:${value}`);
  return `:root{${colors.join(';')}}${BASE_CSS}${css}`;
}
