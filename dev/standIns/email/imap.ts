import { createServer } from 'node:net';

import hoodiecrow from 'hoodiecrow-imap';

import { SECOND } from '@/domain/core/time';

import { listen } from '../../server/http';
import type { StandInContext } from '../core/standIn';
import { MAIL_ACCOUNT } from './account';

export async function startImap({ faults }: StandInContext, port?: number) {
  const imap = hoodiecrow({
    users: { [MAIL_ACCOUNT.user]: { password: MAIL_ACCOUNT.password } },
    // The mailbox starts empty, so a reader's bookmark from an earlier start must not count.
    storage: { INBOX: { uidvalidity: Math.floor(Date.now() / SECOND) }, '': {} },
  });
  const server = createServer(async (socket) => {
    socket.on('error', () => socket.destroy());
    const fault = await faults.meet('imap');
    if (fault === 'none' || fault === 'slow') imap.createClient(socket);
    else socket.end('* BYE The mailbox is unavailable\r\n');
  });
  const listener = await listen(server, port);

  return {
    config: { ...MAIL_ACCOUNT, port: listener.port },
    // The server counts a message's characters as its bytes.
    append: (raw: Buffer | string) =>
      void imap.appendMessage('INBOX', [], new Date(), Buffer.from(raw).toString('latin1')),
    stop: listener.close,
  };
}
