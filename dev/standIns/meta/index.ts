import { defineStandIn, type StandInContext } from '../core/standIn';

/** Answers as Meta's Graph API does. */
export function startMeta(_context: StandInContext) {
  return defineStandIn({ config: null, control: {} });
}
