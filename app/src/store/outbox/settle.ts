import { baseApi, refreshCopies } from '@/api/baseApi';
import { sleep } from '@/utils/timing';

import type { Thunk } from '..';
import { oneAtATime } from '../oneAtATime';
import { writesRemoved, type QueuedWrite } from './slice';
import { removeWrites } from './storage';

const POLL_MS = 30;

const tagsOf = (writes: QueuedWrite[]) => [...new Set(writes.flatMap((write) => write.invalidates))];

export const discardWrites =
  (writes: QueuedWrite[]): Thunk =>
  async (dispatch) => {
    dispatch(writesRemoved(writes.map(({ key }) => key)));
    await removeWrites(writes);
  };

/** Refetches what the sent writes outdated, then drops them together, so that no effect blinks off the screen. */
export const settleSentWrites = oneAtATime(async (dispatch, getState) => {
  const sent = getState().outbox.filter(({ state }) => state === 'sent');
  if (sent.length === 0 || !getState().connection.isOnline) return;

  const startedAt = Date.now();
  const tags = tagsOf(sent);
  function isRefetching(): boolean {
    const { queries, provided } = getState().api;
    const outdated = baseApi.util.selectInvalidatedBy(getState(), tags).map((query) => query.queryCacheKey);
    // A first read has not named its tags yet.
    return Object.entries(queries).some(
      ([key, query]) => query?.status === 'pending' && (outdated.includes(key) || !(key in provided.keys)),
    );
  }
  dispatch(baseApi.util.invalidateTags(tags));
  do await sleep(POLL_MS);
  while (isRefetching());

  // A closed screen is not refetched, and would be without these writes when it is next opened offline.
  const delayedTags = tagsOf(sent.filter((write) => write.wasDelayed));
  const areCopiesFresh = delayedTags.length === 0 || (await refreshCopies(dispatch, delayedTags, startedAt));
  if (areCopiesFresh && getState().connection.isOnline && !isRefetching()) await dispatch(discardWrites(sent));
  else void dispatch(settleSentWrites());
});
