import { defineStandIn, type StandInContext } from '../core/standIn';

/** Plays the payments gateway and its checkout page. */
export function startPayments(_context: StandInContext) {
  return defineStandIn({ config: null, control: {} });
}
