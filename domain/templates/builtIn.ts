import { EMAILS } from './emails';
import { PAGE_TEXTS } from './pageTexts';
import { TEXTS } from './texts';
import type { CopyKind, CopyTemplate } from './types';

type Words = Pick<CopyTemplate, 'name' | 'subject' | 'body'>;

function builtIn(kind: CopyKind, library: Record<string, Words>): CopyTemplate[] {
  return Object.entries(library).map(([key, words]) => ({
    ...words,
    id: `${kind}-${key}`,
    kind,
    ownerId: null,
  }));
}

export const BUILT_IN_COPY = [
  ...builtIn('email', EMAILS),
  ...builtIn('sms', TEXTS),
  ...builtIn('page', PAGE_TEXTS),
];
