declare module 'hoodiecrow-imap' {
  import type { Socket } from 'node:net';

  interface ImapServer {
    createClient(socket: Socket): void;
    appendMessage(mailbox: string, flags: string[], receivedAt: Date, raw: string): void;
  }

  export default function hoodiecrow(options: {
    users: Record<string, { password: string }>;
    storage: Record<string, { uidvalidity?: number }>;
  }): ImapServer;
}
