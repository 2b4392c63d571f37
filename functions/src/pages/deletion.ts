import type { InputOf } from '@/domain/callables';

import { deleteAll } from '../core/bulkWrites';
import { atomically } from '../core/changes';
import { collection, pagesOf } from '../core/documents';
import type { Caller } from '../core/server';
import { readOwnDraft } from '../drafts/drafts';
import { stageFormLink } from '../sequences/formLinks';
import { refuseForEvent } from './publishing';

const HISTORY = ['pageVersions', 'pageStats', 'pageDays', 'pageSources'] as const;

/** Deletes a page with its addresses, versions and results. Submissions stay with their contacts. */
export async function erasePage(caller: Caller, pageId: string) {
  await atomically(caller, async (changes) => {
    changes.deleteSeen(await readOwnDraft(caller, 'pages', pageId));
    const addresses = await collection(caller, 'publishedPages')
      .where('pageId', '==', pageId)
      .get();
    for (const address of addresses.docs) changes.deleteSeen(address);
    stageFormLink(caller, changes, pageId, null);
  });
  for (const name of HISTORY) {
    for await (const page of pagesOf(collection(caller, name).where('pageId', '==', pageId))) {
      await deleteAll(caller, page);
    }
  }
}

export async function deletePage(caller: Caller, { pageId }: InputOf<'deletePage'>) {
  await refuseForEvent(caller, pageId, 'To delete this page, delete its event');
  await erasePage(caller, pageId);
}
