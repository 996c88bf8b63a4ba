import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { athletesApi } from '@/api/athletes';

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
    builder.addMatcher(athletesApi.endpoints.ownProfile.matchFulfilled, (state, { payload }) => {
      if (payload.id === state.accountId) state.user = payload;
    }),
});

export const { sessionChanged, deletionDoubted } = sessionSlice.actions;
