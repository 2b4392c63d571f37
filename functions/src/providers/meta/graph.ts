import { createHmac } from 'node:crypto';

import { array, boolean, number, object, string, type InferType, type Schema } from 'yup';

import { SECOND } from '@/domain/core/time';

import { ProviderError, type Fault } from '../providerError';

export const metaConfigSchema = object({
  appId: string().required(),
  appSecret: string().required(),
  /** Any text, as long as the webhook in Meta's app dashboard is given the same. */
  verifyToken: string().required(),
  graphUrl: string().default('https://graph.facebook.com/v25.0'),
  dialogUrl: string().default('https://www.facebook.com/v25.0/dialog/oauth'),
});

export type MetaConfig = InferType<typeof metaConfigSchema>;

/** A Facebook page or an Instagram account, with the page token that acts for it. */
export interface Access {
  id: string;
  token: string;
}

/** The token has expired or was revoked, and only a new login mends that. */
export class DeadTokenError extends ProviderError {
  constructor() {
    super('permanent', 'Facebook ended the connection. Reconnect it in Settings › Channels');
  }
}

interface Call {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string;
  token: string | null;
  query?: Record<string, string>;
  body?: object;
  timeout?: number;
  /** Graph has no idempotency keys, so asking for this again could publish or send twice. */
  isOnce?: boolean;
}

const TIMEOUT = 15 * SECOND;
const MAX_PAGES = 10;
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

const CODES = {
  deadToken: [102, 190],
  unexplained: 1,
  down: [2, 1200],
  throttled: [4, 17, 32, 341, 613, 80001, 80002, 80006],
};

const problemSchema = object({
  error: object({
    code: number().required(),
    message: string().required(),
    error_user_msg: string(),
    is_transient: boolean(),
  }).required(),
}).required();

function neverConnected(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : null;
  return cause instanceof Error && 'code' in cause && NEVER_CONNECTED.includes(String(cause.code));
}

/** Calls the Graph API. `service` names it in error messages: "Facebook" or "Instagram". */
export function createGraph(service: string, { graphUrl, appSecret }: MetaConfig) {
  const unreachable = () => new ProviderError('temporary', `${service} can't be reached right now`);

  function unanswered({ isOnce }: Call) {
    const doubt = `${service} did not confirm this, so it may or may not have gone out`;
    return isOnce ? new ProviderError('unknown', doubt) : unreachable();
  }

  function refusalOf(call: Call, problem: unknown): ProviderError {
    if (!problemSchema.isValidSync(problem, { strict: true })) return unanswered(call);
    const { code, message, error_user_msg: advice, is_transient: isTransient } = problem.error;
    // Meta's own wording for these can quote the token.
    if (CODES.deadToken.includes(code)) return new DeadTokenError();
    if (code === CODES.unexplained) return unanswered(call);
    if (CODES.down.includes(code)) return unreachable();
    if (CODES.throttled.includes(code)) {
      return new ProviderError('temporary', advice ?? `${service} is getting too many requests`);
    }
    const fault: Fault = isTransient ? 'temporary' : 'permanent';
    return new ProviderError(fault, advice ?? message.replace(/^\(#\d+\)\s*/, ''));
  }

  function send({ method = 'GET', path, token, query, body, timeout = TIMEOUT }: Call) {
    const parameters = new URLSearchParams(query);
    if (token) {
      parameters.set(
        'appsecret_proof',
        createHmac('sha256', appSecret).update(token).digest('hex'),
      );
    }
    return fetch(`${graphUrl}/${path}?${parameters}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(timeout),
    });
  }

  async function ask<Answer>(call: Call, answer: Schema<Answer>): Promise<Answer> {
    const response = await send(call).catch((error: unknown) => {
      throw neverConnected(error) ? unreachable() : unanswered(call);
    });
    const json: unknown = await response.json().catch(() => null);
    if (!response.ok) throw refusalOf(call, json);
    // A validation error quotes the answer, which may hold a token, so it goes no further.
    return answer.validate(json).catch(() => Promise.reject(unanswered(call)));
  }

  /** Up to `count` items of an edge. Graph may give fewer a page than it is asked for. */
  async function list<Item>(call: Call, item: Schema<Item>, count: number): Promise<Item[]> {
    const pageSchema = object({
      data: array(item).required(),
      paging: object({ next: string(), cursors: object({ after: string() }) }),
    });
    const items: Item[] = [];
    const query: Record<string, string> = { ...call.query, limit: String(count) };
    for (let page = 0; page < MAX_PAGES && items.length < count; page += 1) {
      const { data, paging } = await ask({ ...call, query }, pageSchema);
      items.push(...data);
      if (!paging.next || !paging.cursors.after) break;
      query.after = paging.cursors.after;
    }
    return items.slice(0, count);
  }

  return { ask, list };
}
