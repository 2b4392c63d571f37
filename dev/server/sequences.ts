import { randomUUID } from 'node:crypto';

import { newSequence } from '@/domain/sequences/content';
import type { Signal } from '@/domain/sequences/signals';
import type { SequenceContent } from '@/domain/sequences/types';
import { atomically } from '@/functions/src/core/changes';
import { signalSequences } from '@/functions/src/sequences/signals';

import type { Business } from './business';

/** Saves the Owner's draft as the app does. A new one is called "Welcome". */
export async function saveSequence(
  business: Business,
  edits: Partial<SequenceContent>,
  id: string,
) {
  const updatedAt = (await business.tenant()).now();
  const before = (await business.find('sequences', id)) ?? {
    id,
    ownerId: business.owner.uid,
    content: newSequence({ title: 'Welcome' }),
    revision: 0,
    live: null,
    createdAt: updatedAt,
  };
  const content = { ...before.content, ...edits };
  const revision = before.revision + 1;
  await business.put('sequences', {
    ...before,
    content,
    revision,
    saveId: randomUUID(),
    updatedAt,
  });
}

export async function publishSequence(
  business: Business,
  edits: Partial<SequenceContent>,
  sequenceId: string = randomUUID(),
) {
  await saveSequence(business, edits, sequenceId);
  await business.owner.call('publishSequence', { sequenceId });
  return sequenceId;
}

/** Tells sequences that something happened to a contact, without making it happen. */
export async function signal(business: Business, contactId: string, ...signals: Signal[]) {
  const [tenant, contact] = await Promise.all([
    business.tenant(),
    business.get('contacts', contactId),
  ]);
  await atomically(tenant, (changes) => signalSequences(tenant, changes, contact, signals));
}
