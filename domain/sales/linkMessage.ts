import { object, type InferType } from 'yup';

import { choiceField, lineField, paragraphField } from '@/domain/core/fields';
import { MAX_SUBJECT_LENGTH } from '@/domain/messages/types';

export const LINK_CHANNELS = ['sms', 'email'] as const;
export type LinkChannel = (typeof LINK_CHANNELS)[number];

// Leaves room for the link in the longest text that can be sent.
const MAX_WORDING_LENGTH = 1000;

/** What a member writes to go with a payment or review link. The server adds the link itself. */
export const linkMessageSchema = object({
  channel: choiceField(LINK_CHANNELS),
  subject: lineField(MAX_SUBJECT_LENGTH),
  body: paragraphField(MAX_WORDING_LENGTH).required('Write a message'),
});

export type LinkMessage = InferType<typeof linkMessageSchema>;
export type Wording = Omit<LinkMessage, 'channel'>;

/** Adds the link as a last paragraph, which an email draws as a button. */
export function withLink(words: string, label: string, url: string): string {
  return `${words}\n\n${label}: ${url}`;
}

/** The member's own words in a message that `withLink` made. */
export function withoutLink(body: string): string {
  return body.slice(0, body.lastIndexOf('\n\n'));
}
