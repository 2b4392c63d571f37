import type { Instant } from '@/domain/core/time';

/** Something that a stand-in accepted for delivery. */
export interface Sent {
  id: string;
  at: Instant;
  channel: string;
  from: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  attachments: { filename: string; contentType: string; content: string }[];
}

export function createSentLog(now: () => Instant) {
  const entries: Sent[] = [];
  return {
    add(entry: Pick<Sent, 'channel' | 'to' | 'text'> & Partial<Sent>): Sent {
      const blank = { from: '', subject: '', html: '', headers: {}, attachments: [] };
      const sent = { id: crypto.randomUUID(), at: now(), ...blank, ...entry };
      entries.push(sent);
      return sent;
    },
    /** Oldest first. */
    all: () => [...entries],
    to: (address: string) => entries.filter(({ to }) => to.toLowerCase() === address.toLowerCase()),
    get(id: string): Sent {
      const sent = entries.find((entry) => entry.id === id);
      if (!sent) throw new Error('The stand-ins hold no such message');
      return sent;
    },
  };
}

export type SentLog = ReturnType<typeof createSentLog>;
