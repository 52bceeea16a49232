import { addTagTypes, api, type SignInResult } from 'src/api/generated';
import type { AppThunk } from 'web/store/createStore';
import { readStoredValue, writeStoredValue } from 'web/utils/browserStorage';

import { sessionExpired, sessionStarted } from './sessionSlice';

const STORAGE_KEY = 'session';

/** Shown in the account's list of signed-in devices. */
export const DEVICE_NAME = 'Website';

interface StoredSession {
  userId: string;
  token: string;
}

/** Applies the stored session. A change of account reloads the page, which drops all its memory. */
function applyStoredSession(): AppThunk {
  return (dispatch, getState, { httpClient }) => {
    const session: StoredSession | null = JSON.parse(readStoredValue(STORAGE_KEY) ?? 'null');
    const { userId } = getState().session;
    if (userId !== null && userId !== session?.userId) {
      dispatch(sessionExpired());
      location.reload();
    } else if (session) {
      httpClient.setToken(session.token);
      dispatch(sessionStarted(session.userId));
      dispatch(api.util.invalidateTags([...addTagTypes]));
    }
  };
}

export function restoreSession(): AppThunk {
  return (dispatch, _getState, { httpClient }) => {
    httpClient.onUnauthorized(() => dispatch(sessionExpired()));
    // Follows a sign-in or sign-out in another tab.
    addEventListener('storage', ({ key }) => {
      if (key === STORAGE_KEY) dispatch(applyStoredSession());
    });
    // The Back button can bring a document out of the browser's cache after a sign-out.
    addEventListener('pageshow', ({ persisted }) => {
      if (persisted) dispatch(applyStoredSession());
    });
    dispatch(applyStoredSession());
  };
}

export function startSession({ token, profile }: SignInResult): AppThunk {
  return (dispatch) => {
    const session: StoredSession = { userId: profile.id, token };
    writeStoredValue(STORAGE_KEY, JSON.stringify(session));
    dispatch(applyStoredSession());
  };
}

/** Loads `path` as a new document, so that nothing of the account stays in memory. */
export function endSession(path: string): AppThunk {
  return (_dispatch, _getState, { httpClient }) => {
    httpClient.setToken(null);
    writeStoredValue(STORAGE_KEY, null);
    location.assign(path);
  };
}

/** Signs this browser out even if the server cannot be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.signOut.initiate());
    dispatch(endSession('/'));
  };
}
