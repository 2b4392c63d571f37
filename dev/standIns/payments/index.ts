import { createGatewayStandIn } from '../core/gateway';
import { defineStandIn, type StandInContext } from '../core/standIn';
import { serveAccounts } from './accounts';
import { serveCheckouts } from './checkouts';
import { hostedPages } from './hostedPages';
import { paymentsPanel } from './panel';

/** Plays the payments gateway and its checkout page. */
export function startPayments(context: StandInContext) {
  const gateway = createGatewayStandIn(context, 'payments');
  const accounts = serveAccounts(context, gateway);
  const checkouts = serveCheckouts(context, gateway);
  return defineStandIn({
    config: gateway.config,
    routes: gateway.routes.use(hostedPages(checkouts, accounts)),
    panel: paymentsPanel(checkouts),
    control: { ...accounts, ...checkouts },
  });
}
