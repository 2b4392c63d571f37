import type { Request } from 'express';
import { array, number, object, string } from 'yup';

import { choiceField, parseInput } from '@/domain/core/fields';

import { createGateway, envelopeSchema, type GatewayConfig } from './gateway';

export const TELEPHONY = 'The phone service';

export function e164Field() {
  return string()
    .required()
    .matches(/^\+[1-9]\d{3,14}$/, '${path} must be an E.164 number');
}

const receivedSchema = object({
  id: string().required().max(200),
  // Not always a phone number: short codes and named senders also write to a business.
  from: string().required().max(40),
  to: e164Field(),
  text: string().default(''),
  mediaCount: number().integer().min(0).max(20).default(0),
});

const statusSchema = object({
  reference: string().required().max(600),
  status: choiceField(['sent', 'delivered', 'failed']),
  reason: string().nullable().default(null),
});

export interface OutgoingText {
  from: string;
  to: string;
  text: string;
  /** Comes back in the text's status events. */
  reference: string;
}

/** Numbers and texts. The contract is in docs/telephony-gateway.md. */
export function createTelephony(config: GatewayConfig) {
  const gateway = createGateway(TELEPHONY, config);
  return {
    async listFreeNumbers(country: string) {
      const answer = object({ numbers: array(e164Field()).required() });
      return (await gateway.get(`/numbers?${new URLSearchParams({ country })}`, answer)).numbers;
    },

    async claimNumber(idempotencyKey: string, phone: string) {
      await gateway.post('/numbers/claim', idempotencyKey, { number: phone }, object());
    },

    async releaseNumber(idempotencyKey: string, phone: string) {
      await gateway.post('/numbers/release', idempotencyKey, { number: phone }, object());
    },

    /** Returns the gateway's id for the text. */
    async sendText(idempotencyKey: string, text: OutgoingText) {
      const answer = object({ id: string().required().max(200) });
      return (await gateway.post('/texts', idempotencyKey, text, answer)).id;
    },

    /** Null for a kind of event that we have no use for. */
    readTextEvent(request: Request) {
      const { type, timestamp, data } = gateway.readEvent(request, envelopeSchema);
      if (type === 'text.received') {
        return { type, at: timestamp.getTime(), ...parseInput(receivedSchema, data) } as const;
      }
      return type === 'text.status' ? ({ type, ...parseInput(statusSchema, data) } as const) : null;
    },
  };
}

export type Telephony = ReturnType<typeof createTelephony>;
export type TextEvent = NonNullable<ReturnType<Telephony['readTextEvent']>>;
