import { FieldValue } from 'firebase-admin/firestore';

import { dayOf } from '@/domain/core/time';
import type { Counts } from '@/domain/pages/results';

import type { Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';

/**
 * Adds to a page's results: in all, today and for the source. Visitors choose the source, so each
 * has a document of its own, and no number of them can fill one up.
 */
export function stageTallies(
  tenant: Tenant,
  changes: Changes,
  { pageId, source }: { pageId: string; source: string | null },
  { views = 0, signUps = 0 }: Partial<Counts>,
) {
  const day = dayOf(tenant.now(), tenant.workspace.timezone);
  const dayId = idFrom(pageId, day);
  const sourceId = idFrom(pageId, source ?? '');
  const added = {
    pageId,
    views: FieldValue.increment(views),
    signUps: FieldValue.increment(signUps),
  };
  changes.merge(doc(tenant, 'pageStats', pageId), { ...added, id: pageId });
  changes.merge(doc(tenant, 'pageDays', dayId), { ...added, id: dayId, day });
  changes.merge(doc(tenant, 'pageSources', sourceId), { ...added, id: sourceId, source });
}
