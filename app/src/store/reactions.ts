import type { Middleware } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { probe, tokenRejected } from '@/api/client';
import { backoffMs, sleep } from '@/utils/timing';

import type { RootState, Thunk } from '.';
import { flushOutbox } from './outbox/flush';
import { oneAtATime } from './oneAtATime';
import { endLostSession, finishSignOut, storeSession } from './sessionActions';

const probeUntilOnline = oneAtATime(async (dispatch, getState) => {
  for (let attempt = 0; !getState().connection.isOnline; attempt++) {
    await sleep(backoffMs(attempt));
    await probe(dispatch);
  }
});

/** What follows from a change of connection or session, whichever request caused it. */
export const reactions: Middleware = (store) => (next) => (action) => {
  const dispatch = store.dispatch as (thunk: Thunk) => void;
  const before = store.getState() as RootState;
  const result = next(action);
  const after = store.getState() as RootState;

  if (tokenRejected.match(action)) dispatch(endLostSession(action.payload));
  if (after.session !== before.session) void storeSession(after.session);
  if (baseApi.internalActions.onFocus.match(action)) dispatch(flushOutbox());
  if (before.connection.isOnline && !after.connection.isOnline) dispatch(probeUntilOnline());
  if (!before.connection.isOnline && after.connection.isOnline) {
    dispatch(flushOutbox());
    dispatch(finishSignOut());
    store.dispatch(baseApi.internalActions.onOnline());
  }
  return result;
};
