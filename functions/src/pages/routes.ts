import { Router } from 'express';

import type { Server } from '../core/server';
import { imageRoutes } from './images';
import { limitPostsFromOneNetwork, limitPostsToOnePage } from './postLimits';
import { showPage } from './showPage';
import { showThanks, takeForm } from './takeForm';
import { atPage } from './visits';

const PAGE_PATH = '/:workspace/:slug';

export function pageRoutes(server: Server) {
  return Router()
    .use(imageRoutes(server))
    .get(PAGE_PATH, atPage(server, showPage))
    .get(`${PAGE_PATH}/thanks`, atPage(server, showThanks))
    .post(PAGE_PATH, limitPostsFromOneNetwork(), limitPostsToOnePage(), atPage(server, takeForm));
}
