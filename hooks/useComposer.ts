import { useState } from 'react';

import { countOf } from '@/domain/core/text';
import {
  CHANNEL_LABELS,
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  SEND_CHANNELS,
  type SendChannel,
} from '@/domain/messages/types';
import type { MergeValues } from '@/domain/sequences/mergeFields';
import { newId } from '@/services/ids';

import { useKeptText } from './core/useKeptState';
import { useOutbox } from './core/useOutbox';
import { useChannelChoice, type Recipient } from './useChannelChoice';
import { useMergeFields } from './useMergeFields';

/** A conversation has no page or event, so a template's fields for them are left to the writer. */
const BLANKS = {
  page_link: '[page link]',
  event_date: '[event date]',
  event_time: '[event time]',
  event_place: '[event place]',
  ticket_link: '[ticket link]',
} satisfies MergeValues;

export interface ComposerTarget extends Recipient {
  contactId: string;
  /** The channel that the person came here to write on. */
  wanted?: SendChannel;
}

function findProblem(channel: SendChannel, subject: string, body: string): string | null {
  const blank = Object.values(BLANKS).find((each) => `${subject} ${body}`.includes(each));
  if (blank) return `Replace ${blank} before sending`;
  const excess = body.length - MAX_BODY_LENGTH[channel];
  if (excess <= 0) return null;
  return `${countOf(excess, 'character')} too long for ${CHANNEL_LABELS[channel]}`;
}

export function useComposer(target: ComposerTarget) {
  const { contactId } = target;
  const outbox = useOutbox('sendMessage');
  const { blocks, suggested } = useChannelChoice(target);
  const fill = useMergeFields(target.contact);
  const [body, keepBody] = useKeptText(`message ${contactId}`);
  const [subject, setSubject] = useKeptText(`subject ${contactId}`);
  // Words stay on the channel that they were typed for, whatever arrives meanwhile.
  const [typedFor, setTypedFor] = useKeptText(`channel ${contactId}`);
  const [chosen, setChosen] = useState(target.wanted);
  const channel = chosen ?? SEND_CHANNELS.find((each) => each === typedFor) ?? suggested;

  const content = { channel, subject: channel === 'email' ? subject : '', body: body.trim() };
  const problem = findProblem(channel, content.subject, content.body);

  function setBody(typed: string) {
    keepBody(typed);
    setTypedFor(typed && channel);
  }

  return {
    channel,
    blocks,
    body,
    subject,
    problem,
    canSend: content.body !== '' && problem === null && blocks[channel] === null,
    setBody,
    setSubject,
    switchTo(other: SendChannel) {
      setChosen(other);
      setTypedFor(body && other);
    },
    insertTemplate(template: { subject: string; body: string }) {
      setBody([content.body, fill(template.body, BLANKS)].filter(Boolean).join('\n\n'));
      if (!subject) setSubject(fill(template.subject, BLANKS).slice(0, MAX_SUBJECT_LENGTH));
    },
    send() {
      const messageId = newId();
      outbox.queue({ id: messageId, lane: contactId, input: { messageId, contactId, ...content } });
      setBody('');
      setSubject('');
    },
  };
}
