import { array, number, object, string } from 'yup';

import type { GatewayStandIn } from '../core/gateway';
import type { StandInContext } from '../core/standIn';
import { answerWithEcho } from './echo';
import type { Exchange } from './exchange';

const aboutCall = object({ reference: string().required() });
const callSchema = aboutCall.shape({ from: string().required(), to: string().required() });

const webrtcSchema = callSchema.shape({ offer: string().required() });

const bridgeSchema = callSchema.shape({
  ring: object({
    phones: array(
      object({ memberId: string().required(), number: string().required() }),
    ).required(),
    callerId: string().required(),
    seconds: number().required(),
    prompt: string().required(),
    acceptKey: string().required(),
  }),
});

export function serveOutgoingCalls(
  context: StandInContext,
  gateway: GatewayStandIn,
  exchange: Exchange,
) {
  const started = () => ({ id: crypto.randomUUID(), startedAt: exchange.now() });

  gateway.post('/calls/webrtc', webrtcSchema, async ({ offer, ...call }) => {
    const { answer, close: closeAudio } = await answerWithEcho(offer);
    exchange.open({ facts: { ...call, ...started() }, stage: 'ringingCustomer', closeAudio });
    return { answer };
  });

  gateway.post('/calls/bridge', bridgeSchema, ({ ring, ...call }) => {
    exchange.open({ facts: { ...call, ...started() }, stage: 'ringingTeam', ring });
    return {};
  });

  gateway.post('/calls/hang-up', aboutCall, async ({ reference }) => {
    const call = exchange.calls.find(({ facts }) => facts.reference === reference);
    if (!call || call.stage === 'ended') return {};
    const endedAt = exchange.now();
    await exchange.cutOff(call);
    if (context.isLive) context.later(0, () => exchange.report(call, { endedAt }));
    return {};
  });
}
