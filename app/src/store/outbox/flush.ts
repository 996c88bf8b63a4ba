import { invalidate } from '@/api/baseApi';
import { answerOf, send } from '@/api/client';
import { isTemporary, isUnreachable, type Answer, type Failure } from '@/api/failure';
import { askOverSocket } from '@/api/socket';
import { logError } from '@/utils/logError';
import { backoffMs, sleep } from '@/utils/timing';

import type { Thunk } from '..';
import { oneAtATime } from '../oneAtATime';
import { discardWrites, settleSentWrites, tagsOf } from './settle';
import { writesRemoved, writeStored, type QueuedWrite } from './slice';
import { inTurn, loadWrites, saveWrite } from './storage';

export type Outcome<Reply> =
  { state: 'saved'; reply: Reply } | { state: 'waiting' } | { state: 'refused'; failure: Failure };

/** By key, the screens that are waiting to hear how their write went. */
const awaitedWrites = new Map<string, { resolve(outcome: Outcome<unknown>): void; showsRefusal(): boolean }>();
/** Set while the queue waits before its next try. */
let endBackoff: (() => void) | undefined;

function tell(key: string, outcome: Outcome<unknown>): void {
  awaitedWrites.get(key)?.resolve(outcome);
  awaitedWrites.delete(key);
}

function releaseScreens(): void {
  for (const key of [...awaitedWrites.keys()]) tell(key, { state: 'waiting' });
}

/** The socket and REST share the key, so a frame that gets no answer is safe to repeat as a request. */
const transmit =
  ({ key, accountId, request: { frame, ...request } }: QueuedWrite): Thunk<Promise<Answer<unknown> | null>> =>
  async (dispatch, getState) => {
    const isSignedIn = () => getState().session.accountId === accountId;
    const reply = frame && (await askOverSocket(frame, key));
    if (!isSignedIn()) return null;
    const answer = reply
      ? answerOf(reply.status, reply.body)
      : await send(dispatch, request, { headers: { 'Idempotency-Key': key } });
    return isSignedIn() ? answer : null;
  };

/** Sends one write, and gives false if it has to be tried again. */
const deliver =
  (write: QueuedWrite): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const answer = await dispatch(transmit(write));
    if (!answer) return false;

    const { data, error } = answer;
    const wasDiscarded = !getState().outbox.some(({ key }) => key === write.key);
    if (error && wasDiscarded) return true;
    if (error && isTemporary(error)) {
      if (!isUnreachable(error)) dispatch(writeStored({ ...write, failure: error }));
      return false;
    }

    const wasDelayed = !awaitedWrites.has(write.key);
    if (error && (awaitedWrites.get(write.key)?.showsRefusal() || write.isHousekeeping)) {
      // A form that is still open has what was typed, and shows the refusal itself.
      await dispatch(discardWrites([write]));
    } else {
      const answered: QueuedWrite = { ...write, state: error ? 'refused' : 'sent', failure: error, wasDelayed };
      await inTurn(async () => {
        // If this cannot be stored the write is only sent again, which its key makes harmless.
        await saveWrite(answered).catch((cause) => logError('An answered change could not be stored', cause));
        if (getState().session.accountId === write.accountId) dispatch(writeStored(answered));
      });
    }
    if (error) dispatch(invalidate(write.invalidates));
    else void dispatch(settleSentWrites());
    tell(write.key, error ? { state: 'refused', failure: error } : { state: 'saved', reply: data });
    return true;
  };

/** A browser's tabs share the stored queue, so another may have added to it, or sent or discarded some of it. */
const takeInOtherTabs = (): Thunk => (dispatch, getState) =>
  inTurn(async () => {
    const { accountId } = getState().session;
    if (!accountId) return;
    const stored = await loadWrites(accountId);
    if (getState().session.accountId !== accountId) return;

    const known = getState().outbox;
    const knownKeys = new Set(known.map(({ key }) => key));
    const storedKeys = new Set(stored.map(({ key }) => key));
    const added = stored.filter(({ key }) => !knownKeys.has(key));
    // A screen that waits for its answer gets it by sending the write again.
    const gone = known.filter(({ key }) => !storedKeys.has(key) && !awaitedWrites.has(key));
    for (const write of added) dispatch(writeStored(write));
    if (gone.length === 0) return;
    dispatch(writesRemoved(gone.map(({ key }) => key)));
    dispatch(invalidate(tagsOf(gone)));
  }).catch((error) => logError('The stored queue could not be read', error));

/** Sends the waiting writes one at a time, oldest first, until none is left or the connection is gone. */
export const flushOutbox = oneAtATime(async (dispatch, getState) => {
  await dispatch(takeInOtherTabs());
  void dispatch(settleSentWrites());
  try {
    for (let failures = 0; getState().connection.isOnline;) {
      const next = getState().outbox.find(({ state }) => state === 'waiting');
      if (!next) break;
      failures = (await dispatch(deliver(next))) ? 0 : failures + 1;
      if (failures === 0 || !getState().connection.isOnline) continue;
      releaseScreens();
      const { retryAfterSeconds = 0 } = getState().outbox.find(({ key }) => key === next.key)?.failure ?? {};
      const delay = Math.max(backoffMs(failures), retryAfterSeconds * 1000);
      await Promise.race([sleep(delay), new Promise<void>((resolve) => (endBackoff = resolve))]);
      endBackoff = undefined;
      await dispatch(takeInOtherTabs());
    }
  } finally {
    releaseScreens();
  }
});

/** Gives up an unsent write. Those behind it go next, in their order. */
export const abandonWrite =
  (write: QueuedWrite): Thunk =>
  async (dispatch) => {
    await dispatch(discardWrites([write]));
    // It may have arrived with its reply lost.
    dispatch(invalidate(write.invalidates));
    endBackoff?.();
  };

/** How a queued write went, or `waiting` as soon as it is clear that it cannot be sent now. */
export const outcomeOf =
  <Reply>(key: string, showsRefusal: () => boolean): Thunk<Promise<Outcome<Reply>>> =>
  async (dispatch, getState) => {
    if (endBackoff || !getState().connection.isOnline) return { state: 'waiting' };
    return new Promise((resolve) => {
      awaitedWrites.set(key, { resolve: resolve as (outcome: Outcome<unknown>) => void, showsRefusal });
      void dispatch(flushOutbox());
    });
  };
