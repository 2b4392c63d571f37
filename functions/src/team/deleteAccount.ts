import { atomically } from '../core/changes';
import { exists, read } from '../core/documents';
import type { SignedInCaller } from '../core/server';
import { accountDoc } from '../workspaces/members';
import { handOver } from './handover';
import { stageLeaving } from './leaving';

function ignoreMissingUser(error: unknown) {
  const isGone = error instanceof Error && 'code' in error && error.code === 'auth/user-not-found';
  if (!isGone) throw error;
}

/** The sign-in goes last, so that someone whose deletion was interrupted can ask again. */
export async function deleteAccount(caller: SignedInCaller) {
  const { uid } = caller.user;
  const handover = await atomically(caller, async (changes) => {
    const account = await read(accountDoc(caller, uid));
    if (exists(account)) changes.deleteSeen(account);
    return stageLeaving(caller, changes, account);
  });

  // Workspaces that they left long ago still hold their name and email.
  const memberships = await caller.db.collectionGroup('members').where('userId', '==', uid).get();
  const ended = memberships.docs.filter((member) => member.get('status') === 'removed');
  await Promise.all(ended.map(({ ref }) => ref.delete()));

  if (handover) await handOver(caller, handover);
  await caller.auth.deleteUser(uid).catch(ignoreMissingUser);
}
