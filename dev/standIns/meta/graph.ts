import { createHmac } from 'node:crypto';

import { Router, type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { ValidationError } from 'yup';

import type { Fault } from '../core/faults';
import type { StandInContext } from '../core/standIn';
import type { Page, Pages } from './accounts';

export const APP = {
  appId: '1029384756473829',
  appSecret: 'meta-secret-for-development',
  verifyToken: 'meta-verify-token-for-development',
};

export const VERSION = '/v25.0';

// Far fewer than Graph gives, so that even a short list has to be paged through.
const ITEMS_PER_PAGE = 3;

/** Thrown by a handler to answer with one of Graph's errors. */
export class GraphProblem extends Error {
  readonly code: number;
  readonly subcode: number | undefined;

  constructor(code: number, message: string, subcode?: number) {
    super(message);
    this.code = code;
    this.subcode = subcode;
  }
}

const FAULT_ANSWERS: Partial<Record<Fault, [code: number, message: string]>> = {
  down: [2, 'An unexpected error has occurred. Please retry your request later.'],
  throttled: [613, '(#613) Calls to this API have exceeded the rate limit.'],
  refusing: [368, 'The action attempted has been deemed abusive or is otherwise disallowed'],
};

const explain: ErrorRequestHandler = (error, _request, response, next) => {
  const isInvalid = ValidationError.isError(error);
  const problem: unknown = isInvalid ? new GraphProblem(100, `(#100) ${error.message}`) : error;
  if (!(problem instanceof GraphProblem)) return next(error);
  const { message, code, subcode } = problem;
  response.status(code === 2 ? 500 : 400).json({
    error: { message, type: 'OAuthException', code, error_subcode: subcode, fbtrace_id: 'standIn' },
  });
};

export function unknownObject(id: unknown) {
  return new GraphProblem(100, `Unsupported request. Object with ID '${id}' does not exist`, 33);
}

export function tokenOf(request: Request): string {
  const token = request.get('authorization')?.replace('Bearer ', '') ?? '';
  const proof = createHmac('sha256', APP.appSecret).update(token).digest('hex');
  if (request.query.appsecret_proof === proof) return token;
  throw new GraphProblem(100, 'Invalid appsecret_proof provided in the API argument');
}

export function pageTokenOf({ name, session }: Page): string {
  return `EAApage.${Buffer.from(name).toString('base64url')}.${session}`;
}

/** A node's id, and those of its other fields that the request names. */
function fieldsOf({ query }: Request, node: object) {
  const wanted = ['id', ...String(query.fields).split(/[,.{]/)];
  return Object.fromEntries(Object.entries(node).filter(([field]) => wanted.includes(field)));
}

export function pageOfEdge(request: Request, nodes: object[]) {
  const start = Number(atob(String(request.query.after ?? '')));
  const end = start + Math.min(Number(request.query.limit ?? Infinity), ITEMS_PER_PAGE);
  const data = nodes.slice(start, end).map((node) => fieldsOf(request, node));
  if (data.length === 0) return { data };
  const cursors = { before: btoa(String(start)), after: btoa(String(end)) };
  const next = new URL(request.originalUrl, `http://${request.host}`);
  next.searchParams.set('after', cursors.after);
  return { data, paging: { cursors, next: end < nodes.length ? next.href : undefined } };
}

/** Graph's side of tokens, errors and the fault switch. */
export function createGraphStandIn({ faults }: StandInContext, pages: Pages) {
  const api = Router();

  const actOutFault: RequestHandler = async (_request, response, next) => {
    const fault = await faults.meet('meta');
    const answer = FAULT_ANSWERS[fault];
    if (answer) throw new GraphProblem(...answer);
    // The request is still carried out, but its answer reaches nobody.
    if (fault === 'dropping') response.destroy();
    next();
  };

  function pageBehind(request: Request): Page {
    const token = tokenOf(request);
    const [kind, name] = token.split('.');
    if (kind !== 'EAApage' || !name) throw new GraphProblem(190, `Malformed access token ${token}`);
    const page = pages.named(Buffer.from(name, 'base64url').toString());
    if (token === pageTokenOf(page)) return page;
    throw new GraphProblem(
      190,
      'Error validating access token: The session has been invalidated',
      460,
    );
  }

  return {
    api,
    routes: Router().use(VERSION, actOutFault, api, explain),

    /** Serves `GET /{id}` for the nodes that `find` knows. */
    node(find: (page: Page, id: string) => object | false | undefined) {
      api.get('/:id', (request, response, next) => {
        const node = find(pageBehind(request), request.params.id);
        if (node) response.json(fieldsOf(request, node));
        else next();
      });
    },

    /** Serves an edge of the token's page, or of that page's Instagram account. */
    edge(
      method: 'get' | 'post' | 'delete',
      path: `${'page' | 'instagram'}/${string}`,
      handle: (page: Page, request: Request) => object,
    ) {
      const [owner, edge] = path.split('/');
      api[method](`/:id/${edge}`, (request, response) => {
        const page = pageBehind(request);
        const { id } = owner === 'page' ? page : page.instagram;
        if (request.params.id !== id) throw unknownObject(request.params.id);
        response.json(handle(page, request));
      });
    },
  };
}

export type GraphStandIn = ReturnType<typeof createGraphStandIn>;
