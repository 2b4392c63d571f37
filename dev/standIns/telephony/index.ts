import type { GatewayStandIn } from '../core/gateway';
import { defineStandIn, type StandInContext } from '../core/standIn';
import { serveNumbers } from './numbers';
import { textsPanel } from './panel';
import { serveTexts } from './texts';

/** Plays the carrier for numbers and texts. */
export function startTelephony(context: StandInContext, gateway: GatewayStandIn) {
  const texts = serveTexts(context, gateway);
  return defineStandIn({
    config: gateway.config,
    routes: gateway.routes,
    panel: textsPanel(texts),
    control: { ...texts, ...serveNumbers(gateway), signEvent: gateway.signEvent },
  });
}
