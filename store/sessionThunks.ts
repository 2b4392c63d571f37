import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unwatch } from '@/services/documents';
import { isDenied } from '@/services/errors';
import {
  endSession,
  reconnect,
  signInWithGoogle,
  watchAccount,
  watchMember,
  watchUser,
  watchWorkspace,
} from '@/services/session';
import { showError } from '@/services/toast';

import { connectionChanged } from './launch';
import {
  accountChanged,
  memberChanged,
  userChanged,
  workspaceChanged,
  workspaceLeft,
} from './session';
import type { Thunk } from './thunk';

export const followConnection =
  (): Thunk<Unwatch> =>
  (dispatch, getState, { backend }) => {
    // Only `isConnected` is used, so NetInfo need not ping a server of Google's every minute.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline === getState().launch.isOnline) return;
      dispatch(connectionChanged(isOnline));
      if (isOnline) reconnect(backend).catch(showError);
    });
  };

/** A suspended app hears of no change of network, and its connection to Firestore dies unseen. */
export const followForeground =
  (): Thunk<Unwatch> =>
  (_dispatch, _getState, { backend }) => {
    let wasAway = false;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') wasAway = true;
      if (state !== 'active' || !wasAway) return;
      wasAway = false;
      Promise.all([NetInfo.refresh(), reconnect(backend)]).catch(showError);
    });
    return () => subscription.remove();
  };

/** If a sign-in merely expires, unsent work waits for the same person to come back. */
export const followUser =
  (): Thunk<Unwatch> =>
  (dispatch, getState, { backend }) =>
    watchUser(backend, (user) => {
      const { member } = getState().session;
      if (user && member && user.uid !== member.id) dispatch(workspaceLeft());
      dispatch(userChanged(user));
    });

export const followAccount =
  (uid: string): Thunk<Unwatch> =>
  (dispatch, getState, { backend }) =>
    watchAccount(backend, uid, {
      onValue: (account) => {
        const workspaceId = account?.workspaceId ?? null;
        const { workspace } = getState().session;
        if (workspace && workspace.id !== workspaceId) dispatch(workspaceLeft());
        dispatch(accountChanged({ workspaceId }));
      },
      // Signing out is the one thing that denies a person their own account.
      onError: (error) => isDenied(error) || showError(error),
    });

export const followWorkspace =
  (workspaceId: string, uid: string): Thunk<Unwatch> =>
  (dispatch, _getState, { backend }) => {
    // A removed member is denied here. Reconnecting fetches their account afresh, which says so.
    const onError = (error: unknown) =>
      isDenied(error) ? reconnect(backend).catch(showError) : showError(error);
    const unwatchWorkspace = watchWorkspace(backend, workspaceId, {
      onValue: (workspace) => dispatch(workspaceChanged(workspace)),
      onError,
    });
    const unwatchMember = watchMember(
      backend,
      { workspaceId, uid },
      { onValue: (member) => dispatch(memberChanged(member)), onError },
    );
    return () => {
      unwatchWorkspace();
      unwatchMember();
    };
  };

export const signIn =
  (): Thunk<Promise<void>> =>
  async (_dispatch, getState, { backend, device }) => {
    // A retry after a stalled sign-in starts from the beginning.
    if (getState().session.user) await endSession(backend);
    const idToken = await device.googleAccount.requestIdToken();
    if (idToken) await signInWithGoogle(backend, idToken);
  };

export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend, device }) => {
    dispatch(userChanged(null));
    await endSession(backend);
    dispatch(workspaceLeft());
    await device.googleAccount.forget();
  };
