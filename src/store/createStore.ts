import { combineSlices, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';

import { baseApi } from 'src/api/baseApi';
import { accountChanged, authSlice } from 'src/features/auth/authSlice';
import { expireSession } from 'src/features/auth/authThunks';
import { backupSlice } from 'src/features/backup/backupSlice';
import { preferencesSlice } from 'src/features/preferences/preferencesSlice';
import { pushSlice } from 'src/features/push/pushSlice';
import { realtimeSlice } from 'src/features/realtime/realtimeSlice';
import { recordsSlice } from 'src/features/records/recordsSlice';
import { responseCacheSlice } from 'src/features/responseCache/responseCacheSlice';
import { playbackSlice } from 'src/features/tapes/playbackSlice';
import type { Services } from 'src/services/services';

import type { AppDispatch, RootState } from './types';

export const combinedReducer = combineSlices(
  baseApi,
  authSlice,
  backupSlice,
  playbackSlice,
  preferencesSlice,
  pushSlice,
  realtimeSlice,
  recordsSlice,
  responseCacheSlice,
);

// A change of account resets every slice except the phone's own preferences.
const rootReducer: Reducer<RootState> = (state, action) =>
  combinedReducer(
    accountChanged.match(action) ? { preferences: state?.preferences } : state,
    action,
  );

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole timebook on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  services.httpClient.onUnauthorized(() => void store.dispatch(expireSession()));
  return store;
}
