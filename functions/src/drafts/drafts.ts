import { randomUUID } from 'node:crypto';

import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import type { Draft, DraftCollection, DraftContent } from '@/domain/drafts/types';

import { atomically } from '../core/changes';
import { doc, exists, read, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { readActiveMember } from '../workspaces/members';

const NOUNS: Record<DraftCollection, string> = {
  pages: 'page',
  sequences: 'sequence',
  events: 'event',
};

/** A draft that the server makes for the caller, such as each half of a funnel. */
export function newDraft<Content extends DraftContent>(
  caller: Caller,
  id: string,
  content: Content,
): Draft<Content, never> {
  const now = caller.now();
  const ownerId = caller.member.id;
  const saveId = randomUUID();
  return { id, ownerId, content, revision: 1, saveId, live: null, createdAt: now, updatedAt: now };
}

/** Reads a draft for publishing, unpublishing or deleting, which only its owner may do. */
export async function readOwnDraft<Name extends DraftCollection>(
  caller: Caller,
  collection: Name,
  draftId: string,
) {
  const noun = NOUNS[collection];
  const seen = await readExisting(doc(caller, collection, draftId), noun);
  if (seen.data().ownerId !== caller.member.id) {
    throw new Refusal('permission-denied', `Only the member who owns this ${noun} can change it`);
  }
  return seen;
}

export function transferDraft(
  caller: Caller,
  { collection, draftId, memberId }: InputOf<'transferDraft'>,
) {
  const isTakeOver = caller.member.role === 'owner' && memberId === caller.member.id;
  return atomically(caller, async (changes) => {
    const seen = isTakeOver
      ? await readExisting(doc(caller, collection, draftId), NOUNS[collection])
      : await readOwnDraft(caller, collection, draftId);
    await readActiveMember(caller, memberId);
    changes.updateSeen(seen, { ownerId: memberId });

    // An event and its registration page share an id, and always have the same owner.
    if (collection === 'sequences') return;
    const twin = await read(doc(caller, collection === 'events' ? 'pages' : 'events', draftId));
    if (exists(twin) && twin.data().ownerId === seen.data().ownerId) {
      changes.updateSeen(twin, { ownerId: memberId });
    }
  });
}
