import type { InputOf } from '@/domain/callables';
import { searchKeysOf } from '@/domain/contacts/search';
import { formatPhone } from '@/domain/core/phone';
import { Refusal } from '@/domain/core/refusal';
import { DIRECT_SOURCE, MAX_EXPORTED } from '@/domain/pages/results';
import type { Submission } from '@/domain/pages/types';
import type { Workspace } from '@/domain/workspaces/types';

import { logActivity } from '../contacts/activities';
import { readContact } from '../contacts/records';
import { atomically } from '../core/changes';
import { csvTime, toCsv } from '../core/csv';
import { collection, doc, pagesOf, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { claimAddresses, flagsOf, readAddresses } from '../intake/addresses';
import { consentOf } from './signUps';

const EXPORT_PAGE_SIZE = 1000;
const COLUMNS = [
  'Submitted',
  'Name',
  'Email',
  'Phone',
  'Source',
  'Text consent',
  'Consent wording',
];

function rowOf(submission: Submission, questions: string[], { timezone, country }: Workspace) {
  const { createdAt, name, email, phone, trafficSource, answers } = submission;
  const consent = phone ? submission.textConsent : null;
  const answersTo = (question: string) =>
    answers.flatMap((each) => (each.question === question ? each.answer : [])).join('\n');
  return [
    csvTime(createdAt, timezone),
    name,
    email,
    phone && formatPhone(phone, country),
    trafficSource ?? DIRECT_SOURCE,
    consent && (consent.isGiven ? 'Yes' : 'No'),
    consent && consent.wording,
    ...questions.map(answersTo),
  ];
}

/** Newest first, with a column for each question that any version of the form has asked. */
export async function exportSubmissions(caller: Caller, { pageId }: InputOf<'exportSubmissions'>) {
  const query = collection(caller, 'submissions').where('pageId', '==', pageId);
  const submissions: Submission[] = [];
  for await (const page of pagesOf(query.orderBy('createdAt', 'desc'), EXPORT_PAGE_SIZE)) {
    submissions.push(...page.map((found) => found.data()));
    if (submissions.length >= MAX_EXPORTED) break;
  }
  const asked = submissions.flatMap(({ answers }) => answers.map(({ question }) => question));
  const questions = [...new Set(asked)];
  const rows = submissions.map((submission) => rowOf(submission, questions, caller.workspace));
  return toCsv([[...COLUMNS, ...questions], ...rows]);
}

/** A form fills an empty phone or email only for a Lead. For anyone else, a member decides. */
export function acceptSubmittedAddress(
  caller: Caller,
  { submissionId, field }: InputOf<'acceptSubmittedAddress'>,
) {
  return atomically(caller, async (changes) => {
    const ref = doc(caller, 'submissions', submissionId);
    const submission = (await readExisting(ref, 'sign-up')).data();
    const seen = await readContact(caller, submission.contactId);
    const before = seen.data();
    if (before[field] === submission[field]) return;
    if (before[field] !== null) {
      throw new Refusal('failed-precondition', `To change their ${field}, edit the contact`);
    }

    const contact = { ...before, [field]: submission[field] };
    const addresses = await readAddresses(caller, contact);
    if (addresses.some(({ record }) => record.contactId && record.contactId !== contact.id)) {
      throw new Refusal('already-exists', `Another contact already has this ${field}`);
    }
    claimAddresses(changes, contact.id, addresses);
    changes.setSeen(seen, {
      ...contact,
      ...flagsOf(addresses),
      smsConsent: field === 'phone' ? consentOf(submission) : contact.smsConsent,
      searchKeys: searchKeysOf(contact),
    });
    logActivity(caller, changes, {
      contactId: contact.id,
      kind: 'contact',
      title: `Added the ${field} from their sign-up`,
      detail: `Accepted by ${caller.member.displayName}`,
    });
  });
}
