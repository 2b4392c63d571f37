import { object, string } from 'yup';

import { SECOND } from '@/domain/core/time';
import type { Routing } from '@/functions/src/providers/voice';

import { GatewayProblem, type GatewayStandIn } from '../core/gateway';
import type { StandInContext } from '../core/standIn';
import { CALL_HOOK, type CarrierCall, type Exchange } from './exchange';
import { hum } from './humming';

const TIME_TO_TRANSCRIBE = 5 * SECOND;

export function serveIncomingCalls(
  context: StandInContext,
  gateway: GatewayStandIn,
  exchange: Exchange,
) {
  const recordings = new Map<string, { wav: Buffer; words: string }>();

  gateway.api.get('/recordings', ({ query }, response) => {
    const recording = recordings.get(String(query.id));
    if (!recording) throw new GatewayProblem(404, 'There is no such recording');
    response.type('audio/wav').send(recording.wav);
  });

  gateway.post('/recordings/delete', object({ id: string().required() }), ({ id }) => {
    recordings.delete(id);
    return {};
  });

  /** With `from` null, the caller withholds their number. */
  async function callBusiness(from: string | null, to: string): Promise<CarrierCall> {
    const facts = { id: crypto.randomUUID(), from, to, startedAt: exchange.now() };
    const answer = await gateway.sendEvent(CALL_HOOK, 'call.incoming', facts);
    const { ring, voicemail }: Routing = JSON.parse(answer);
    const stage = ring.phones.length > 0 ? 'ringingTeam' : 'atVoicemail';
    return exchange.open({ facts, stage, ring, greeting: voicemail.greeting });
  }

  async function transcribe(call: CarrierCall) {
    const words = recordings.get(call.facts.id)?.words;
    if (words && !call.facts.transcript) await exchange.report(call, { transcript: words });
  }

  async function leaveVoicemail(call: CarrierCall, words: string) {
    if (call.stage !== 'atVoicemail') throw new Error('This call is not at the voicemail');
    const { id } = call.facts;
    const { wav, seconds } = hum(words);
    recordings.set(id, { wav, words });
    await exchange.hangUp(call, { recording: { id, seconds } });
    if (context.isLive) context.later(TIME_TO_TRANSCRIBE, () => transcribe(call));
  }

  return { recordings, callBusiness, leaveVoicemail, transcribe };
}

export type IncomingCalls = ReturnType<typeof serveIncomingCalls>;
