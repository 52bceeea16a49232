import { createSelector } from '@reduxjs/toolkit';

import { api, type Profile, type ProfileUpdate } from 'src/api/generated';
import {
  type CacheableEndpoint,
  cacheResponse,
  selectCachedResponse,
} from 'src/features/responseCache/responseCache';
import { isApiError } from 'src/services/apiError';
import type { AppThunk, RootState } from 'src/store/types';

// Unsent changes are stored beside the cached profile, so they share its account and lifetime.
const pendingChangesEntry = { name: 'pendingProfileChanges' } as CacheableEndpoint<
  undefined,
  ProfileUpdate | null
>;

export function selectPendingProfileChanges(state: RootState): ProfileUpdate | null {
  return selectCachedResponse(state, pendingChangesEntry, undefined)?.data ?? null;
}

function selectServerProfile(state: RootState): Profile | undefined {
  return selectCachedResponse(state, api.endpoints.getProfile, undefined)?.data;
}

/** The profile with any unsent changes applied. Null for a guest. */
export const selectProfile = createSelector(
  [selectServerProfile, selectPendingProfileChanges],
  (profile, changes): Profile | null => (profile ? { ...profile, ...changes } : null),
);

export function selectIsHolidayPayEnabled(state: RootState): boolean {
  return selectProfile(state)?.isHolidayPayEnabled ?? true;
}

/** Applies `changes` at once, offline too. `useProfileSync` sends them. */
export function updateProfile(changes: ProfileUpdate): AppThunk {
  return (dispatch, getState) => {
    const pendingChanges = { ...selectPendingProfileChanges(getState()), ...changes };
    dispatch(cacheResponse(pendingChangesEntry, undefined, pendingChanges));
  };
}

/** Rejects if the server refuses the changes, which are then dropped. Other failures keep them. */
export function sendProfileChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { userId } = getState().auth;
    const profileUpdate = selectPendingProfileChanges(getState());
    if (!profileUpdate) return;

    const { data, error } = await dispatch(api.endpoints.updateProfile.initiate({ profileUpdate }));
    if (getState().auth.userId !== userId) return;

    const isRefused = isApiError(error) && (error.status === 409 || error.status === 422);
    if (data) dispatch(cacheResponse(api.endpoints.getProfile, undefined, data));
    if ((data || isRefused) && selectPendingProfileChanges(getState()) === profileUpdate) {
      dispatch(cacheResponse(pendingChangesEntry, undefined, null));
    }
    if (isRefused) throw error;
  };
}
