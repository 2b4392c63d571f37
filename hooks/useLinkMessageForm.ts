import { object, string } from 'yup';

import { idField } from '@/domain/core/fields';
import { whyBlocked } from '@/domain/messages/reachability';
import {
  LINK_CHANNELS,
  type LinkChannel,
  type LinkMessage,
  type Wording,
} from '@/domain/sales/linkMessage';

import { useNow } from './core/useFormat';
import { useSchemaForm } from './core/useSchemaForm';
import { useSession } from './core/useSession';
import { useContact } from './useContacts';
import { useMergeFields } from './useMergeFields';

/** Null stands for the suggestion, which follows the chosen contact until the member edits it. */
const editsSchema = object({
  contactId: idField('Choose a contact'),
  channel: string<LinkChannel>().nullable().defined(),
  subject: string().nullable().defined(),
  body: string().nullable().defined(),
});

interface Options {
  contactId?: string | null;
  channel?: LinkChannel;
  /** May hold merge fields. */
  wording: Wording;
  send: (message: LinkMessage, contactId: string) => Promise<unknown>;
}

/** The form for the words that go with a payment or review link. */
export function useLinkMessageForm({ wording, send, ...given }: Options) {
  const now = useNow();
  const { workspace } = useSession();
  const untouched = {
    contactId: given.contactId ?? '',
    channel: given.channel ?? null,
    subject: null,
    body: null,
  };
  const form = useSchemaForm(editsSchema, untouched, sendAsShown);
  const edits = form.values;
  const contact = useContact(edits.contactId).value;
  const fill = useMergeFields(contact);

  const whyNot = (on: LinkChannel) => (contact ? whyBlocked(on, contact, workspace, now) : null);
  const channel = edits.channel ?? LINK_CHANNELS.find((each) => !whyNot(each)) ?? 'sms';
  const subject = edits.subject ?? fill(wording.subject);
  const body = edits.body ?? fill(wording.body);

  function sendAsShown(): Promise<unknown> {
    return send({ channel, subject: fill(subject), body: fill(body) }, edits.contactId);
  }

  return { form, contact, channel, subject, body, blockedReason: whyNot(channel) };
}

export type LinkMessageForm = ReturnType<typeof useLinkMessageForm>;
