import { PREVIEW_FLAG } from '@/domain/pages/address';
import { renderPage } from '@/site/pages/page';

import { isFromPerson, sendPage } from '../core/http';
import { logFailure } from '../core/log';
import { addView } from './tallies';
import { sceneOf, sourceOf, type Visit } from './visits';

/** A view that cannot be counted must not cost the visitor their page. */
async function countView({ tenant, current, request }: Visit, source: string | null) {
  if (!isFromPerson(request) || request.query[PREVIEW_FLAG] !== undefined) return;
  await addView(tenant, { pageId: current.pageId, source }).catch((error: unknown) =>
    logFailure('A view was lost', error),
  );
}

async function drawPage({ tenant, current }: Visit, trafficSource: string | null) {
  const formState = { version: current.number, trafficSource, typed: {}, errors: {} };
  return renderPage({ ...(await sceneOf(tenant, current)), formState });
}

export async function showPage(visit: Visit) {
  const source = sourceOf(visit);
  // Counted before the answer, after which Cloud Functions may pause the instance.
  const [page] = await Promise.all([drawPage(visit, source), countView(visit, source)]);
  sendPage(visit.response, page);
}
