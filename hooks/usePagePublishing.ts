import { useState } from 'react';

import { Refusal } from '@/domain/core/refusal';
import { problemsOf, type Problem } from '@/domain/pages/problems';
import type { Page, PageContent } from '@/domain/pages/types';

import { useAction } from './core/useAction';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import type { DraftHandle } from './useDrafts';

type Outcome = { kind: 'unfinished' } | { kind: 'live'; slug: string };

/** The editor's Publish: it ends either in a list of what to mend or in the page's link. */
export function usePagePublishing(draft: DraftHandle<'pages'>, page: Page) {
  const call = useServer();
  const { country } = useSession().workspace;
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [hasTried, setHasTried] = useState(false);
  const [taken, setTaken] = useState<{ slug: string; message: string } | null>(null);

  const publish = useAction(async (content: PageContent) => {
    setHasTried(true);
    if (problemsOf(content, country).length > 0) return setOutcome({ kind: 'unfinished' });
    await draft.flush();
    try {
      const { slug } = await call('publishPage', { pageId: page.id });
      setHasTried(false);
      setTaken(null);
      setOutcome({ kind: 'live', slug });
    } catch (error) {
      if (!(error instanceof Refusal && error.details.field === 'slug')) throw error;
      setTaken({ slug: content.slug, message: error.message });
      setOutcome({ kind: 'unfinished' });
    }
  });

  // Only the server knows whether a slug is free.
  const slugProblems: Problem[] =
    taken?.slug === page.content.slug
      ? [{ block: null, field: 'slug', message: taken.message }]
      : [];

  return { publish, outcome, dismiss: () => setOutcome(null), hasTried, slugProblems };
}

export type PagePublishing = ReturnType<typeof usePagePublishing>;
