import { collectionAt, readData } from '../../core/documents';
import { logFailure } from '../../core/log';
import type { Server } from '../../core/server';
import type { MailboxPosition } from '../../providers/mailbox';
import { receiveEmail } from './receiveEmail';

// After this many runs, an email that cannot be filed is left in the mailbox so the rest can be.
const MAX_FAILURES = 5;

interface Bookmark {
  position: MailboxPosition | null;
  /** How often the email after `position` has failed. */
  failures: number;
}

export async function checkMailbox(server: Server) {
  const { mailbox } = server.providers;
  if (!mailbox) return;
  const ref = collectionAt<Bookmark>(server, 'system').doc('mailbox');
  let bookmark = (await readData(ref)) ?? { position: null, failures: 0 };

  for await (const { position, raw } of mailbox.readAfter(bookmark.position)) {
    try {
      await receiveEmail(server, raw);
    } catch (error) {
      logFailure(`Could not file the email with UID ${position.uid}`, error);
      const failures = bookmark.failures + 1;
      if (failures < MAX_FAILURES) {
        await ref.set({ ...bookmark, failures });
        return;
      }
    }
    bookmark = { position, failures: 0 };
    await ref.set(bookmark);
  }
}
