import { hasStarted, holdsItsSlot } from '@/domain/calendar/slots';
import { OUTCOME_LABELS } from '@/domain/calendar/types';
import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';

import { logActivity } from '../contacts/activities';
import { atomically } from '../core/changes';
import { doc, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { idFrom } from '../core/tokens';
import { reserveSlot } from './reserveSlot';

export function setSalesCallOutcome(caller: Caller, input: InputOf<'setSalesCallOutcome'>) {
  const { salesCallId, outcome, notes } = input;
  return atomically(caller, async (changes) => {
    const seen = await readExisting(doc(caller, 'salesCalls', salesCallId), 'sales call');
    const call = { ...seen.data(), outcome };
    if (!hasStarted(call, caller.now())) {
      throw new Refusal('failed-precondition', 'The outcome can be set once the call has started');
    }
    // While it stood as called off, another call may have taken its time.
    if (holdsItsSlot(call) && !holdsItsSlot(seen.data())) await reserveSlot(caller, changes, call);

    changes.updateSeen(seen, { outcome, notes });
    logActivity(caller, changes, {
      // A corrected outcome takes the place of the first.
      id: idFrom('outcome', salesCallId),
      contactId: call.contactId,
      kind: 'booking',
      title: `Sales call: ${OUTCOME_LABELS[outcome]}`,
      detail: notes,
      targetId: salesCallId,
    });
  });
}
