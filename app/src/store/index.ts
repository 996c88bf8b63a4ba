import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/api/baseApi';
import { connectionSlice } from '@/api/connection';

import { outboxSlice } from './outbox/slice';
import { reactions } from './reactions';
import { sessionSlice } from './session';

const reducer = combineSlices(baseApi, connectionSlice, outboxSlice, sessionSlice);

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
