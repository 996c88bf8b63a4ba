import type { OwnProfile } from '@jiu-jitsu/domain/schemas/athletes';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { athletesApi } from '@/api/athletes';

export interface Session {
  /** Null while signed out. */
  accountId: string | null;
  /** Null until onboarding is done. */
  user: OwnProfile | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { accountId: null, user: null } as Session,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<Session>) => payload,
  },
  extraReducers: (builder) =>
    builder.addMatcher(athletesApi.endpoints.ownProfile.matchFulfilled, (state, { payload }) => {
      if (payload.id === state.accountId) state.user = payload;
    }),
});

export const { sessionChanged } = sessionSlice.actions;
