import { createHmac } from 'node:crypto';

import type { Request } from 'express';
import { array, boolean, mixed, number, object, string, type InferType } from 'yup';

import { parseInput } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { truncate } from '@/domain/core/text';
import type { Instant } from '@/domain/core/time';

import { rawBodyOf } from '../../core/http';
import { isSameSecret } from '../../core/tokens';
import type { MetaConfig } from './graph';

const MAX_TEXT_LENGTH = 20_000;

const ATTACHMENT_NAMES: Record<string, string> = {
  image: 'Photo',
  video: 'Video',
  audio: 'Voice message',
  file: 'File',
  sticker: 'Sticker',
  location: 'Location',
};

interface Happening {
  /** The customer's id, which differs from page to page. */
  personId: string;
  at: Instant;
}

interface Written extends Happening {
  mid: string;
  text: string;
  attachmentNames: string[];
}

export type CustomerMessage = Written & { kind: 'message' };
/** The page wrote. It has a `reference` if it did so through us. */
export type Echo = Written & { kind: 'echo'; reference: string | null };
/** These messages have arrived, and so has everything that was sent up to `at`. */
export type Delivery = Happening & { kind: 'delivery'; mids: string[] };
export type MessengerEvent = CustomerMessage | Echo | Delivery;

const batchSchema = object({
  object: string().required(),
  entry: array(
    object({ id: string().required(), messaging: array(mixed()).default([]) }),
  ).required(),
}).required();

const partySchema = object({ id: string().required().matches(/^\d+$/) });

const attachmentSchema = object({
  type: string().default(''),
  payload: object({ url: string().nullable(), sticker_id: mixed() }).nullable(),
});

const messageSchema = object({
  mid: string().required(),
  text: string().default(''),
  attachments: array(attachmentSchema).default([]),
  is_echo: boolean(),
  app_id: string(),
  metadata: string(),
});

const eventSchema = object({
  sender: partySchema,
  recipient: partySchema,
  timestamp: number(),
  message: messageSchema.nullable().default(null),
  delivery: object({ watermark: number().required(), mids: array(string().required()).default([]) })
    .nullable()
    .default(null),
});

function contentOf({ mid, text, attachments }: InferType<typeof messageSchema>) {
  // A shared link comes as an attachment, with or without its address in the text.
  const link = attachments.find(({ type }) => type === 'fallback')?.payload?.url;
  const attachmentNames = attachments
    .filter(({ type }) => type !== 'fallback' || !(text || link))
    .map(({ type, payload }) => ATTACHMENT_NAMES[payload?.sticker_id ? 'sticker' : type])
    .map((name) => name ?? 'Attachment');
  return { mid, text: truncate(text.trim() || (link ?? ''), MAX_TEXT_LENGTH), attachmentNames };
}

export function createWebhook({ appId, appSecret, verifyToken }: MetaConfig) {
  /** Null for a kind of event that we have no use for, which must not spoil its batch. */
  function toEvent(raw: unknown): MessengerEvent | null {
    if (!eventSchema.isValidSync(raw)) return null;
    const { sender, recipient, timestamp: at, message, delivery } = eventSchema.cast(raw);
    if (delivery) {
      return { kind: 'delivery', personId: sender.id, at: delivery.watermark, mids: delivery.mids };
    }
    if (!message || at === undefined) return null;
    if (!message.is_echo)
      return { kind: 'message', personId: sender.id, at, ...contentOf(message) };
    // The app's id comes as a JSON number, which can be too long to be exact.
    const reference = Number(message.app_id) === Number(appId) ? (message.metadata ?? null) : null;
    return { kind: 'echo', personId: recipient.id, at, reference, ...contentOf(message) };
  }

  return {
    /** What Meta expects back when the webhook's address is saved in its dashboard. */
    answerHandshake({ query }: Request): string {
      const isOurs = isSameSecret(String(query['hub.verify_token']), verifyToken);
      if (query['hub.mode'] === 'subscribe' && isOurs) return String(query['hub.challenge']);
      throw new Refusal('permission-denied', 'The verify token is wrong');
    },

    /** Each page's events, oldest first. Refused unless Meta signed the request. */
    readEvents(request: Request): Map<string, MessengerEvent[]> {
      const signature = createHmac('sha256', appSecret).update(rawBodyOf(request)).digest('hex');
      if (!isSameSecret(request.get('x-hub-signature-256') ?? '', `sha256=${signature}`)) {
        throw new Refusal('unauthenticated', 'The event is not signed by Meta');
      }
      const batch = parseInput(batchSchema, request.body);
      const eventsByPage = new Map<string, MessengerEvent[]>();
      for (const { id, messaging } of batch.object === 'page' ? batch.entry : []) {
        const events = eventsByPage.get(id) ?? [];
        events.push(...messaging.flatMap((raw) => toEvent(raw) ?? []));
        eventsByPage.set(id, events);
      }
      for (const events of eventsByPage.values()) events.sort((a, b) => a.at - b.at);
      return eventsByPage;
    },
  };
}
