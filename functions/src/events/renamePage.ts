import { randomUUID } from 'node:crypto';

import type { LiveEvent } from '@/domain/events/types';

import type { Changes } from '../core/changes';
import { doc, exists, read, readExisting } from '../core/documents';
import type { Tenant } from '../core/server';

async function renameLiveVersion(tenant: Tenant, changes: Changes, slug: string, title: string) {
  const address = await readExisting(doc(tenant, 'publishedPages', slug), 'page');
  const served = address.data().version;
  if (!served) return;
  const version = { ...served, content: { ...served.content, title } };
  changes.updateSeen(address, { version });
  changes.set(doc(tenant, 'pageVersions', version.id), version);
}

/**
 * A page that is still named after its event follows the event's new title, which new contacts
 * then get as their source. Its address stays, and none of its other edits are published.
 */
export async function renamePage(
  tenant: Tenant,
  changes: Changes,
  before: LiveEvent,
  title: string,
) {
  const seen = await read(doc(tenant, 'pages', before.id));
  if (!exists(seen) || seen.data().content.title !== before.title) return;
  const { content, revision, live } = seen.data();
  changes.updateSeen(seen, {
    content: { ...content, title },
    revision: revision + 1,
    saveId: randomUUID(),
    live: live?.revision === revision ? { ...live, revision: revision + 1 } : live,
  });
  if (live?.isPublished) await renameLiveVersion(tenant, changes, live.slug, title);
}
