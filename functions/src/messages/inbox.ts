import type { InputOf } from '@/domain/callables';

import { doc, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { readActiveMember } from '../workspaces/members';
import { ALL_READ } from './conversations';

export async function markConversationRead(
  caller: Caller,
  { contactId }: InputOf<'markConversationRead'>,
) {
  const { ref } = await readExisting(doc(caller, 'conversations', contactId), 'conversation');
  await ref.update(ALL_READ);
}

export async function assignConversation(
  caller: Caller,
  { contactId, assigneeId }: InputOf<'assignConversation'>,
) {
  const { ref } = await readExisting(doc(caller, 'conversations', contactId), 'conversation');
  if (assigneeId) await readActiveMember(caller, assigneeId);
  await ref.update({ assigneeId });
}
