import { useEffect, useState } from 'react';

import { startAppCall, type AppCall } from '@/services/appCall';
import { newId } from '@/services/ids';
import { showError, showProblem } from '@/services/toast';

import { useAction } from './core/useAction';
import { useEnvironment } from './core/useEnvironment';
import { useServer } from './core/useServer';
import { useCall } from './useCalls';

export interface Attempt {
  callId: string;
  to: string;
  /** Null for a call through the forwarding phone, which goes on without the app. */
  appCall: AppCall | null;
  isOver?: boolean;
}

/** Makes one call at a time. A call in the app ends when the screen that uses this closes. */
export function useOutgoingCall() {
  const ask = useServer();
  const { softphone } = useEnvironment().device;
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const [isMicrophoneRefused, setIsMicrophoneRefused] = useState(false);
  const record = useCall(attempt?.callId).value ?? null;
  const ongoing = attempt?.isOver || record?.endedAt ? null : attempt;

  useEffect(() => () => void ongoing?.appCall?.hangUp(), [ongoing]);

  function finish(callId: string) {
    setAttempt((latest) => (latest?.callId === callId ? { ...latest, isOver: true } : latest));
  }

  function callFromApp(to: string) {
    const callId = newId();
    const appCall = startAppCall(softphone, {
      dial: async (offer) => (await ask('callFromApp', { callId, to, offer })).answer,
      endAtGateway: () => ask('hangUpCall', { callId }),
      onMicrophoneRefused() {
        setIsMicrophoneRefused(true);
        finish(callId);
      },
      onDropped() {
        showProblem('The call was cut off. Check your connection');
        finish(callId);
      },
    });
    appCall.connecting.catch((error: unknown) => {
      showError(error);
      finish(callId);
    });
    setIsMicrophoneRefused(false);
    setAttempt({ callId, to, appCall });
  }

  const callThroughPhone = useAction(async (to: string) => {
    const callId = newId();
    await ask('callThroughPhone', { callId, to });
    setAttempt({ callId, to, appCall: null });
  });

  const hangUp = useAction(async ({ callId, appCall }: Attempt) => {
    if (!appCall) await ask('hangUpCall', { callId });
    finish(callId);
  });

  return {
    ongoing,
    record,
    lastDialed: attempt?.to,
    isMicrophoneRefused,
    callFromApp,
    callThroughPhone,
    hangUp,
  };
}

export type OutgoingCall = ReturnType<typeof useOutgoingCall>;
