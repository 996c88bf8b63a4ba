import { baseApi, invalidate, isOutdatedBy, noteWritten, refreshCopies, type ReadCall, type Tag } from '@/api/baseApi';

import type { Thunk } from '..';
import { oneAtATime } from '../oneAtATime';
import { writesRemoved, type QueuedWrite } from './slice';
import { inTurn, removeWrites } from './storage';

export const tagsOf = (writes: QueuedWrite[]) => [...new Set(writes.flatMap((write) => write.invalidates))];

export const discardWrites =
  (writes: QueuedWrite[]): Thunk =>
  (dispatch) =>
    inTurn(() => {
      dispatch(writesRemoved(writes.map(({ key }) => key)));
      return removeWrites(writes);
    });

/** Resolves once no read under `tags` is under way, those that start meanwhile included. */
const readsFinished =
  (tags: Tag[]): Thunk =>
  async (dispatch) => {
    const running = () =>
      dispatch(baseApi.util.getRunningQueriesThunk()).filter(({ arg }) => isOutdatedBy(arg as ReadCall, tags));
    while (running().length > 0) await Promise.all(running());
  };

/** Refetches what the sent writes outdated, then drops them together, so that no effect blinks off the screen. */
export const settleSentWrites = oneAtATime(async (dispatch, getState) => {
  const sent = getState().outbox.filter(({ state }) => state === 'sent');
  if (sent.length === 0 || !getState().connection.isOnline) return;

  const startedAt = Date.now();
  const tags = tagsOf(sent);
  noteWritten(tags);
  dispatch(invalidate(tags));
  await dispatch(readsFinished(tags));

  // A closed screen is not refetched, and would be without these writes when it is next opened offline.
  const delayedTags = tagsOf(sent.filter((write) => write.wasDelayed));
  const areCopiesFresh = delayedTags.length === 0 || (await refreshCopies(dispatch, delayedTags, startedAt));
  await dispatch(readsFinished(tags));
  if (areCopiesFresh && getState().connection.isOnline) await dispatch(discardWrites(sent));
  else void dispatch(settleSentWrites());
});
