import { object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import {
  choiceField,
  idField,
  lineField,
  optionalIdField,
  paragraphField,
} from '@/domain/core/fields';

import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH, SEND_CHANNELS, type SendChannel } from './types';

/** A message's text, limited by the `channel` field beside it. */
export function bodyField() {
  const limitedTo = (channel: SendChannel) =>
    paragraphField(MAX_BODY_LENGTH[channel]).required('Write a message');
  return limitedTo('email').when('channel', ([channel], field) =>
    channel === 'sms' || channel === 'messenger' ? limitedTo(channel) : field,
  );
}

export const messageCallables = {
  sendMessage: {
    access: 'member',
    input: object({
      messageId: idField(),
      contactId: idField(),
      channel: choiceField(SEND_CHANNELS),
      subject: lineField(MAX_SUBJECT_LENGTH),
      body: bodyField(),
    }),
    output: returns(),
  },
  retryMessage: { access: 'member', input: object({ messageId: idField() }), output: returns() },
  markConversationRead: {
    access: 'member',
    input: object({ contactId: idField() }),
    output: returns(),
  },
  assignConversation: {
    access: 'member',
    input: object({ contactId: idField(), assigneeId: optionalIdField() }),
    output: returns(),
  },
} as const satisfies CallableList;
