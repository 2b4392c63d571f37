import compression from 'compression';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import helmet from 'helmet';

import { Refusal, type RefusalCode } from '@/domain/core/refusal';
import { renderNotice } from '@/site/notice';

import { areas } from './areas';
import { rawBodyOf, sendPage } from './core/http';
import { logFailure } from './core/log';
import type { Server } from './core/server';
import { ProviderError } from './providers/providerError';

const MAX_FORM_BYTES = 256 * 1024;
// Meta sends up to 1,000 messages in one request.
const MAX_HOOK_BYTES = 5 * 1024 * 1024;

const STATUSES: Record<RefusalCode, number> = {
  'invalid-argument': 400,
  unauthenticated: 401,
  'permission-denied': 403,
  'not-found': 404,
  'already-exists': 409,
  'failed-precondition': 409,
  'out-of-range': 413,
  'resource-exhausted': 429,
};

const isHook = (path: string) => path.startsWith('/hooks/');

const refuseOversized: RequestHandler = (request, _response, next) => {
  const limit = isHook(request.path) ? MAX_HOOK_BYTES : MAX_FORM_BYTES;
  if (rawBodyOf(request).length > limit) {
    throw new Refusal('out-of-range', `This is too large to send: the limit is ${limit / 1024} KB`);
  }
  next();
};

const refuseUnknown: RequestHandler = () => {
  throw new Refusal('not-found', 'Check the address, or ask whoever sent it for a new link');
};

function describe(error: unknown): { status: number; message: string } {
  if (error instanceof Refusal) return { status: STATUSES[error.code], message: error.message };
  if (error instanceof ProviderError) return { status: 503, message: error.message };
  if (error instanceof URIError) return { status: 404, message: 'This address is garbled' };
  logFailure('A public request failed', error);
  return { status: 500, message: 'Something went wrong on our side. Please try again' };
}

// Express knows an error handler by its four parameters.
const explain: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, message } = describe(error);
  if (isHook(request.path)) return void response.status(status).json({ error: message });
  const title = status === 404 ? 'Page not found' : "That didn't work";
  sendPage(response, renderNotice({ title, text: `${message}.` }), status);
};

/** Everything at the public address: pages, personal links and providers' webhooks. */
export function createSite(server: Server) {
  const site = express();
  site.set('etag', false);
  site.use(
    helmet({
      // Mail apps and social networks show our images, and video players want to know their host.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
      strictTransportSecurity: { includeSubDomains: false },
    }),
    compression(),
    refuseOversized,
    areas.flatMap((area) => area.routes?.(server) ?? []),
    refuseUnknown,
    explain,
  );
  return site;
}
