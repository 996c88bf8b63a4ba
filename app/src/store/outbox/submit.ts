import { nanoid } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { send } from '@/api/client';
import { isUnreachable } from '@/api/failure';
import { forgetReplies } from '@/api/readCache';

import type { Thunk } from '..';
import type { Write } from './defineWrite';
import { outcomeOf, type Outcome } from './flush';
import { writeStored, type QueuedWrite } from './slice';
import { saveWrite } from './storage';

let lastPosition = 0;

/** Sorts after every queued key, even if the device's clock was set back. */
function nextKey(queued: QueuedWrite[]): string {
  lastPosition = Math.max(Date.now(), lastPosition + 1, parseInt(queued.at(-1)?.key ?? '0', 10) + 1);
  return `${String(lastPosition).padStart(15, '0')}-${nanoid()}`;
}

async function storeNow(write: QueuedWrite): Promise<void> {
  try {
    await saveWrite(write);
  } catch {
    // The cache can be fetched again; a write cannot.
    await forgetReplies();
    await saveWrite(write);
  }
}

let lastStore: Promise<unknown> = Promise.resolve();

/** In turns, or a later write could be stored, and so sent, before an earlier one. */
function store(write: QueuedWrite): Promise<void> {
  const stored = lastStore.then(() => storeNow(write));
  lastStore = stored.catch(() => {});
  return stored;
}

/** The one path of every write. Online, it resolves with the server's answer; otherwise as `waiting`. */
export const submitWrite =
  <Input, Reply>(write: Write<Input, Reply>, input: Input): Thunk<Promise<Outcome<Reply>>> =>
  async (dispatch, getState) => {
    const key = nextKey(getState().outbox);
    const request = write.request(input);

    if (write.needsConnection) {
      const { data, error } = await send<Reply>(dispatch, {
        data: {},
        ...request,
        headers: { 'Idempotency-Key': key },
      });
      if (error && isUnreachable(error)) return { state: 'refused', failure: { status: 0, code: 'needs_connection' } };
      dispatch(baseApi.util.invalidateTags([...write.invalidates]));
      return error ? { state: 'refused', failure: error } : { state: 'saved', reply: data };
    }

    const { accountId } = getState().session;
    if (!accountId) return { state: 'refused', failure: { status: 401, code: 'signed_out' } };
    const { kind, label, invalidates } = write;
    const queued: QueuedWrite = {
      version: 1,
      key,
      accountId,
      kind,
      input,
      request,
      invalidates,
      label,
      typedText: write.typedText?.(input),
      reopen: write.reopen?.(input),
      state: 'waiting',
    };
    try {
      await store(queued);
    } catch {
      return { state: 'refused', failure: { status: 0, code: 'device_storage_full' } };
    }

    if (getState().session.accountId !== accountId) return { state: 'waiting' };
    dispatch(writeStored(queued));
    return dispatch(outcomeOf<Reply>(key));
  };
