import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, Member, Workspace } from '@/domain/workspaces/types';
import type { User } from '@/services/session';

/** Every slice that holds a workspace's data empties itself on this. */
export const workspaceLeft = createAction('session/workspaceLeft');

interface SessionState {
  user: User | null;
  /** Null until the server has said which workspace the user is in, if any. */
  account: Account | null;
  workspace: Workspace | null;
  member: Member | null;
}

const initialState: SessionState = { user: null, account: null, workspace: null, member: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged(state, { payload }: PayloadAction<User | null>) {
      if (payload?.uid !== state.user?.uid) state.account = null;
      state.user = payload;
    },
    accountChanged(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
    },
    workspaceChanged(state, { payload }: PayloadAction<Workspace | null>) {
      state.workspace = payload;
    },
    memberChanged(state, { payload }: PayloadAction<Member | null>) {
      state.member = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(workspaceLeft, (state) => ({ ...state, workspace: null, member: null })),
  selectors: {
    selectStage({ user, account, workspace, member }) {
      if (!user) return 'signedOut';
      if (account?.workspaceId === null) return 'noWorkspace';
      return account && workspace && member ? 'ready' : 'loading';
    },
  },
});

export const { userChanged, accountChanged, workspaceChanged, memberChanged } =
  sessionSlice.actions;
export const { selectStage } = sessionSlice.selectors;
