import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** Whether our server answered the last attempt, which is all that "online" means here. */
  isOnline: boolean;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true } as ConnectionState,
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export const { reachabilityChanged } = connectionSlice.actions;
