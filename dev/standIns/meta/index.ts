import { Router } from 'express';

import { defineStandIn, type StandInContext } from '../core/standIn';
import { createPages, expireToken } from './accounts';
import { APP, createGraphStandIn, unknownObject, VERSION } from './graph';
import { DIALOG_PATH, serveLogin } from './login';
import { serveMessenger } from './messenger';
import { messengerPanel } from './panel';
import { pictureRoutes } from './pictures';
import { servePosts } from './posts';

/** Answers as Meta's Graph API does. */
export function startMeta(context: StandInContext) {
  const pages = createPages(context);
  const graph = createGraphStandIn(context, pages);
  const dialog = serveLogin(graph, pages);
  const permalinks = servePosts(context, graph);
  const messenger = serveMessenger(context, graph);
  graph.api.use(({ path }) => {
    throw unknownObject(path.slice(1));
  });

  return defineStandIn({
    config: {
      ...APP,
      graphUrl: `${context.url}${VERSION}`,
      dialogUrl: `${context.browserUrl}${DIALOG_PATH}`,
    },
    routes: Router().use(graph.routes, dialog, permalinks, pictureRoutes()),
    panel: messengerPanel(pages, messenger),
    control: { ...messenger, page: pages.named, expireToken },
  });
}
