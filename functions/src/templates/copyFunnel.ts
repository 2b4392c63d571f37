import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { FUNNELS } from '@/domain/templates/funnels';

import { atomically } from '../core/changes';
import { doc, read } from '../core/documents';
import type { Caller } from '../core/server';
import { newDraft } from '../drafts/drafts';
import { stageFormLink } from '../sequences/formLinks';

export async function copyFunnel(
  caller: Caller,
  { funnelId, pageId, sequenceId }: InputOf<'copyFunnel'>,
) {
  const funnel = FUNNELS.find(({ id }) => id === funnelId);
  if (!funnel) throw new Refusal('not-found', 'This funnel no longer exists');

  await atomically(caller, async (changes) => {
    const [page, sequence] = await Promise.all([
      read(doc(caller, 'pages', pageId)),
      read(doc(caller, 'sequences', sequenceId)),
    ]);
    if (page.exists || sequence.exists) return;
    changes.create(page.ref, newDraft(caller, pageId, funnel.page));
    changes.create(sequence.ref, newDraft(caller, sequenceId, funnel.sequence));
    stageFormLink(caller, changes, pageId, sequenceId);
  });
}
