import type { InputOf } from '@/domain/callables';

import { atomically } from '../core/changes';
import { doc, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { reclaimSeats, releaseSeats } from '../events/deletedGuests';
import { hideConversation, showConversation } from '../messages/conversations';
import { signalSequences } from '../sequences/signals';

export async function deleteContact(caller: Caller, { contactId }: InputOf<'deleteContact'>) {
  await atomically(caller, async (changes) => {
    const seen = await readExisting(doc(caller, 'contacts', contactId), 'contact');
    if (seen.data().deletedAt !== null) return;
    const deletedAt = caller.now();
    changes.updateSeen(seen, { deletedAt });
    hideConversation(caller, changes, contactId);
    await signalSequences(caller, changes, { ...seen.data(), deletedAt }, [{ kind: 'deleted' }]);
  });
  await releaseSeats(caller, contactId);
}

export async function restoreContact(caller: Caller, { contactId }: InputOf<'restoreContact'>) {
  await atomically(caller, async (changes) => {
    const seen = await readExisting(doc(caller, 'contacts', contactId), 'contact');
    changes.updateSeen(seen, { deletedAt: null });
    await showConversation(caller, changes, contactId);
  });
  await reclaimSeats(caller, contactId);
}
