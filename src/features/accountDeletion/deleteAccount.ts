import { api } from 'src/api/generated';
import { signOut } from 'src/features/auth/authThunks';
import { eraseLocalTimebook } from 'src/features/backup/backupThunks';
import { UserFacingError } from 'src/services/apiError';
import type { AppThunk } from 'src/store/types';

/** The phone's copy is erased only after the server has confirmed, so a failure loses nothing. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { crashReporter, httpClient }) => {
    await dispatch(api.endpoints.deleteAccount.initiate()).unwrap();
    // The token is revoked, and a 401 to it would open sign-in while the timebook is being erased.
    httpClient.setToken(null);
    try {
      await dispatch(eraseLocalTimebook());
    } catch (error) {
      crashReporter.captureException(error);
      throw new UserFacingError(
        'Your account is deleted, but its timebook is still on this phone. Remove the app to erase it.',
      );
    } finally {
      await dispatch(signOut());
    }
  };
}
