import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { formLinksQuery } from '@/domain/sequences/queries';
import { waitUntilSaved } from '@/store/drafts';
import { draftKey } from '@/store/outbox';

import { useAction } from './core/useAction';
import { useConfirm } from './core/useConfirm';
import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import { useRequireOnline, useServer } from './core/useServer';
import { useAppStore } from './core/useStore';

/** Either draft may be so new that the server has not heard of it yet. */
function useLink() {
  const call = useServer();
  const store = useAppStore();
  const requireOnline = useRequireOnline();
  return async (link: InputOf<'linkForm'>) => {
    requireOnline();
    await waitUntilSaved(store, draftKey('pages', link.pageId));
    if (link.sequenceId) await waitUntilSaved(store, draftKey('sequences', link.sequenceId));
    await call('linkForm', link);
  };
}

export function useFormLinks(sequenceId: string) {
  return useList(formLinksQuery(sequenceId));
}

export function useLinkedSequence(pageId: string) {
  return useDocument('sequences', useDocument('formLinks', pageId).value?.sequenceId);
}

export function useLinkForm() {
  const link = useLink();
  return useAction((pageId: string, sequenceId: string | null) =>
    link({ pageId, sequenceId, replaces: true }),
  );
}

/** Links from the sequence's side, where it is not plain that a form already starts another. */
export function useTakeForm(sequenceId: string) {
  const link = useLink();
  const confirm = useConfirm();
  return useAction(async (pageId: string) => {
    try {
      await link({ pageId, sequenceId, replaces: false });
    } catch (error) {
      if (!(error instanceof Refusal) || error.code !== 'already-exists') throw error;
      const title = 'Start this sequence instead?';
      const isSure = await confirm({ title, message: `${error.message}.`, confirmLabel: 'Switch' });
      if (isSure) await link({ pageId, sequenceId, replaces: true });
    }
  });
}
