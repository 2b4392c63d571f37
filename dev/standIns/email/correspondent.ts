import type { Sent } from '../core/sentLog';
import { composeBounce, composeEmail, replyTo, type IncomingEmail } from './compose';

/** Writes to the deployment's mailbox. The server finds it there when it next looks. */
export function createCorrespondent(receiveRaw: (raw: Buffer | string) => void) {
  const receive = async (email: IncomingEmail) => receiveRaw(await composeEmail(email));
  return {
    receiveRaw,
    receive,
    reply: (original: Sent, text: string, changes: IncomingEmail = {}) =>
      receive({ ...replyTo(original, text), ...changes }),
    /** The usual status says that there is no such mailbox. */
    bounce: (original: Sent, status = '5.1.1') => receiveRaw(composeBounce(original, status)),
  };
}

export type Correspondent = ReturnType<typeof createCorrespondent>;
