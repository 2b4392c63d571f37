import type { InputOf } from '@/domain/callables';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read } from '../core/documents';
import type { Caller, Tenant } from '../core/server';

/** Takes `gone` off each of these contacts' possible duplicates, and puts any `heir` in its place. */
export async function relinkDuplicates(
  tenant: Tenant,
  changes: Changes,
  contactIds: string[],
  { gone, heir }: { gone: string; heir?: string },
) {
  const contacts = await Promise.all(contactIds.map((id) => read(doc(tenant, 'contacts', id))));
  for (const seen of contacts.filter(exists)) {
    const others = seen.data().possibleDuplicateIds.filter((id) => id !== gone && id !== heir);
    changes.updateSeen(seen, { possibleDuplicateIds: heir ? [...others, heir] : others });
  }
}

export function dismissDuplicate(
  caller: Caller,
  { contactId, otherId }: InputOf<'dismissDuplicate'>,
) {
  return atomically(caller, async (changes) => {
    if (contactId === otherId) return;
    await relinkDuplicates(caller, changes, [contactId], { gone: otherId });
    await relinkDuplicates(caller, changes, [otherId], { gone: contactId });
  });
}
