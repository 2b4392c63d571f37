import { ImapFlow } from 'imapflow';
import { boolean, number, object, string, type InferType } from 'yup';

import { SECOND } from '@/domain/core/time';

import { logFailure } from '../core/log';
import { ProviderError } from './providerError';

// What is left after this waits for the next read.
const TIME_PER_READ = 40 * SECOND;
const MAX_EMAIL_BYTES = 36 * 1024 * 1024;

export const imapConfigSchema = object({
  host: string().required(),
  port: number().required(),
  user: string().required(),
  password: string().required(),
  tls: boolean().default(true),
});

/** A place in the mailbox. UIDs mean nothing once the server changes its UIDVALIDITY. */
export interface MailboxPosition {
  uidValidity: string;
  uid: number;
}

function explainFailedConnection({ authenticationFailed }: { authenticationFailed?: boolean }) {
  const problem = authenticationFailed ? 'refused the login' : "can't be reached";
  throw new ProviderError('temporary', `The mailbox ${problem}`);
}

export function createMailbox(config: InferType<typeof imapConfigSchema>) {
  return {
    /** The emails that came after `position`, oldest first. They are left unread. */
    async *readAfter(position: MailboxPosition | null) {
      const client = new ImapFlow({
        host: config.host,
        port: config.port,
        secure: config.tls,
        auth: { user: config.user, pass: config.password },
        connectionTimeout: 10 * SECOND,
        greetingTimeout: 10 * SECOND,
        socketTimeout: 30 * SECOND,
        disableAutoIdle: true,
        logger: false,
      });
      client.on('error', (error) => logFailure('The mailbox connection broke', error));
      try {
        const deadline = performance.now() + TIME_PER_READ;
        await client.connect().catch(explainFailedConnection);
        const inbox = await client.mailboxOpen('INBOX', { readOnly: true });
        const uidValidity = String(inbox.uidValidity);
        const lastUid = position?.uidValidity === uidValidity ? position.uid : 0;
        const found = await client.search({ uid: `${lastUid + 1}:*` }, { uid: true });
        // "N:*" always matches the newest email, even when its UID is below N.
        const uids = (found || []).filter((uid) => uid > lastUid).sort((a, b) => a - b);
        for (const uid of uids) {
          const query = { source: { maxLength: MAX_EMAIL_BYTES } };
          const email = await client.fetchOne(String(uid), query, { uid: true });
          if (email && email.source) yield { position: { uidValidity, uid }, raw: email.source };
          if (performance.now() >= deadline) return;
        }
      } finally {
        client.close();
      }
    },
  };
}
