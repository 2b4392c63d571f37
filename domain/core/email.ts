import { string } from 'yup';

import { tidyLine } from './text';

const emailSchema = string()
  .required()
  .max(254)
  .email()
  .matches(/\.[a-z][a-z0-9-]+$/);

/** An address as people paste it ("Ann <Ann@X.com>", "mailto:…"), or null if it is none. */
export function parseEmail(typed: string): string | null {
  const line = tidyLine(typed).toLowerCase();
  const address = (/^[^<>]*<([^<>]+)>$/.exec(line)?.[1] ?? line)
    .replace(/^mailto:/, '')
    .replace(/[.,;]$/, '')
    .trim();
  return emailSchema.isValidSync(address) ? address : null;
}
