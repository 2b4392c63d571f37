import type { Request } from 'express';
import { date, number, object, string, type InferType } from 'yup';

import { parseInput } from '@/domain/core/fields';
import { truncate } from '@/domain/core/text';

import { createGateway, envelopeSchema, type GatewayConfig } from './gateway';
import { ProviderError } from './providerError';
import { e164Field, TELEPHONY } from './telephony';

const MAX_TRANSCRIPT_LENGTH = 5000;

const callSchema = object({
  id: string().required().max(200),
  reference: string().max(600).nullable().default(null),
  // Carriers have many ways to say that a number is withheld.
  from: string().max(200).nullable().default(null),
  to: e164Field(),
  startedAt: date().required(),
  answeredAt: date().nullable().default(null),
  answeredBy: string().max(200).nullable().default(null),
  endedAt: date().nullable().default(null),
  recording: object({ id: string().required().max(200), seconds: number().required().min(0) })
    .nullable()
    .default(null),
  transcript: string().nullable().default(null),
});

/** Rings these phones at once. The first to pick up and press the key gets the call. */
export interface Ring {
  phones: { memberId: string; number: string }[];
  callerId: string;
  seconds: number;
  prompt: string;
  acceptKey: string;
}

/** Our answer to an incoming call. */
export interface Routing {
  ring: Ring;
  voicemail: { greeting: string; maxSeconds: number };
}

export interface OutgoingCall {
  /** Comes back in the call's events. */
  reference: string;
  from: string;
  to: string;
}

function reportOf(call: InferType<typeof callSchema>) {
  const { recording, transcript } = call;
  return {
    ...call,
    startedAt: call.startedAt.getTime(),
    answeredAt: call.answeredAt?.getTime() ?? null,
    endedAt: call.endedAt?.getTime() ?? null,
    recording: recording && { id: recording.id, seconds: Math.round(recording.seconds) },
    transcript: transcript && truncate(transcript.trim(), MAX_TRANSCRIPT_LENGTH),
  };
}

/** A call as far as the gateway knew it when it sent an event. */
export type CallReport = ReturnType<typeof reportOf>;

/** Calls and recordings. The contract is in docs/telephony-gateway.md. */
export function createVoice(config: GatewayConfig) {
  const gateway = createGateway(TELEPHONY, config);
  return {
    /** Returns the answer to a WebRTC offer. */
    async callFromApp(idempotencyKey: string, call: OutgoingCall & { offer: string }) {
      const answer = object({ answer: string().required() });
      return (await gateway.post('/calls/webrtc', idempotencyKey, call, answer)).answer;
    },

    async callThroughPhone(idempotencyKey: string, call: OutgoingCall & { ring: Ring }) {
      await gateway.post('/calls/bridge', idempotencyKey, call, object());
    },

    async hangUp(idempotencyKey: string, reference: string) {
      await gateway.post('/calls/hang-up', idempotencyKey, { reference }, object());
    },

    async fetchRecording(id: string) {
      const response = await gateway.download(`/recordings?${new URLSearchParams({ id })}`);
      const type = response.headers.get('content-type') ?? '';
      if (!type.startsWith('audio/')) {
        throw new ProviderError('permanent', `${TELEPHONY} sent something that is not audio`);
      }
      return { type, bytes: Buffer.from(await response.arrayBuffer()) };
    },

    async deleteRecording(idempotencyKey: string, id: string) {
      await gateway.post('/recordings/delete', idempotencyKey, { id }, object());
    },

    /** Null for a kind of event that we have no use for. */
    readCallEvent(request: Request) {
      const { type, data } = gateway.readEvent(request, envelopeSchema);
      if (type !== 'call.incoming' && type !== 'call.updated') return null;
      return { type, report: reportOf(parseInput(callSchema, data)) } as const;
    },
  };
}
