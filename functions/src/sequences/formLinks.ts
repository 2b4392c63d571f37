import type { Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';

/** Makes the page's form start this sequence, or none. */
export function stageFormLink(
  tenant: Tenant,
  changes: Changes,
  pageId: string,
  sequenceId: string | null,
) {
  const ref = doc(tenant, 'formLinks', pageId);
  if (sequenceId) changes.set(ref, { id: pageId, sequenceId });
  else changes.delete(ref);
}
