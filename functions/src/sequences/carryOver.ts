import { randomUUID } from 'node:crypto';

import { MAX_RULES } from '@/domain/sequences/content';
import { keyOf, lookupsOf } from '@/domain/sequences/enrollment';
import type { Goal, SequenceContent, Trigger } from '@/domain/sequences/types';

import type { Changes } from '../core/changes';
import { collection, doc, readData, readExisting } from '../core/documents';
import type { Tenant } from '../core/server';
import { stageFormLink } from './formLinks';

interface Succession {
  fromEventId: string;
  toEventId: string;
}

/** The old event keeps its rules, since its attendance may be finished later. The oldest go first. */
function extended<Rule extends Trigger | Goal>(rules: Rule[], succession: Succession): Rule[] {
  const copies = rules
    .filter((rule) => 'eventId' in rule && rule.eventId === succession.fromEventId)
    .map((rule) => ({ ...rule, eventId: succession.toEventId }))
    .filter((copy) => !rules.map(keyOf).includes(keyOf(copy)));
  const all = [...rules, ...copies];
  const excess = Math.max(all.length - MAX_RULES, 0);
  const dropped: Rule[] = all.filter((rule) => 'eventId' in rule).slice(0, excess);
  return all.filter((rule) => !dropped.includes(rule));
}

function rulesAfter({ triggers, goals }: SequenceContent, succession: Succession) {
  return { triggers: extended(triggers, succession), goals: extended(goals, succession) };
}

/** Makes the sequences that an event starts or ends do the same for its duplicate. */
export async function carrySequencesOver(tenant: Tenant, changes: Changes, succession: Succession) {
  const { fromEventId, toEventId } = succession;
  const [sequences, oldLink, newLink] = await Promise.all([
    collection(tenant, 'liveSequences').where('eventIds', 'array-contains', fromEventId).get(),
    readData(doc(tenant, 'formLinks', fromEventId)),
    readData(doc(tenant, 'formLinks', toEventId)),
  ]);
  if (oldLink && !newLink) stageFormLink(tenant, changes, toEventId, oldLink.sequenceId);

  for (const sequence of sequences.docs) {
    const rules = rulesAfter(sequence.data(), succession);
    changes.updateSeen(sequence, { ...rules, ...lookupsOf(rules) });

    // The draft follows, or else its next publishing would undo this.
    const draft = await readExisting(doc(tenant, 'sequences', sequence.id), 'sequence');
    const { content, revision, live } = draft.data();
    changes.updateSeen(draft, {
      content: { ...content, ...rulesAfter(content, succession) },
      revision: revision + 1,
      saveId: randomUUID(),
      live: live?.revision === revision ? { ...live, revision: revision + 1 } : live,
    });
  }
}
