import { Refusal } from '@/domain/core/refusal';
import type { PageVersion } from '@/domain/pages/types';

import type { Changes } from '../core/changes';
import { collection, doc, read } from '../core/documents';
import type { Tenant } from '../core/server';

export async function isSlugTaken(tenant: Tenant, slug: string): Promise<boolean> {
  return (await read(doc(tenant, 'publishedPages', slug))).exists;
}

/**
 * Serves a version at its slug, and redirects the page's older slugs there, along with those of a
 * page that it replaces. A slug is free unless another page is being served at it.
 */
export async function moveAddress(
  tenant: Tenant,
  changes: Changes,
  version: PageVersion,
  replacedPageId?: string,
) {
  const { pageId, content } = version;
  const { slug } = content;
  const pageIds = replacedPageId ? [pageId, replacedPageId] : [pageId];
  const [wanted, held] = await Promise.all([
    read(doc(tenant, 'publishedPages', slug)),
    collection(tenant, 'publishedPages').where('pageId', 'in', pageIds).get(),
  ]);

  const rival = wanted.data()?.version;
  if (rival && !pageIds.includes(rival.pageId)) {
    const message = `The page “${rival.content.title}” already has this address`;
    throw new Refusal('already-exists', message, { field: 'slug', relatedId: rival.pageId });
  }
  changes.setSeen(wanted, { id: slug, pageId, slug, version });
  for (const old of held.docs) {
    if (old.id !== slug) changes.updateSeen(old, { pageId, slug, version: null });
  }
}

export function closeAddress(tenant: Tenant, changes: Changes, slug: string) {
  changes.update(doc(tenant, 'publishedPages', slug), { version: null });
}
