import {
  createListenerMiddleware,
  isAnyOf,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { CallableRequest } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { SECOND } from '@/domain/core/time';
import type { Connection } from '@/services/backend';
import { saveDraft } from '@/services/drafts';
import { callServer } from '@/services/server';
import { showProblem } from '@/services/toast';

import { connectionChanged } from './launch';
import { callQueued, callRefused, callRemoved, callRetried, draftSaved, sendNow } from './outbox';
import type { RootState } from './reducer';
import type { Environment, Thunk } from './thunk';

const PAUSE_BETWEEN_SAVES = SECOND;
const PAUSE_AFTER_FAILURE = 5 * SECOND;
// A request can hang when a phone changes network, and all else in the outbox waits behind it.
const CALL_TIMEOUT = 20 * SECOND;

function canSend({ launch, session, outbox }: RootState): boolean {
  const hasWork =
    outbox.calls.some(({ refusal }) => refusal === null) || Object.keys(outbox.drafts).length > 0;
  return hasWork && launch.isOnline && session.user !== null && session.member !== null;
}

/** Resolves to false if a call could not get through. */
const sendCalls =
  (connection: Connection): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const stuckLanes = new Set<string>();
    const nextCall = () =>
      getState().outbox.calls.find(({ refusal, lane }) => !refusal && !stuckLanes.has(lane));

    for (let call = nextCall(); call; call = nextCall()) {
      const { id, name, input, lane } = call;
      try {
        const request = { name, input, workspaceId: connection.workspaceId } as CallableRequest;
        await callServer(connection, request, { timeout: CALL_TIMEOUT });
        dispatch(callRemoved(id));
      } catch (error) {
        // A sign-in that could not be renewed on a bad connection is no verdict on the call.
        if (error instanceof Refusal && error.code !== 'unauthenticated') {
          dispatch(callRefused({ id, refusal: error.message }));
          showProblem(error.message);
        } else {
          stuckLanes.add(lane);
        }
      }
    }
    return stuckLanes.size === 0;
  };

/** Resolves to false if a save could not get through. */
const sendDrafts =
  (connection: Connection): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const results = await Promise.allSettled(
      Object.values(getState().outbox.drafts).map(async (save) => {
        const draft = await saveDraft(connection, save);
        dispatch(draftSaved({ save, draft }));
        if (draft.id !== save.draftId) {
          showProblem(`This was changed elsewhere, so your edits are in “${draft.content.title}”`);
        }
      }),
    );
    return results.every(({ status }) => status === 'fulfilled');
  };

/** Empties the outbox whenever it holds something and the device is online. */
export function createOutboxSender({ backend }: Environment) {
  const sender = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, Environment, UnknownAction>
  >();
  const cannotWait = isAnyOf(callQueued, callRetried, connectionChanged, sendNow);
  let isSending = false;
  let isHurried = false;

  sender.startListening({
    predicate: (_action, state) => canSend(state),
    effect: async (action, { dispatch, getState, condition }) => {
      isHurried ||= cannotWait(action);
      if (isSending) return;
      isSending = true;
      while (canSend(getState())) {
        isHurried = false;
        const { workspace, member } = getState().session;
        if (!workspace || !member) break;
        const connection = { ...backend, workspaceId: workspace.id, uid: member.id };
        const sent = await Promise.all([
          dispatch(sendCalls(connection)),
          dispatch(sendDrafts(connection)),
        ]);
        const pause = sent.includes(false) ? PAUSE_AFTER_FAILURE : PAUSE_BETWEEN_SAVES;
        if (!isHurried) await condition(cannotWait, pause);
      }
      isSending = false;
    },
  });
  return sender.middleware;
}
