import { Router } from 'express';

import type { GatewayStandIn } from '../core/gateway';
import { defineStandIn, type StandInContext } from '../core/standIn';
import { callActions } from './actions';
import { createExchange } from './exchange';
import { serveIncomingCalls } from './incoming';
import { serveOutgoingCalls } from './outgoing';
import { renderCallsPanel } from './panel';

/** Plays the carrier for calls, on the telephony gateway. */
export function startVoice(context: StandInContext, gateway: GatewayStandIn) {
  const exchange = createExchange(context, gateway);
  const incoming = serveIncomingCalls(context, gateway, exchange);
  serveOutgoingCalls(context, gateway, exchange);

  const actions = callActions(exchange, incoming);
  const routes = Router().get('/calls', (_request, response) => void response.json(exchange.calls));
  for (const [name, action] of Object.entries(actions)) {
    routes.post(`/${name}`, async ({ body }, response) => {
      response.json({ done: await action(body) });
    });
  }

  return defineStandIn({
    routes,
    panel: { title: 'Call', render: () => renderCallsPanel(exchange.calls), actions },
    control: { ...exchange, ...incoming },
    stop: () => Promise.all(exchange.calls.map(exchange.cutOff)),
  });
}
