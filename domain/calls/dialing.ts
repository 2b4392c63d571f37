import { formatPhone, formatWhileTyping, parsePhone } from '@/domain/core/phone';

const MAX_KEYS = 20;
const MORE_THAN_A_NUMBER = /[^\d+()\s./-]/;

function keysIn(text: string): string {
  return text.replace(/[^\d+]/g, '').slice(0, MAX_KEYS);
}

/** What the dialer shows once its text has been changed from `before` to `typed`. */
export function afterTyping(before: string, typed: string, country: string): string {
  // The digits of a pasted "ext. 12" are no part of the number.
  const pasted = MORE_THAN_A_NUMBER.test(typed) && parsePhone(typed, country);
  if (pasted) return formatPhone(pasted, country);

  // Deleting a bracket or a dash would only bring it back, so the digit before it goes too.
  const keys = keysIn(typed);
  const lostOnlyPunctuation = typed === before.slice(0, -1) && keys === keysIn(before);
  return formatWhileTyping(lostOnlyPunctuation ? keys.slice(0, -1) : keys, country);
}
