import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { ownProfileRead } from '@/api/athletes';
import { baseApi } from '@/api/baseApi';
import { PROFILE_SHAPE } from '@/generated/routes';

export interface Session {
  /** Null while signed out. */
  accountId: string | null;
  /** Null until onboarding is done. */
  user: OwnProfile | null;
  /** The shape that `user` had in the release that stored it. Screens wait for a new one unless it is `PROFILE_SHAPE`. */
  profileShape?: string;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { accountId: null, user: null } as Session,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<Session>) => payload,
  },
  extraReducers: (builder) =>
    builder.addMatcher(baseApi.endpoints.reply.matchFulfilled, (state, { payload, meta }) => {
      const isOwnProfile =
        meta.arg.originalArgs.readId === ownProfileRead.id && (payload as OwnProfile).id === state.accountId;
      if (!isOwnProfile) return;
      state.profileShape = PROFILE_SHAPE;
      // An unchanged profile stays the same object, or every screen would redraw.
      state.user = copyWithStructuralSharing(original(state)?.user, payload as OwnProfile);
    }),
});

export const { sessionChanged } = sessionSlice.actions;
