import { PREVIEW_FLAG } from '@/domain/pages/address';
import { renderPage } from '@/site/pages/page';

import { Changes } from '../core/changes';
import { isFromPerson, sendPage } from '../core/http';
import { logFailure } from '../core/log';
import { stageTallies } from './tallies';
import { sceneOf, sourceOf, type Visit } from './visits';

/** A view that cannot be counted must not cost the visitor their page. */
async function countView({ tenant, current, request }: Visit, source: string | null) {
  if (!isFromPerson(request) || request.query[PREVIEW_FLAG] !== undefined) return;
  const changes = new Changes();
  stageTallies(tenant, changes, { pageId: current.pageId, source }, { views: 1 });
  await changes.commit(tenant).catch((error: unknown) => logFailure('A view was lost', error));
}

export async function showPage(visit: Visit) {
  const { tenant, current, response } = visit;
  const trafficSource = sourceOf(visit);
  // Counted before the answer, after which Cloud Functions may pause the instance.
  const [scene] = await Promise.all([sceneOf(tenant, current), countView(visit, trafficSource)]);
  const formState = { version: current.number, trafficSource, typed: {}, errors: {} };
  sendPage(response, renderPage({ ...scene, formState }));
}
