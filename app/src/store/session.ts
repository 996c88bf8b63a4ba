import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { ownProfileRead } from '@/api/athletes';
import { baseApi } from '@/api/baseApi';

export interface Session {
  /** Null while signed out. */
  accountId: string | null;
  /** Null until onboarding is done. */
  user: OwnProfile | null;
  /** The account's deletion was asked for, and no answer has come. */
  mayBeDeleted?: boolean;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { accountId: null, user: null } as Session,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<Session>) => payload,
    deletionDoubted(state, { payload }: PayloadAction<boolean>) {
      state.mayBeDeleted = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(baseApi.endpoints.reply.matchFulfilled, (state, { payload, meta }) => {
      const isOwnProfile =
        meta.arg.originalArgs.readId === ownProfileRead.id && (payload as OwnProfile).id === state.accountId;
      // An unchanged profile stays the same object, or every screen would redraw.
      if (isOwnProfile) state.user = copyWithStructuralSharing(original(state)?.user, payload as OwnProfile);
    }),
});

export const { sessionChanged, deletionDoubted } = sessionSlice.actions;
