import type { InputOf } from '@/domain/callables';
import { newContact } from '@/domain/contacts/arrival';
import type { ContactFields } from '@/domain/contacts/edit';
import { afterMerge } from '@/domain/contacts/merge';
import type { Contact } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { idFrom } from '../core/tokens';
import { dropDoubleRegistrations, refreshRegistrations } from '../events/contactGuests';
import { reclaimSeats } from '../events/deletedGuests';
import { readAddresses } from '../intake/addresses';
import { mergeEnrollments } from '../sequences/mergeEnrollments';
import { signalSequences, type Signal } from '../sequences/signals';
import { logActivity } from './activities';
import { relinkDuplicates } from './duplicates';
import { mergeAddresses, mergeConversations } from './mergeParts';
import { moveRecords, spreadName } from './records';
import { rememberTags } from './tags';

type Pair = InputOf<'mergeContacts'>;

/** What was typed, as a contact. An address that a third contact holds stays with them. */
async function contactFromForm(caller: Caller, pair: Pair, fields: ContactFields) {
  const taken = (await readAddresses(caller, fields)).filter(
    ({ record }) => ![null, pair.contactId, pair.survivorId].includes(record.contactId),
  );
  const phone = taken.some(({ channel }) => channel === 'sms') ? null : fields.phone;
  const email = taken.some(({ channel }) => channel === 'email') ? null : fields.email;
  const arrival = { ...fields, phone, email };
  return {
    ...newContact(pair.contactId, arrival, caller.workspace.country, caller.now()),
    possibleDuplicateIds: taken.flatMap(({ record }) => record.contactId ?? []),
  };
}

/** The timeline keeps the name and source that the survivor has no room for. */
function logMerge(caller: Caller, changes: Changes, survivorId: string, duplicate: Contact) {
  const source = duplicate.source && ` · Their source: ${duplicate.source}`;
  logActivity(caller, changes, {
    id: idFrom('merge', duplicate.id, duplicate.name),
    contactId: survivorId,
    kind: 'contact',
    title: `Merged with ${duplicate.name}`,
    detail: `By ${caller.member.displayName}${source}`,
  });
}

async function stageMerge(caller: Caller, changes: Changes, pair: Pair, fields?: ContactFields) {
  const { contactId, survivorId } = pair;
  const [survivor, stored, typed] = await Promise.all([
    readExisting(doc(caller, 'contacts', survivorId), 'contact'),
    read(doc(caller, 'contacts', contactId)),
    fields && contactFromForm(caller, pair, fields),
  ]);
  const before = survivor.data();
  const duplicates = [stored.data(), typed].filter((each) => each !== undefined);
  if (duplicates.length === 0) throw new Refusal('not-found', 'This contact no longer exists');

  const combined = duplicates.reduce(afterMerge, before);
  const flags = await mergeAddresses(caller, changes, combined, [before, ...duplicates]);
  const merged = { ...combined, ...flags };
  changes.setSeen(survivor, merged);
  await mergeConversations(caller, changes, merged, contactId);
  const succession = { gone: contactId, heir: survivorId };
  await relinkDuplicates(caller, changes, merged.possibleDuplicateIds, succession);
  if (exists(stored)) {
    changes.deleteSeen(stored);
    await dropDoubleRegistrations(caller, contactId, survivorId);
    await mergeEnrollments(caller, changes, { fromId: contactId, intoId: survivorId });
    await moveRecords(caller, changes, contactId, merged);
  }
  if (merged.name !== before.name) await spreadName(caller, changes, merged);
  for (const duplicate of duplicates) logMerge(caller, changes, survivorId, duplicate);

  const knownTags = [...before.tags, ...(stored.data()?.tags ?? [])];
  const newTags = merged.tags.filter((tag) => !knownTags.includes(tag));
  rememberTags(caller, changes, newTags);
  return { merged, newTags };
}

async function merge(caller: Caller, pair: Pair, fields?: ContactFields) {
  if (pair.contactId === pair.survivorId) {
    throw new Refusal('invalid-argument', 'Choose two different contacts');
  }
  const { merged, newTags } = await atomically(caller, (changes) =>
    stageMerge(caller, changes, pair, fields),
  );
  // Something can have been written about the duplicate while the merge was under way.
  await atomically(caller, (changes) => moveRecords(caller, changes, pair.contactId, merged));
  await atomically(caller, async (changes) => {
    await refreshRegistrations(caller, changes, merged, merged);
    // A tag that either had before has already started its sequences.
    const signals: Signal[] = [{ kind: 'stageChanged' }, { kind: 'tagsAdded', tags: newTags }];
    await signalSequences(caller, changes, merged, signals);
  });
  // Either of the two may have been deleted.
  await reclaimSeats(caller, merged.id);
}

export function mergeContacts(caller: Caller, pair: Pair) {
  return merge(caller, pair);
}

export function mergeTypedContact(caller: Caller, input: InputOf<'mergeTypedContact'>) {
  const { contactId, survivorId, ...fields } = input;
  return merge(caller, { contactId, survivorId }, fields);
}
