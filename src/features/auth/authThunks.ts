import { addTagTypes, api, type SignInResult } from 'src/api/generated';
import { updatePreferences } from 'src/features/preferences/preferencesSlice';
import {
  cacheResponse,
  deleteStoredResponses,
  readStoredResponses,
} from 'src/features/responseCache/responseCache';
import { responsesLoaded } from 'src/features/responseCache/responseCacheSlice';
import { readJson } from 'src/services/jsonStorage';
import { SESSION_STORAGE_KEY } from 'src/services/storageKeys';
import type { AppThunk } from 'src/store/types';

import { accountChanged, sessionExpired, sessionRenewed, SIGNED_OUT } from './authSlice';
import { queueSessionRevocation } from './sessionRevocation';

interface StoredSession {
  userId: string;
  email: string;
  /** Null once the server has refused it. */
  token: string | null;
}

function switchAccount(session: StoredSession | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, keyValueStorage }) => {
    const storedResponses = await readStoredResponses(keyValueStorage, session?.userId ?? null);

    // No await from here on: the token, the account and its cache change in one render.
    httpClient.setToken(session?.token ?? null);
    dispatch(api.util.resetApiState());
    dispatch(
      accountChanged(
        session
          ? { userId: session.userId, email: session.email, isSessionExpired: !session.token }
          : SIGNED_OUT,
      ),
    );
    dispatch(responsesLoaded(storedResponses));
  };
}

/** Opens the last account from the phone's storage, without the network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await dispatch(switchAccount(await readJson(secureStorage, SESSION_STORAGE_KEY)));
  };
}

export function startSession({ token, profile }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage, httpClient, keyValueStorage }) => {
    const session: StoredSession = { userId: profile.id, email: profile.email, token };
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));

    const previousUserId = getState().auth.userId;
    if (previousUserId === profile.id) {
      httpClient.setToken(token);
      dispatch(sessionRenewed());
      dispatch(api.util.invalidateTags([...addTagTypes]));
    } else {
      if (previousUserId) await deleteStoredResponses(keyValueStorage, previousUserId);
      await dispatch(switchAccount(session));
    }
    dispatch(cacheResponse(api.endpoints.getProfile, undefined, profile));
  };
}

/** Handles a 401. Only the token is dropped. */
export function expireSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage, httpClient, crashReporter }) => {
    const { userId, email } = getState().auth;
    httpClient.setToken(null);
    dispatch(sessionExpired());
    await secureStorage
      .setItem(SESSION_STORAGE_KEY, JSON.stringify({ userId, email, token: null }))
      .catch(crashReporter.captureException);
  };
}

/** Removes the token and the cached responses. The account's timebook and keys stay. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { secureStorage, httpClient, keyValueStorage, push, crashReporter } = services;
    const { userId } = getState().auth;
    // The token goes first: a 401 during the removal would otherwise store the session again.
    const token = httpClient.getToken();
    httpClient.setToken(null);
    await secureStorage.removeItem(SESSION_STORAGE_KEY).catch((error: unknown) => {
      httpClient.setToken(token);
      throw error;
    });

    if (token) await dispatch(queueSessionRevocation(token)).catch(crashReporter.captureException);
    // Rejects on Android without signal; the revocation then ends the pushes.
    push.unregister().catch(() => undefined);

    dispatch(updatePreferences({ isBrowsingAsGuest: false }));
    await dispatch(switchAccount(null));
    if (userId) await deleteStoredResponses(keyValueStorage, userId);
  };
}
