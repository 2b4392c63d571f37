import { useState } from 'react';
import { object, string } from 'yup';

import type { Contact } from '@/domain/contacts/types';
import { idField } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { whyBlocked } from '@/domain/messages/reachability';
import {
  LINK_CHANNELS,
  type LinkChannel,
  type LinkMessage,
  type Wording,
} from '@/domain/sales/linkMessage';
import { newId } from '@/services/ids';

import { useNow } from './core/useFormat';
import { useSchemaForm, type FieldProps } from './core/useSchemaForm';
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
  /** Tries share their `sendId`, so that one whose answer was lost does not go twice. */
  send: (message: LinkMessage, ids: { sendId: string; contactId: string }) => Promise<unknown>;
}

/** The form for the words that go with a payment or review link. */
export function useLinkMessageForm({ wording, send, ...given }: Options) {
  const now = useNow();
  const { workspace } = useSession();
  const [sendId, setSendId] = useState(newId);
  const [editedFor, setEditedFor] = useState<Contact | null>();
  const untouched = {
    contactId: given.contactId ?? '',
    channel: given.channel ?? null,
    subject: null,
    body: null,
  };
  const form = useSchemaForm(editsSchema, untouched, sendAsShown);
  const { contactId, ...edits } = form.values;
  const contact = useContact(contactId).value;
  const fill = useMergeFields(contact);

  const whyNot = (on: LinkChannel) => (contact ? whyBlocked(on, contact, workspace, now) : null);
  const channel = edits.channel ?? LINK_CHANNELS.find((each) => !whyNot(each)) ?? 'sms';
  const subject = wordingField('subject');
  const body = wordingField('body');

  function wordingField(name: keyof Wording): FieldProps<string> {
    const { onChange, error } = form.field(name);
    return {
      value: edits[name] ?? fill(wording[name]),
      error,
      onChange(text) {
        setEditedFor(contact);
        onChange(text);
      },
    };
  }

  async function sendAsShown(): Promise<void> {
    const message = { channel, subject: fill(subject.value), body: fill(body.value) };
    try {
      await send(message, { sendId, contactId });
    } catch (error) {
      // The member is told that an earlier try went, so sending again means a second message.
      if (error instanceof Refusal && error.code === 'already-exists') setSendId(newId());
      throw error;
    }
  }

  return {
    form,
    contact,
    channel,
    subject,
    body,
    blockedReason: whyNot(channel),
    /** Whom the member's own words were written for, if another contact was chosen since. */
    earlierName: editedFor && editedFor.id !== contactId ? editedFor.name : null,
  };
}

export type LinkMessageForm = ReturnType<typeof useLinkMessageForm>;
