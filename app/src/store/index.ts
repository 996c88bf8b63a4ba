import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { connectionSlice } from '@/api/connection';

import { outboxSlice, writeStored } from './outbox/slice';
import { reactions } from './reactions';
import { sessionSlice } from './session';

/** Counts the person's writes, and the times that reads were outdated. */
function changeCount(count = 0, action: UnknownAction): number {
  return count + Number(writeStored.match(action) || baseApi.util.invalidateTags.match(action));
}

const reducer = combineSlices(baseApi, connectionSlice, outboxSlice, sessionSlice, { changeCount });

export type RootState = ReturnType<typeof reducer>;
export type Thunk<Result = Promise<void>> = ThunkAction<Result, RootState, unknown, UnknownAction>;

export function createStore() {
  return configureStore({
    reducer,
    // The development checks walk every cached reply on every action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(baseApi.middleware, reactions),
  });
}

export const store = createStore();
export type StoreDispatch = typeof store.dispatch;
