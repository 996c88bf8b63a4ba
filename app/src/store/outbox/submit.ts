import { nanoid } from '@reduxjs/toolkit';

import { invalidate, noteWritten } from '@/api/baseApi';
import { send } from '@/api/client';
import type { Write } from '@/api/defineWrite';
import { isUnreachable, NEEDS_CONNECTION } from '@/api/failure';
import { REPLIES_SHAPE } from '@/generated/routes';
import { logError } from '@/utils/logError';

import type { Thunk } from '..';
import { outcomeOf, type Outcome } from './flush';
import { writeStored, type QueuedWrite } from './slice';
import { inTurn, saveWrite } from './storage';

let lastPosition = 0;

/** Sorts after every queued key, even if the device's clock was set back. */
function nextKey(queued: QueuedWrite[]): string {
  lastPosition = Math.max(Date.now(), lastPosition + 1, parseInt(queued.at(-1)?.key ?? '0', 10) + 1);
  return `${String(lastPosition).padStart(15, '0')}-${nanoid()}`;
}

/**
 * The one path of every write. Online, it resolves with the server's answer; otherwise as `waiting`.
 * A refusal waits under Unsent changes unless `showsRefusal` says, when it comes, that the caller still can.
 */
export const submitWrite =
  <Input, Reply>(write: Write<Input, Reply>, input: Input, showsRefusal = () => true): Thunk<Promise<Outcome<Reply>>> =>
  async (dispatch, getState) => {
    const key = nextKey(getState().outbox);
    const request = write.request(input);
    const { kind, label, invalidates } = write;

    if ('needsConnection' in write) {
      const { data, error } = await send(dispatch, request, { headers: { 'Idempotency-Key': key } });
      if (error && isUnreachable(error)) return { state: 'refused', failure: NEEDS_CONNECTION };
      noteWritten(invalidates);
      dispatch(invalidate(invalidates));
      return error ? { state: 'refused', failure: error } : { state: 'saved', reply: data };
    }

    const { accountId } = getState().session;
    if (!accountId) return { state: 'refused', failure: { status: 401, code: 'signed_out' } };
    const isSignedIn = () => getState().session.accountId === accountId;
    const queued: QueuedWrite = {
      version: 1,
      key,
      accountId,
      kind,
      input,
      inputShape: REPLIES_SHAPE,
      request: { ...request, frame: write.frame?.(input) },
      invalidates,
      label,
      ...('about' in write ? { about: write.about(input) } : { isHousekeeping: true }),
      typedText: write.typedText?.(input),
      reopen: write.reopen?.(input),
      state: 'waiting',
    };
    try {
      await inTurn(async () => {
        await saveWrite(queued);
        if (isSignedIn()) dispatch(writeStored(queued));
      });
    } catch (error) {
      logError('A change could not be stored', error);
      return { state: 'refused', failure: { status: 0, code: 'device_storage_full' } };
    }
    return isSignedIn() ? dispatch(outcomeOf<Reply>(key, showsRefusal)) : { state: 'waiting' };
  };
