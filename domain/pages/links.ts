import { parseEmail } from '@/domain/core/email';
import { parseWebLink } from '@/domain/core/link';
import { parsePhone } from '@/domain/core/phone';

import type { BlockOf } from './types';

export const FORM_ANCHOR = 'sign-up';

function mailLink(typed: string): string | null {
  const email = parseEmail(typed);
  return email && `mailto:${email}`;
}

/** Where a link in a text leads, or null unless that is the web, an email address or a phone. */
export function parseTextLink(typed: string): string | null {
  return /^tel:\+?[\d.-]{3,20}$/.test(typed) ? typed : (parseWebLink(typed) ?? mailLink(typed));
}

/** Where a button leads, or null while its target cannot be read. */
export function buttonLinkOf(
  { action, target }: Pick<BlockOf<'button'>, 'action' | 'target'>,
  country: string,
): string | null {
  switch (action) {
    case 'form':
      return `#${FORM_ANCHOR}`;
    case 'link':
      return parseWebLink(target);
    case 'email':
      return mailLink(target);
    case 'call': {
      const phone = parsePhone(target, country);
      return phone && `tel:${phone}`;
    }
  }
}
