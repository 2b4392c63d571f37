import type { Action } from '../core/standIn';
import { dialed } from '../telephony/numbers';
import type { CarrierCall, Exchange } from './exchange';
import type { IncomingCalls } from './incoming';

type Fields = Parameters<Action>[0];

/** What the simulator's page, and a script, can do in a call. */
export function callActions(exchange: Exchange, incoming: IncomingCalls): Record<string, Action> {
  const onCall =
    (done: string, act: (call: CarrierCall, fields: Fields) => unknown): Action =>
    async (fields) => {
      const call = exchange.calls.find(({ facts }) => facts.id === fields.id);
      if (!call) throw new Error('The simulator has no such call');
      await act(call, fields);
      return done;
    };

  return {
    async call({ from, to = '' }) {
      await incoming.callBusiness(from ? dialed(from) : null, dialed(to));
      return `Calling ${to}`;
    },
    pickUp: onCall('Picked up', (call, { number = '' }) => exchange.pickUp(call, number)),
    pressKey: onCall('Accepted', (call, { number = '' }) => exchange.pressKey(call, number)),
    ringOut: onCall('Nobody accepted in time', exchange.ringOut),
    answer: onCall('Answered', exchange.answerAsCustomer),
    hangUp: onCall('Hung up', (call) => exchange.hangUp(call)),
    leaveVoicemail: onCall('Left a voicemail. Its transcript follows', (call, { words = '' }) =>
      incoming.leaveVoicemail(call, words),
    ),
    transcribe: onCall('Transcribed', incoming.transcribe),
  };
}
