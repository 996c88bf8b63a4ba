import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tag } from '@/api/baseApi';
import type { SocketFrame, WriteSubject } from '@/api/defineWrite';
import type { Failure } from '@/api/failure';
import type { PlainRequest } from '@/api/route';
import type { TextKey } from '@/i18n';
import type { ScreenLink } from '@/navigation/types';

/** A write as the device stores it. It holds all that sending needs, so any later release can send it. */
export interface QueuedWrite {
  version: 1;
  /** The Idempotency-Key. Keys sort in the order that the writes were made. */
  key: string;
  accountId: string;
  kind: string;
  input: unknown;
  /** The `REPLIES_SHAPE` of the release that made it. An input can hold parts of replies. */
  inputShape?: string;
  request: PlainRequest & { frame?: SocketFrame };
  invalidates: readonly Tag[];
  label: TextKey;
  about?: WriteSubject;
  isHousekeeping?: true;
  typedText?: string;
  reopen?: ScreenLink;
  /** A `sent` write keeps showing until the reads that it outdated are fresh. */
  state: 'waiting' | 'sent' | 'refused';
  /** Why it was refused or, on a waiting write, why the server could not take it at the last try. */
  failure?: Failure;
  /** Sent after its screen had stopped waiting, so the screens that it changes may be closed by now. */
  wasDelayed?: boolean;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as QueuedWrite[],
  reducers: {
    outboxLoaded: (_writes, { payload }: PayloadAction<QueuedWrite[]>) => payload,
    writeStored: (writes, { payload }: PayloadAction<QueuedWrite>) =>
      [...(writes as QueuedWrite[]).filter(({ key }) => key !== payload.key), payload].sort((a, b) =>
        a.key < b.key ? -1 : 1,
      ),
    writesRemoved: (writes, { payload }: PayloadAction<string[]>) => writes.filter(({ key }) => !payload.includes(key)),
  },
});

export const { outboxLoaded, writeStored, writesRemoved } = outboxSlice.actions;

/** The person's own changes that the server does not have. Every count and list of them starts here. */
export const selectUnsent = createSelector(
  (state: { outbox: QueuedWrite[] }) => state.outbox,
  (outbox) => outbox.filter(({ state, isHousekeeping }) => state !== 'sent' && !isHousekeeping),
);
