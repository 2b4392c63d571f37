import type { Request } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';

import { idFrom } from '../core/tokens';

const pageOf = ({ params }: Request) => `${params.workspace}/${params.slug}`.toLowerCase();
const networkOf = ({ ip }: Request) => (ip ? ipKeyGenerator(ip) : 'unknown');

function limitPosts(limit: number, windowMs: number, keysOf: (request: Request) => string[]) {
  return rateLimit({
    limit,
    windowMs,
    standardHeaders: 'draft-8',
    legacyHeaders: false,
    keyGenerator: (request) => idFrom(...keysOf(request)),
    handler: () => {
      const message = 'There have been too many sign-ups at once. Try again in a few minutes';
      throw new Refusal('resource-exhausted', message);
    },
  });
}

/** Enough for a full hall on one wifi. */
export function limitPostsFromOneNetwork() {
  return limitPosts(1000, 10 * MINUTE, (request) => [pageOf(request), networkOf(request)]);
}

/** A sender can lie about their address, so each page has a ceiling of its own too. */
export function limitPostsToOnePage() {
  return limitPosts(5000, MINUTE, (request) => [pageOf(request)]);
}
