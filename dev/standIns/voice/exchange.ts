import { SECOND } from '@/domain/core/time';
import type { Ring } from '@/functions/src/providers/voice';

import type { GatewayStandIn } from '../core/gateway';
import type { StandInContext } from '../core/standIn';

export const CALL_HOOK = '/hooks/calls';
const TIME_TO_PICK_UP = 8 * SECOND;

/** A call as the gateway's events tell it. */
export interface CallFacts {
  id: string;
  reference?: string;
  from: string | null;
  to: string;
  startedAt: Date;
  answeredAt?: Date;
  answeredBy?: string;
  endedAt?: Date;
  recording?: { id: string; seconds: number };
  transcript?: string;
}

export type Stage = 'ringingTeam' | 'ringingCustomer' | 'talking' | 'atVoicemail' | 'ended';

export interface CarrierCall {
  facts: CallFacts;
  stage: Stage;
  /** The members' phones that the server asked to have rung. */
  ring?: Ring;
  /** Those of them that were picked up, and are waiting for the key press. */
  listening: string[];
  greeting?: string;
  closeAudio?: () => Promise<void>;
}

/** The carrier's calls, and what the people at either end can do in one. */
export function createExchange(context: StandInContext, gateway: GatewayStandIn) {
  const calls: CarrierCall[] = [];
  const now = () => new Date(context.now());

  function report(call: CarrierCall, news: Partial<CallFacts>) {
    call.facts = { ...call.facts, ...news };
    return gateway.sendEvent(CALL_HOOK, 'call.updated', call.facts);
  }

  function enter(call: CarrierCall, stage: Stage) {
    call.stage = stage;
    if (!context.isLive) return;
    if (stage === 'ringingCustomer') context.later(TIME_TO_PICK_UP, () => answerAsCustomer(call));
    if (stage === 'ringingTeam' && call.ring) {
      context.later(call.ring.seconds * SECOND, () => ringOut(call));
    }
  }

  function open(start: Omit<CarrierCall, 'listening'>): CarrierCall {
    const call = { ...start, listening: [] };
    calls.push(call);
    enter(call, call.stage);
    return call;
  }

  /** What a member does, and also what the voicemail of a switched-off phone does. */
  function pickUp(call: CarrierCall, number: string) {
    call.listening.push(number);
  }

  async function pressKey(call: CarrierCall, number: string) {
    const phone = call.ring?.phones.find((each) => each.number === number);
    if (call.stage !== 'ringingTeam' || !phone) throw new Error(`${number} is not ringing`);
    if (call.facts.reference) return enter(call, 'ringingCustomer');
    enter(call, 'talking');
    await report(call, { answeredAt: now(), answeredBy: phone.memberId });
  }

  async function answerAsCustomer(call: CarrierCall) {
    if (call.stage !== 'ringingCustomer') return;
    enter(call, 'talking');
    await report(call, { answeredAt: now() });
  }

  /** Skips to the end of the time for which the members' phones ring. */
  async function ringOut(call: CarrierCall) {
    if (call.stage !== 'ringingTeam') return;
    if (call.facts.reference) await hangUp(call);
    else enter(call, 'atVoicemail');
  }

  async function cutOff(call: CarrierCall) {
    enter(call, 'ended');
    await call.closeAudio?.();
  }

  async function hangUp(call: CarrierCall, news: Partial<CallFacts> = {}) {
    if (call.stage === 'ended') return;
    await cutOff(call);
    await report(call, { ...news, endedAt: now() });
  }

  return { calls, now, open, report, pickUp, pressKey, answerAsCustomer, ringOut, cutOff, hangUp };
}

export type Exchange = ReturnType<typeof createExchange>;
