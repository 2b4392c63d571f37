import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { sequenceTitle } from '@/domain/sequences/wording';

import { atomically, type Changes } from '../core/changes';
import { doc, readData, readExisting } from '../core/documents';
import type { Caller, Tenant } from '../core/server';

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

/** A page's owner chooses freely. Anyone else can only add or take away a sequence of their own. */
export function linkForm(caller: Caller, { pageId, sequenceId, replaces }: InputOf<'linkForm'>) {
  return atomically(caller, async (changes) => {
    const [page, link, chosen] = await Promise.all([
      readExisting(doc(caller, 'pages', pageId), 'page'),
      readData(doc(caller, 'formLinks', pageId)),
      sequenceId ? readExisting(doc(caller, 'sequences', sequenceId), 'sequence') : null,
    ]);
    const replaced = link && (await readData(doc(caller, 'sequences', link.sequenceId)));
    const isOthers = (draft?: { ownerId: string } | null) =>
      Boolean(draft) && draft?.ownerId !== caller.member.id;
    if (isOthers(page.data()) && (isOthers(replaced) || isOthers(chosen?.data()))) {
      const message = 'Only the member who owns this page can change the sequence that it starts';
      throw new Refusal('permission-denied', message);
    }
    if (replaced && replaced.id !== sequenceId && !replaces) {
      const title = sequenceTitle(replaced.content);
      throw new Refusal(
        'already-exists',
        `A form starts one sequence, and this one starts ${title}`,
      );
    }
    stageFormLink(caller, changes, pageId, sequenceId);
  });
}
