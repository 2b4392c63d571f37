/** The app's end of one call's audio. */
export interface AudioLine {
  /** A WebRTC offer, for the gateway to answer. */
  offer: string;
  connect: (answer: string) => Promise<void>;
  setMuted: (isMuted: boolean) => void;
  /** Also lets go of the microphone. */
  close: () => void;
}

export interface Softphone {
  /** Asks for the microphone, and resolves to null if it is refused. */
  openLine: (onDropped: () => void) => Promise<AudioLine | null>;
}
