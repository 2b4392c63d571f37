import { createHmac } from 'node:crypto';

import { object, string } from 'yup';

import { DAY, SECOND, type Instant } from '@/domain/core/time';

import type { Sent } from '../core/sentLog';
import type { StandInContext } from '../core/standIn';
import { numericId, type Page } from './accounts';
import { APP, GraphProblem, type GraphStandIn } from './graph';

const HOOK = '/hooks/meta';
const TIME_TO_DELIVER = 3 * SECOND;
const PAGE_INBOX_APP_ID = 26390203743090;

const replySchema = object({
  recipient: object({ id: string().required() }),
  messaging_type: string().required().oneOf(['RESPONSE', 'UPDATE']),
  message: object({
    text: string().required().max(2000),
    metadata: string().max(1000).default(''),
  }),
});

interface Customer {
  id: string;
  name: string;
  hasProfile: boolean;
  lastWroteAt: Instant;
}

interface Details {
  /** Give the same id twice to repeat a message. */
  mid?: string;
  at?: Instant;
  attachments?: object[];
  /** False for an account made with a phone number, whose name Meta does not give. */
  hasProfile?: boolean;
}

const newMid = () => `m_${crypto.randomUUID()}`;

/** A person has a different id on every page. */
const personIdOf = (page: Page, name: string) => numericId(page.id, name);

const between = (from: string, to: string) => ({ sender: { id: from }, recipient: { id: to } });

/** The request that carries these events, for a test that wants to post or spoil it itself. */
function signBatch(page: Page, events: object[]) {
  const entry = events.map((event) => ({ id: page.id, time: Date.now(), messaging: [event] }));
  // Meta escapes everything beyond ASCII, so only the bytes as sent match the signature.
  const body = JSON.stringify({ object: 'page', entry }).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const signature = createHmac('sha256', APP.appSecret).update(body).digest('hex');
  const headers = {
    'content-type': 'application/json',
    'x-hub-signature-256': `sha256=${signature}`,
  };
  return { method: 'POST', headers, body };
}

function echoOf({ id: mid, at, from, to, text, headers: { metadata } }: Sent) {
  const message = { is_echo: true, app_id: Number(APP.appId), metadata, mid, text };
  return { ...between(from, to), timestamp: at, message };
}

function deliveryOf({ at, from, to }: Sent) {
  return { ...between(to, from), delivery: { watermark: at } };
}

export function serveMessenger(context: StandInContext, graph: GraphStandIn) {
  const customers = new Map<string, Customer>();

  async function notify(page: Page, ...events: object[]) {
    if (!page.subscribedFields.includes('messages')) {
      throw new Error(`No workspace has connected ${page.name}`);
    }
    await context.postWebhook(HOOK, signBatch(page, events));
  }

  function messageFrom(page: Page, name: string, text: string, details: Details = {}) {
    const { mid = newMid(), at = context.now(), attachments, hasProfile = true } = details;
    const id = personIdOf(page, name);
    const lastWroteAt = Math.max(at, customers.get(id)?.lastWroteAt ?? 0);
    customers.set(id, { id, name, hasProfile, lastWroteAt });
    return {
      ...between(id, page.id),
      timestamp: at,
      message: { mid, text: text || undefined, attachments },
    };
  }

  graph.edge('post', 'page/subscribed_apps', (page, { query }) => {
    page.subscribedFields = String(query.subscribed_fields).split(',');
    return { success: true };
  });

  graph.edge('delete', 'page/subscribed_apps', (page) => {
    page.subscribedFields = [];
    return { success: true };
  });

  graph.node((_page, id) => {
    const customer = customers.get(id);
    if (customer?.hasProfile !== false) return customer;
    throw new GraphProblem(100, '(#100) No profile available for this user.', 2018218);
  });

  graph.edge('post', 'page/messages', (page, { body }) => {
    const { recipient, message } = replySchema.validateSync(body);
    const customer = customers.get(recipient.id);
    if (!customer || customer.id !== personIdOf(page, customer.name)) {
      throw new GraphProblem(100, '(#100) No matching user found', 2018001);
    }
    if (context.now() - customer.lastWroteAt >= DAY) {
      throw new GraphProblem(10, '(#10) This message is sent outside of allowed window.', 2018278);
    }
    const sent = context.sent.add({
      id: newMid(),
      channel: 'messenger',
      from: page.id,
      to: customer.id,
      subject: `To ${customer.name}`,
      text: message.text,
      headers: { metadata: message.metadata },
    });
    if (context.isLive)
      context.later(TIME_TO_DELIVER, () => notify(page, echoOf(sent), deliveryOf(sent)));
    return { recipient_id: customer.id, message_id: sent.id };
  });

  return {
    personIdOf,
    /** These three make an event, which `notify` posts or `signBatch` wraps. */
    messageFrom,
    echoOf,
    deliveryOf,
    notify,
    signBatch,
    write: (page: Page, name: string, text: string, details?: Details) =>
      notify(page, messageFrom(page, name, text, details)),
    /** Someone at the business answers from Facebook's own inbox. */
    answerOnFacebook: (page: Page, name: string, text: string) =>
      notify(page, {
        ...between(page.id, personIdOf(page, name)),
        timestamp: context.now(),
        message: { is_echo: true, app_id: PAGE_INBOX_APP_ID, mid: newMid(), text },
      }),
  };
}

export type MessengerStandIn = ReturnType<typeof serveMessenger>;
