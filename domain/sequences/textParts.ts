import { SegmentedMessage } from 'sms-segments-calculator';

import { countOf } from '@/domain/core/text';

const MAX_CHARACTERS_NAMED = 3;

// These look like their cheap twins, or like nothing at all.
const LOOKALIKES: [pattern: RegExp, name: string][] = [
  [/^[‘’]$/, 'a curly apostrophe'],
  [/^[“”]$/, 'a curly quote'],
  [/^[–—]$/, 'a long dash'],
  [/^[\s\u200B-\u200F\u2060]$/, 'a special space'],
];

interface TextSize {
  characters: number;
  parts: number;
  /** The characters outside the SMS alphabet. One is enough to make every part much shorter. */
  costly: string[];
}

export function measureText(text: string): TextSize {
  const message = new SegmentedMessage(text);
  return {
    characters: message.graphemes.length,
    parts: message.segmentsCount,
    costly: [...new Set(message.getNonGsmCharacters())],
  };
}

/** "84 characters · 2 parts. With 🌱 in it, a part holds 70 characters instead of 160." */
export function describeTextSize({ characters, parts, costly }: TextSize): string {
  const size = `${countOf(characters, 'character')} · ${countOf(parts, 'part')}`;
  if (costly.length === 0) return size;
  const names = costly.map((each) => LOOKALIKES.find(([like]) => like.test(each))?.[1] ?? each);
  const named = [...new Set(names)].slice(0, MAX_CHARACTERS_NAMED).join(' and ');
  return `${size}. With ${named} in it, a part holds 70 characters instead of 160.`;
}
