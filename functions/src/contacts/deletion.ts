import type { InputOf } from '@/domain/callables';

import { atomically } from '../core/changes';
import { doc, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { hideConversation, showConversation } from '../messages/conversations';
import { signalSequences } from '../sequences/signals';

export function deleteContact(caller: Caller, { contactId }: InputOf<'deleteContact'>) {
  return atomically(caller, async (changes) => {
    const seen = await readExisting(doc(caller, 'contacts', contactId), 'contact');
    if (seen.data().deletedAt !== null) return;
    const deletedAt = caller.now();
    changes.updateSeen(seen, { deletedAt });
    hideConversation(caller, changes, contactId);
    await signalSequences(caller, changes, { ...seen.data(), deletedAt }, [{ kind: 'deleted' }]);
  });
}

export function restoreContact(caller: Caller, { contactId }: InputOf<'restoreContact'>) {
  return atomically(caller, async (changes) => {
    const seen = await readExisting(doc(caller, 'contacts', contactId), 'contact');
    changes.updateSeen(seen, { deletedAt: null });
    await showConversation(caller, changes, contactId);
  });
}
