import type { Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';

/** Offers these tags in pickers and filters. Everyone shares a tag's document: not for hot paths. */
export function rememberTags(tenant: Tenant, changes: Changes, tags: string[]) {
  for (const name of tags) {
    const id = idFrom(name);
    changes.set(doc(tenant, 'tags', id), { id, name });
  }
}
