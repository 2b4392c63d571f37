import { capitalize } from '@/domain/core/text';

import type { PageContent } from './types';

// [your town], but not the label of a [link](…). A page has no contact to fill {{name}} from.
const BLANK = /\[[^[\]\n]{1,120}\](?!\()|\{\{[^{}\n]{1,60}\}\}/g;

// Addresses may hold square brackets of their own.
const NOT_PROSE = ['target', 'url', 'redirectUrl'];

export function blanksIn(text: string): string[] {
  return text.match(BLANK) ?? [];
}

function mapProse(content: PageContent, change: (text: string) => string): PageContent {
  return JSON.parse(JSON.stringify(content), (key, value: unknown) =>
    typeof value === 'string' && !NOT_PROSE.includes(key) ? change(value) : value,
  );
}

/** Each blank that a template left in the page, once. */
export function blanksOf(content: PageContent): string[] {
  const blanks = new Set<string>();
  mapProse(content, (text) => {
    for (const blank of blanksIn(text)) blanks.add(blank);
    return text;
  });
  return [...blanks];
}

/** Puts each answer wherever its blank is. A blank with no answer stays. */
export function fillBlanks(content: PageContent, answers: Record<string, string>): PageContent {
  if (!Object.values(answers).some((answer) => answer.trim())) return content;
  return mapProse(content, (text) =>
    text.replace(BLANK, (blank) => answers[blank]?.trim() || blank),
  );
}

/** "Your town" for "[your town]". */
export function blankLabel(blank: string): string {
  const words = blank.replace(/[[\]{}]|\|.*/g, '').replaceAll('_', ' ');
  return capitalize(words);
}
