import { FieldValue } from 'firebase-admin/firestore';

import { dayOf } from '@/domain/core/time';
import type { Counts } from '@/domain/pages/results';

import { atomically, type Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { inTurn } from '../core/turns';

interface Traffic {
  pageId: string;
  source: string | null;
}

const waitingViews = new Map<string, { views: number; counted: Promise<void> }>();

/**
 * Adds to a page's results: in all, today and for the source. Visitors choose the source, so each
 * has a document of its own, and no number of them can fill one up.
 */
export function stageTallies(
  tenant: Tenant,
  changes: Changes,
  { pageId, source }: Traffic,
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

/** Views that arrive during a commit share the next, so a crowd does not queue on one document. */
export function addView(tenant: Tenant, traffic: Traffic): Promise<void> {
  const key = idFrom(tenant.workspace.id, traffic.pageId, traffic.source ?? '');
  function commitWaiting() {
    const views = waitingViews.get(key)?.views;
    waitingViews.delete(key);
    return atomically(tenant, (changes) => stageTallies(tenant, changes, traffic, { views }));
  }
  const { views = 0, counted = inTurn(key, commitWaiting) } = waitingViews.get(key) ?? {};
  waitingViews.set(key, { views: views + 1, counted });
  return counted;
}
