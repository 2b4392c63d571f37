import { createHash } from 'node:crypto';

import type { Request, Response } from 'express';
import { isbot } from 'isbot';

import type { RenderedPage } from '@/site/document';

/** The bytes as they were sent, which Cloud Functions keeps beside the parsed body. */
export function rawBodyOf(request: Request): Buffer {
  const { rawBody } = request as Request & { rawBody?: Buffer };
  return rawBody ?? Buffer.alloc(0);
}

/** False for crawlers, link previews and prefetches, which count as neither a view nor a click. */
export function isFromPerson(request: Request): boolean {
  const agent = request.get('user-agent');
  const isPrefetch = Boolean(request.get('sec-purpose') ?? request.get('purpose'));
  return request.method === 'GET' && !isPrefetch && Boolean(agent) && !isbot(agent);
}

function contentSecurityPolicy({ css, frameOrigins = [], mayRedirect }: RenderedPage): string {
  const styleHash = createHash('sha256').update(css).digest('base64');
  return [
    "default-src 'none'",
    `style-src 'sha256-${styleHash}'`,
    "img-src 'self' data:",
    `frame-src ${frameOrigins.join(' ') || "'none'"}`,
    // Browsers apply this to every redirect that follows a post, wherever the chain leads.
    `form-action 'self'${mayRedirect ? ' https: http:' : ''}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Sends a public page under a policy that lets no script run and only its own style apply. */
export function sendPage(response: Response, page: RenderedPage, status = 200) {
  response
    .status(status)
    .set('Content-Security-Policy', contentSecurityPolicy(page))
    .set('Cache-Control', 'private, no-cache')
    .type('html')
    .send(page.html);
}
