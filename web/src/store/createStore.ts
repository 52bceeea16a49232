import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';

import { api } from 'src/api/generated';
import { realtimeSlice } from 'src/features/realtime/realtimeSlice';
import type { HttpClient } from 'src/services/httpClient';
import { sessionSlice } from 'web/features/auth/sessionSlice';

const reducer = combineSlices(api, realtimeSlice, sessionSlice);

interface ThunkExtra {
  httpClient: HttpClient;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export function createStore(httpClient: HttpClient): Store<RootState> & { dispatch: AppDispatch } {
  const store = configureStore({
    reducer,
    devTools: import.meta.env.DEV,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient } },
        // These development checks would walk every cached response on each action.
        serializableCheck: { ignoredPaths: [api.reducerPath] },
        immutableCheck: { ignoredPaths: [api.reducerPath] },
      }).concat(api.middleware),
  });
  setupListeners(store.dispatch);
  return store;
}
