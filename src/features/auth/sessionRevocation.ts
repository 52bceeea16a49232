import { isApiError } from 'src/services/apiError';
import { readJson } from 'src/services/jsonStorage';
import type { SecureStorage } from 'src/services/services';
import type { AppThunk } from 'src/store/types';

// A session that the server still holds keeps its push registration, so the token of a sign-out
// without signal stays in secure storage, used for nothing else, until the server has revoked it.
const STORAGE_KEY = 'tokensToRevoke';

async function readTokens(secureStorage: SecureStorage): Promise<string[]> {
  return (await readJson<string[]>(secureStorage, STORAGE_KEY)) ?? [];
}

/** Stores `token`. `useSessionRevocations` sends the request once the account has changed. */
export function queueSessionRevocation(token: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { secureStorage }) => {
    const tokens = [...(await readTokens(secureStorage)), token];
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  };
}

/** Resolves to false if a request failed, which leaves its token queued. */
export function sendSessionRevocations(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { secureStorage, httpClient }) => {
    for (const token of await readTokens(secureStorage)) {
      const isRevoked = await httpClient
        .sendRequest({ method: 'DELETE', url: '/auth/sessions/current', token })
        .then(
          () => true,
          (error: unknown) => isApiError(error) && error.status === 401,
        );
      if (!isRevoked) return false;

      const remainingTokens = (await readTokens(secureStorage)).filter((other) => other !== token);
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(remainingTokens));
    }
    return true;
  };
}
