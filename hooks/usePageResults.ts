import { formatCount } from '@/domain/core/text';
import { dayOf, type Instant } from '@/domain/core/time';
import { pageDaysQuery, pageSourcesQuery, submissionsQuery } from '@/domain/pages/queries';
import { chartDays, MAX_EXPORTED, type Counts } from '@/domain/pages/results';
import type { Submission } from '@/domain/pages/types';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useDocument } from './core/useDocument';
import { useNow } from './core/useFormat';
import { useList } from './core/useList';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useCsvExport } from './useCsvExport';

const NO_VISITS: Counts = { views: 0, signUps: 0 };

/** Undefined while loading. */
export function usePageTotals(pageId: string): Counts | undefined {
  const { value } = useDocument('pageStats', pageId);
  return value === null ? NO_VISITS : value;
}

/** The chart's days, ending today unless `until` is given. */
export function usePageDays(pageId: string, until?: Instant) {
  const now = useNow();
  const lastDay = dayOf(until ?? now, useSession().workspace.timezone);
  const tallies = useList(pageDaysQuery(pageId, lastDay));
  return { ...tallies, value: tallies.value && chartDays(tallies.value, lastDay) };
}

export function usePageSources(pageId: string) {
  return useList(pageSourcesQuery(pageId));
}

export function useSubmissionList(pageId: string, pageTitle: string) {
  const call = useServer();
  const count = usePageTotals(pageId)?.signUps;
  const exportCsv = useCsvExport(`${pageTitle} sign-ups`, async () => {
    const csv = await call('exportSubmissions', { pageId });
    if (count && count > MAX_EXPORTED) showDone(`Exported the newest ${formatCount(MAX_EXPORTED)}`);
    return csv;
  });
  return { submissions: useList(submissionsQuery(pageId)), count, exportCsv };
}

export function useSubmission(submissionId: string) {
  return useDocument('submissions', submissionId);
}

/** The phone or email that a submission gave and its contact still lacks. */
export function useOfferedAddresses(submission: Submission) {
  const call = useServer();
  const contact = useDocument('contacts', submission.contactId).value;
  const offered = (['phone', 'email'] as const).filter(
    (field) => submission[field] && contact?.[field] === null && contact.deletedAt === null,
  );
  const accept = useAction(async (field: 'phone' | 'email') => {
    await call('acceptSubmittedAddress', { submissionId: submission.id, field });
    showDone('Added to the contact');
  });
  return { offered, accept };
}
