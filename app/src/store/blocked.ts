import type { Page } from '@jiu-jitsu/domain/schemas/common';
import type { BlockedPerson } from '@jiu-jitsu/domain/schemas/safety';
import { createSelector } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { callOf, type IsBlocked } from '@/api/defineRead';
import { blockPerson, blocksRead, unblockPerson } from '@/api/safety';

import type { RootState } from '.';
import { applyOverlays, overlay, upsertById, withoutId, type Shown } from './outbox/overlays';

type People = Shown<BlockedPerson>[];

const OVERLAYS = [
  overlay(blockPerson, (people: People, person, isWaiting) => upsertById(people, { ...person, isWaiting })),
  overlay(unblockPerson, (people: People, { id }) => withoutId(people, id)),
];

const selectBlocks = baseApi.endpoints.pages.select(callOf(blocksRead, undefined));

/** The blocked list as far as it is loaded, with the blocks and unblocks that are still queued. */
export const selectBlockedPeople = createSelector(
  (state: RootState) => selectBlocks(state).data?.pages as Page<BlockedPerson>[] | undefined,
  (state: RootState) => state.outbox,
  (pages = [], outbox) =>
    applyOverlays<People>(
      pages.flatMap(({ items }) => items),
      outbox,
      OVERLAYS,
    ),
);

// The ids pass as text, so that the function below stays the same while they do and no list is rebuilt.
const selectBlockedIds = createSelector(selectBlockedPeople, (people) =>
  JSON.stringify(people.map(({ id }) => id).sort()),
);

/** The server leaves blocked people out of all that is read after the block, so the newest page of blocks is enough. */
export const selectIsBlocked = createSelector(selectBlockedIds, (json): IsBlocked => {
  const ids = new Set<unknown>(JSON.parse(json) as string[]);
  return (athleteId) => ids.has(athleteId);
});
