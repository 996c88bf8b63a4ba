import { baseApi } from '@/api/baseApi';
import { send } from '@/api/client';
import { isTemporary, type Failure } from '@/api/failure';
import { backoffMs, sleep } from '@/utils/timing';

import type { RootState, Thunk } from '..';
import { writesRemoved, writeStored, type QueuedWrite } from './slice';
import { removeWrites, saveWrite } from './storage';

export type Outcome<Reply> =
  { state: 'saved'; reply: Reply } | { state: 'waiting' } | { state: 'refused'; failure: Failure };

/** By key, the screens that are still open and waiting to hear how their write went. */
export const awaitedWrites = new Map<string, (outcome: Outcome<unknown>) => void>();

const SETTLE_POLL_MS = 30;
const flushingStores = new WeakSet<() => RootState>();

function tell(key: string, outcome: Outcome<unknown>): void {
  awaitedWrites.get(key)?.(outcome);
  awaitedWrites.delete(key);
}

export const discardWrites =
  (writes: QueuedWrite[]): Thunk =>
  async (dispatch) => {
    dispatch(writesRemoved(writes.map(({ key }) => key)));
    await removeWrites(writes);
  };

/** Refetches what a sent write outdated, then drops it, so that its effect never blinks off the screen. */
const settle =
  (write: QueuedWrite): Thunk =>
  async (dispatch, getState) => {
    dispatch(baseApi.util.invalidateTags([...write.invalidates]));
    do await sleep(SETTLE_POLL_MS);
    while (Object.values(getState().api.queries).some((query) => query?.status === 'pending'));
    if (getState().connection.isOnline) await dispatch(discardWrites([write]));
  };

/** Sends one write, and gives false if it has to be tried again. */
const deliver =
  (write: QueuedWrite): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { data, error } = await send(dispatch, {
      data: {},
      ...write.request,
      headers: { 'Idempotency-Key': write.key },
    });
    if (getState().session.accountId !== write.accountId || (error && isTemporary(error))) return false;

    const answered: QueuedWrite = { ...write, state: error ? 'refused' : 'sent', failure: error };
    if (error && awaitedWrites.has(write.key)) {
      // The form is still open with what was typed, and shows the refusal itself.
      await dispatch(discardWrites([write]));
    } else {
      // If this cannot be stored the write is only sent again, which its key makes harmless.
      await saveWrite(answered).catch(() => {});
      dispatch(writeStored(answered));
    }
    if (error) dispatch(baseApi.util.invalidateTags([...write.invalidates]));
    else void dispatch(settle(answered));
    tell(write.key, error ? { state: 'refused', failure: error } : { state: 'saved', reply: data });
    return true;
  };

/** Sends the waiting writes one at a time, oldest first, until none is left or the connection is gone. */
export const flushOutbox = (): Thunk => async (dispatch, getState) => {
  if (flushingStores.has(getState)) return;
  flushingStores.add(getState);
  try {
    for (const write of getState().outbox) if (write.state === 'sent') void dispatch(settle(write));

    for (let failures = 0; getState().connection.isOnline;) {
      const next = getState().outbox.find(({ state }) => state === 'waiting');
      if (!next) break;
      failures = (await dispatch(deliver(next))) ? 0 : failures + 1;
      if (failures === 0) continue;
      releaseScreens();
      if (getState().connection.isOnline) await sleep(backoffMs(failures));
    }
  } finally {
    flushingStores.delete(getState);
    releaseScreens();
  }
};

function releaseScreens(): void {
  for (const key of [...awaitedWrites.keys()]) tell(key, { state: 'waiting' });
}
