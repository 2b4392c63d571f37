import { Router, type Request } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { Refusal } from '@/domain/core/refusal';
import { MINUTE } from '@/domain/core/time';

import type { Server } from '../core/server';
import { idFrom } from '../core/tokens';
import { imageRoutes } from './images';
import { showPage } from './showPage';
import { showThanks, takeForm } from './takeForm';
import { atPage } from './visits';

const PAGE_PATH = '/:workspace/:slug';

/** Enough for a full hall on one wifi. */
export const POSTS_FROM_ONE_NETWORK = { limit: 1000, windowMs: 10 * MINUTE };
/** A sender can lie about their address, so each page has a ceiling of its own too. */
const POSTS_TO_ONE_PAGE = { limit: 5000, windowMs: MINUTE };

const pageOf = ({ params }: Request) => `${params.workspace}/${params.slug}`.toLowerCase();
const networkOf = ({ ip }: Request) => (ip ? ipKeyGenerator(ip) : 'unknown');

function limitPosts(allowance: typeof POSTS_TO_ONE_PAGE, keysOf: (request: Request) => string[]) {
  return rateLimit({
    ...allowance,
    keyGenerator: (request) => idFrom(...keysOf(request)),
    handler: () => {
      const message = 'There have been too many sign-ups at once. Try again in a few minutes';
      throw new Refusal('resource-exhausted', message);
    },
  });
}

export function pageRoutes(server: Server) {
  return Router()
    .use(imageRoutes(server))
    .get(PAGE_PATH, atPage(server, showPage))
    .get(`${PAGE_PATH}/thanks`, atPage(server, showThanks))
    .post(
      PAGE_PATH,
      limitPosts(POSTS_FROM_ONE_NETWORK, (request) => [pageOf(request), networkOf(request)]),
      limitPosts(POSTS_TO_ONE_PAGE, (request) => [pageOf(request)]),
      atPage(server, takeForm),
    );
}
