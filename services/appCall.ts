import type { AudioLine, Softphone } from './device/softphone';

interface Steps {
  /** Takes the offer to the gateway, and resolves to its answer. */
  dial: (offer: string) => Promise<string>;
  endAtGateway: () => Promise<unknown>;
  onMicrophoneRefused: () => void;
  onDropped: () => void;
}

/** Starts a call with its audio in the app. It can be muted or hung up at any step of the way. */
export function startAppCall(softphone: Softphone, steps: Steps) {
  let line: AudioLine | null = null;
  let isMuted = false;
  let isOver = false;

  async function connect() {
    const opened = await softphone.openLine(steps.onDropped);
    if (isOver) return opened?.close();
    if (!opened) return steps.onMicrophoneRefused();
    line = opened;
    opened.setMuted(isMuted);
    const answer = await steps.dial(opened.offer);
    if (!isOver) await opened.connect(answer);
  }

  const connecting = connect().catch((error: unknown) => {
    // Hanging up closes the line, which fails whatever step was under way.
    if (!isOver) throw error;
  });

  return {
    connecting,

    setMuted(value: boolean) {
      isMuted = value;
      line?.setMuted(value);
    },

    async hangUp() {
      isOver = true;
      if (!line) return;
      line.close();
      line = null;
      // The gateway can end only a call that has reached it.
      await Promise.allSettled([connecting]);
      // If it cannot be told, it ends the call by itself once the audio has stopped.
      await Promise.allSettled([steps.endAtGateway()]);
    },
  };
}

export type AppCall = ReturnType<typeof startAppCall>;
