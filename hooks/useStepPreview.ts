import { contactsQuery } from '@/domain/contacts/queries';
import { eventMergeValues } from '@/domain/events/wording';
import { pageUrlOf } from '@/domain/pages/address';
import { sequenceCallables } from '@/domain/sequences/callables';
import { mergeValuesFor } from '@/domain/sequences/mergeFields';
import { whySkipped } from '@/domain/sequences/skipping';
import { fillStep, fillStepWithShortLinks, LINK_TOKEN_LENGTH } from '@/domain/sequences/stepText';
import type { SequenceContent, Step } from '@/domain/sequences/types';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useDocument } from './core/useDocument';
import { useFormat, useNow } from './core/useFormat';
import { useKeptState, useKeptText } from './core/useKeptState';
import { useList } from './core/useList';
import { useSchemaForm } from './core/useSchemaForm';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useDeployment } from './useDeployment';

const SAMPLE_TOKEN = 'x'.repeat(LINK_TOKEN_LENGTH);
const testPhoneSchema = sequenceCallables.sendStepTest.input.pick(['phone']);

/** The contact chosen for previews, and until one is, a new one who has an email and a phone. */
function usePreviewContact() {
  const [chosenId, chooseContact] = useKeptState<string | null>('sequences.previewAs', null);
  const chosen = useDocument('contacts', chosenId).value;
  const newest = useList({ ...contactsQuery({}), pageSize: 5 }).value ?? [];
  const reachable = newest.find(({ email, phone }) => email && phone);
  return { contact: chosen ?? reachable ?? newest[0] ?? null, chooseContact };
}

/** A step as one contact would get it, filled by the same code as on the server. */
export function useStepPreview({ triggers }: SequenceContent, step: Step) {
  const { workspace, member } = useSession();
  const publicUrl = useDeployment()?.publicUrl ?? '';
  const now = useNow();
  const { contact, chooseContact } = usePreviewContact();
  const page = useDocument('pages', step.pageId).value;
  const event = useDocument('events', triggers.find((each) => 'eventId' in each)?.eventId).value;
  const slug = page?.live?.slug ?? page?.content.slug;
  const values = {
    ...mergeValuesFor(contact, workspace, member.displayName),
    ...(event && eventMergeValues(event.content, `${publicUrl}/t/${workspace.slug}/their-ticket`)),
    page_link: slug ? pageUrlOf(publicUrl, workspace.slug, slug) : '',
  };
  return {
    contact,
    chooseContact,
    words: fillStep(step, values),
    bodyAsSent: fillStepWithShortLinks(step, values, { publicUrl, token: SAMPLE_TOKEN }).body,
    skipReason: contact && whySkipped(step, contact, workspace, now),
  };
}

export function useStepTest(channel: 'email' | 'sms', words: { subject: string; body: string }) {
  const call = useServer();
  const format = useFormat();
  const { email } = useSession().member;
  const [lastPhone, keepPhone] = useKeptText('sequences.testPhone');
  const initial = { phone: channel === 'sms' ? lastPhone : null };
  return useSchemaForm(testPhoneSchema, initial, async ({ phone }) => {
    await call('sendStepTest', { ...words, testId: newId(), channel, phone });
    if (phone) keepPhone(format.phone(phone));
    showDone(`A test is on its way to ${phone ? format.phone(phone) : email}`);
  });
}
