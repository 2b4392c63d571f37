import { Router, type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { Webhook } from 'standardwebhooks';
import { ValidationError, type AnySchema, type InferType } from 'yup';

import { SECOND, type Instant } from '@/domain/core/time';

import type { Fault, ProviderName } from './faults';
import type { StandInContext } from './standIn';

/** Thrown by a handler to answer with this status and `{ error: message }`. */
export class GatewayProblem extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export interface EventOptions {
  /** Give the same id twice to repeat an event. */
  eventId?: string;
  at?: Instant;
}

const FAULT_ANSWERS: Partial<Record<Fault, [status: number, message: string]>> = {
  down: [503, 'The gateway is down'],
  throttled: [429, 'Too many requests'],
  refusing: [422, 'The provider refused this request'],
};

const explain: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof GatewayProblem) response.status(error.status).json({ error: error.message });
  else if (ValidationError.isError(error)) response.status(400).json({ error: error.message });
  else next(error);
};

/** The gateway's side of the conventions that telephony and payments share. */
export function createGatewayStandIn(context: StandInContext, provider: ProviderName) {
  const config = {
    url: `${context.url}/api`,
    apiKey: `${provider}-key-for-development`,
    webhookSecret: `whsec_${btoa(`${provider}-secret-for-development`)}`,
  };
  const webhook = new Webhook(config.webhookSecret);
  const answersByKey = new Map<string, Promise<object>>();
  const api = Router();

  const admit: RequestHandler = async (request, response, next) => {
    if (request.get('authorization') !== `Bearer ${config.apiKey}`) {
      throw new GatewayProblem(401, 'The API key is wrong');
    }
    const fault = await context.faults.meet(provider);
    const answer = FAULT_ANSWERS[fault];
    if (answer) throw new GatewayProblem(...answer);
    // The request is still carried out, but its answer reaches nobody.
    if (fault === 'dropping') response.destroy();
    next();
  };

  function answerOnce(key: string, work: () => Promise<object>): Promise<object> {
    const answer = answersByKey.get(key) ?? work();
    answersByKey.set(key, answer);
    // A refused request did nothing, so its key may be used again.
    answer.catch(() => answersByKey.delete(key));
    return answer;
  }

  /** The request that carries an event, for a test that wants to post or spoil it itself. */
  function signEvent(type: string, data: object, options: EventOptions = {}) {
    const { eventId = crypto.randomUUID(), at = context.now() } = options;
    const body = JSON.stringify({ type, timestamp: new Date(at).toISOString(), data });
    // A signature is checked against the real time, whatever the test's clock says.
    const signedAt = new Date();
    const headers = {
      'content-type': 'application/json',
      'webhook-id': eventId,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / SECOND)),
      'webhook-signature': webhook.sign(eventId, signedAt, body),
    };
    return { method: 'POST', headers, body };
  }

  return {
    config,
    /** Hand this on as the stand-in's `routes`. Pages for a browser can be added to it. */
    routes: Router().use('/api', admit, api, explain),
    /** Behind the key and the fault switch. Use it directly for an answer that is not JSON. */
    api,

    get(path: string, handle: (request: Request) => object | Promise<object>) {
      api.get(path, async (request, response) => void response.json(await handle(request)));
    },

    /** `handle` runs once for each idempotency key, and a repeat gets the first answer. */
    post<Body extends AnySchema>(
      path: string,
      body: Body,
      handle: (body: InferType<Body>, request: Request) => object | Promise<object>,
    ) {
      api.post(path, async (request, response) => {
        const key = request.get('idempotency-key');
        if (!key) throw new GatewayProblem(400, 'The Idempotency-Key header is missing');
        const work = async () => handle(body.validateSync(request.body), request);
        response.json(await answerOnce(`${request.path} ${key}`, work));
      });
    },

    signEvent,
    sendEvent: (hookPath: string, type: string, data: object, options?: EventOptions) =>
      context.postWebhook(hookPath, signEvent(type, data, options)),
  };
}

export type GatewayStandIn = ReturnType<typeof createGatewayStandIn>;
