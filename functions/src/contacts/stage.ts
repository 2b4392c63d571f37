import type { InputOf } from '@/domain/callables';
import { STAGE_LABELS } from '@/domain/contacts/types';

import { atomically } from '../core/changes';
import type { Caller } from '../core/server';
import { signalSequences } from '../sequences/signals';
import { logActivity } from './activities';
import { readContact } from './records';

export function setContactStage(caller: Caller, { contactId, stage }: InputOf<'setContactStage'>) {
  return atomically(caller, async (changes) => {
    const seen = await readContact(caller, contactId);
    if (seen.data().stage === stage) return;
    changes.updateSeen(seen, { stage });
    logActivity(caller, changes, {
      contactId,
      kind: 'contact',
      title: `Moved to ${STAGE_LABELS[stage]}`,
      detail: `By ${caller.member.displayName}`,
    });
    const contact = { ...seen.data(), stage };
    await signalSequences(caller, changes, contact, [{ kind: 'stageChanged' }]);
  });
}
