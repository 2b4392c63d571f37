import { phoneSpellings } from '@/domain/core/phone';
import { fold, tidyLine } from '@/domain/core/text';

import type { ContactAddress } from './types';

const MAX_KEY_LENGTH = 40;
const SUBSCRIBER_DIGITS = 7;
const LAST_DIGITS = 4;

interface Searchable {
  name: string;
  phone: string | null;
  email: string | null;
  otherAddresses?: ContactAddress[];
}

function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Letters and digits only, so that "O'Neil", "o neil" and "(415) 555" need no special cases. */
function squeeze(text: string): string[] {
  return [...wordsOf(text).join('')].slice(0, MAX_KEY_LENGTH);
}

function prefixesOf(text: string): string[] {
  const characters = squeeze(text);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

function spellingsOf({ channel, value }: ContactAddress): string[] {
  if (channel === 'messenger') return [];
  if (channel === 'email') return [value];
  return [...phoneSpellings(value), value.slice(-SUBSCRIBER_DIGITS), value.slice(-LAST_DIGITS)];
}

/** Every start of the name from any word on, of each email, and of each phone however spelled. */
export function searchKeysOf({ name, phone, email, otherAddresses = [] }: Searchable): string[] {
  const words = wordsOf(name);
  const [first = '', ...rest] = words;
  const last = rest.pop() ?? '';
  const texts = [
    ...words.map((_, index) => words.slice(index).join('')),
    // "Mary Jane Smith" is also found as "Mary Smith" and as "Smith, Mary Jane".
    first + last,
    last + first + rest.join(''),
    email ?? '',
    ...(phone ? spellingsOf({ channel: 'sms', value: phone }) : []),
    ...otherAddresses.flatMap(spellingsOf),
  ];
  return [...new Set(texts.flatMap(prefixesOf))];
}

/** The one key to look up for what was typed into a search field, or null if nothing was. */
export function searchKeyFor(typed: string): string | null {
  const withoutDiallingHints = tidyLine(typed)
    .replace(/^00(?=[1-9][\d\s().-]{5})/, '')
    .replace('(0)', '');
  return squeeze(withoutDiallingHints).join('') || null;
}
