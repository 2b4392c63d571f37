import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Account, Member, Workspace } from '@/domain/workspaces/types';

import type { Backend } from './backend';
import { watchPath, type Unwatch, type Watcher } from './documents';

export interface User {
  uid: string;
  email: string;
  name: string;
}

export async function signInWithGoogle({ auth }: Backend, idToken: string) {
  await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
}

export function endSession({ auth }: Backend) {
  return signOut(auth);
}

export function watchUser({ auth }: Backend, onUser: (user: User | null) => void): Unwatch {
  return onAuthStateChanged(auth, (user) =>
    onUser(user && { uid: user.uid, email: user.email ?? '', name: user.displayName ?? '' }),
  );
}

export function watchAccount(backend: Backend, uid: string, watcher: Watcher<Account | null>) {
  return watchPath(backend, `users/${uid}`, watcher);
}

export function watchWorkspace(backend: Backend, id: string, watcher: Watcher<Workspace | null>) {
  return watchPath(backend, `workspaces/${id}`, watcher);
}

export function watchMember(
  backend: Backend,
  { workspaceId, uid }: { workspaceId: string; uid: string },
  watcher: Watcher<Member | null>,
) {
  return watchPath(backend, `workspaces/${workspaceId}/members/${uid}`, watcher);
}

/** Firestore cannot see a phone's connection come back, and would wait up to a minute to retry. */
export async function reconnect({ db }: Backend) {
  await disableNetwork(db);
  await enableNetwork(db);
}
