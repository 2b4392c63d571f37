import type { Request } from 'express';
import { Webhook } from 'standardwebhooks';
import { date, mixed, object, string, type AnySchema, type InferType } from 'yup';

import { parseInput } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { SECOND } from '@/domain/core/time';

import { rawBodyOf } from '../core/http';
import { ProviderError } from './providerError';

const TIMEOUT = 15 * SECOND;
// A refused API key (401) says nothing against the request, and the operator can put it right.
const TRY_AGAIN_STATUSES = [401, 408, 425, 429];

export const gatewayConfigSchema = object({
  url: string().required(),
  apiKey: string().required(),
  webhookSecret: string().required(),
});

export type GatewayConfig = InferType<typeof gatewayConfigSchema>;

export const envelopeSchema = object({
  type: string().required(),
  timestamp: date().required(),
  data: mixed().required(),
});

const problemSchema = object({ error: string().required() }).required();

/** The conventions that the telephony and payments gateways share. `name` opens error messages. */
export function createGateway(name: string, { url, apiKey, webhookSecret }: GatewayConfig) {
  const webhook = new Webhook(webhookSecret);

  async function request(path: string, post?: { idempotencyKey: string; body: object }) {
    const response = await fetch(`${url.replace(/\/$/, '')}${path}`, {
      method: post ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${apiKey}`,
        ...(post && { 'content-type': 'application/json', 'idempotency-key': post.idempotencyKey }),
      },
      body: post && JSON.stringify(post.body),
      signal: AbortSignal.timeout(TIMEOUT),
    }).catch(() => {
      throw new ProviderError('temporary', `${name} can't be reached`);
    });
    if (response.ok) return response;

    const problem: unknown = await response.json().catch(() => null);
    if (response.status >= 500 || TRY_AGAIN_STATUSES.includes(response.status)) {
      throw new ProviderError('temporary', `${name} is unavailable right now`);
    }
    const reason = problemSchema.isValidSync(problem) ? problem.error : `${name} refused`;
    throw new ProviderError('permanent', reason);
  }

  async function answerOf<Answer extends AnySchema>(response: Response, answer: Answer) {
    try {
      return (await answer.validate(await response.json())) as InferType<Answer>;
    } catch {
      throw new ProviderError('temporary', `${name} gave an answer that can't be read`);
    }
  }

  function verify(event: Request): unknown {
    try {
      return webhook.verify(rawBodyOf(event), {
        'webhook-id': event.get('webhook-id') ?? '',
        'webhook-timestamp': event.get('webhook-timestamp') ?? '',
        'webhook-signature': event.get('webhook-signature') ?? '',
      });
    } catch {
      throw new Refusal('unauthenticated', 'The event is not correctly signed JSON');
    }
  }

  return {
    /** For an answer that is not JSON. */
    download: (path: string) => request(path),

    get: async <Answer extends AnySchema>(path: string, answer: Answer) =>
      answerOf(await request(path), answer),

    post: async <Answer extends AnySchema>(
      path: string,
      idempotencyKey: string,
      body: object,
      answer: Answer,
    ) => answerOf(await request(path, { idempotencyKey, body }), answer),

    /** The event in a webhook request, refused unless the gateway signed it. */
    readEvent: <Event extends AnySchema>(event: Request, schema: Event): InferType<Event> =>
      parseInput(schema, verify(event)),
  };
}
