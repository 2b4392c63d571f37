import { defineStandIn, type StandInContext } from '../core/standIn';

/** Answers as YouTube's Data API does. */
export function startYouTube(_context: StandInContext) {
  return defineStandIn({ config: null, control: {} });
}
