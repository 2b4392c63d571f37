import { object, string } from 'yup';

import { SECOND, type Instant } from '@/domain/core/time';

import { GatewayProblem, type GatewayStandIn } from '../core/gateway';
import type { Sent } from '../core/sentLog';
import type { StandInContext } from '../core/standIn';

const HOOK = '/hooks/texts';
const TIME_TO_DELIVER = 6 * SECOND;

const textSchema = object({
  from: string().required(),
  to: string().required(),
  text: string().required(),
  reference: string().required(),
});

export interface IncomingText {
  from: string;
  to: string;
  text: string;
  /** Give the same id twice to repeat a text. */
  id?: string;
  at?: Instant;
  mediaCount?: number;
}

export function serveTexts(context: StandInContext, gateway: GatewayStandIn) {
  const refusals = new Map<string, string>();

  /** Tells the server what became of a text that it sent. */
  function reportStatus(text: Sent, status: 'sent' | 'delivered' | 'failed', reason?: string) {
    const { reference } = text.headers;
    return gateway.sendEvent(HOOK, 'text.status', { reference, status, reason });
  }

  gateway.post('/texts', textSchema, ({ from, to, text, reference }) => {
    const refusal = refusals.get(to);
    if (refusal) throw new GatewayProblem(422, refusal);
    const sent = context.sent.add({ channel: 'sms', from, to, text, headers: { reference } });
    if (context.isLive) context.later(TIME_TO_DELIVER, () => reportStatus(sent, 'delivered'));
    return { id: sent.id };
  });

  return {
    reportStatus,
    receiveText: ({ id = crypto.randomUUID(), at, ...text }: IncomingText) =>
      gateway.sendEvent(HOOK, 'text.received', { id, ...text }, { at }),
    /** Refuses every text to this number until `accept` is called. */
    refuse: (number: string, reason = 'This number cannot receive texts') =>
      void refusals.set(number, reason),
    accept: (number: string) => void refusals.delete(number),
  };
}

export type Texts = ReturnType<typeof serveTexts>;
