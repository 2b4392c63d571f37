import { randomUUID } from 'node:crypto';

import type { Contact, TextConsent } from '@/domain/contacts/types';
import { truncate } from '@/domain/core/text';
import { MINUTE } from '@/domain/core/time';
import type { Entry, FormBlock, PageVersion, Submission } from '@/domain/pages/types';

import { logActivity } from '../contacts/activities';
import type { Changes } from '../core/changes';
import { doc, read } from '../core/documents';
import type { Tenant } from '../core/server';
import { atomicallyInBulk } from '../core/sharedCommit';
import { idFrom } from '../core/tokens';
import { admitContact } from '../intake/admitContact';
import { signalSequences, type Signal } from '../sequences/signals';
import { stageTallies } from './tallies';

const REPEAT_WINDOW = 10 * MINUTE;
const MAX_DETAIL_LENGTH = 200;

/** A form post that has passed its checks. */
export interface SignUp {
  /** The version that the visitor had open. */
  version: PageVersion;
  form: FormBlock;
  entry: Entry;
  trafficSource: string | null;
}

export function consentOf({ textConsent }: Entry): TextConsent {
  if (!textConsent) return 'notAsked';
  return textConsent.isGiven ? 'given' : 'declined';
}

/** Finds or creates the contact, and gives the signals that the caller owes to sequences. */
export async function admitSignUp(tenant: Tenant, changes: Changes, signUp: SignUp) {
  const { version, form, entry, trafficSource } = signUp;
  const { name, email, phone, textConsent } = entry;
  const { contact, addedTags } = await admitContact(tenant, changes, {
    name,
    email,
    phone,
    tags: form.tags,
    source: version.content.title,
    trafficSource,
    smsConsent: consentOf(entry),
  });
  // A tick speaks only for the number that was typed beside it.
  const allowsTexts = !textConsent || (textConsent.isGiven && phone === contact.phone);
  const signals: Signal[] = [{ kind: 'formSubmitted', pageId: version.pageId, allowsTexts }];
  if (addedTags.length > 0) signals.push({ kind: 'tagsAdded', tags: addedTags });
  return { contact, signals, allowsTexts };
}

/** Records the submission and counts it in the page's results. */
export function stageSubmission(
  tenant: Tenant,
  changes: Changes,
  signUp: SignUp,
  contact: Contact,
  id: string = randomUUID(),
): Submission {
  const { version, entry, trafficSource } = signUp;
  const submission = {
    ...entry,
    id,
    contactId: contact.id,
    contactName: contact.name,
    pageId: version.pageId,
    pageTitle: version.content.title,
    version: version.number,
    trafficSource,
    createdAt: tenant.now(),
  };
  changes.create(doc(tenant, 'submissions', id), submission);
  stageTallies(tenant, changes, { pageId: version.pageId, source: trafficSource }, { signUps: 1 });
  return submission;
}

/** The contact, the submission, the timeline entry and the sequence's start, in one commit. */
export function recordSignUp(tenant: Tenant, signUp: SignUp): Promise<void> {
  const { version, entry } = signUp;
  // The same for a double tap, which so makes one submission.
  const id = idFrom(version.id, JSON.stringify(entry), Math.floor(tenant.now() / REPEAT_WINDOW));
  return atomicallyInBulk(tenant, async (changes) => {
    const [earlier, { contact, signals }] = await Promise.all([
      read(doc(tenant, 'submissions', id)),
      admitSignUp(tenant, changes, signUp),
    ]);
    if (earlier.exists) return;
    stageSubmission(tenant, changes, signUp, contact, id);
    const answers = entry.answers.map(({ question, answer }) => `${question} ${answer}`);
    logActivity(tenant, changes, {
      contactId: contact.id,
      kind: 'submission',
      title: `Signed up on ${version.content.title}`,
      detail: truncate(answers.join('\n'), MAX_DETAIL_LENGTH),
      targetId: id,
    });
    await signalSequences(tenant, changes, contact, signals);
  });
}
