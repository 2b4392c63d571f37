import type { GatewayStandIn } from '../core/gateway';
import { defineStandIn, type StandInContext } from '../core/standIn';

/** Plays the carrier for calls, on the telephony gateway. */
export function startVoice(_context: StandInContext, _gateway: GatewayStandIn) {
  return defineStandIn({ control: {} });
}
