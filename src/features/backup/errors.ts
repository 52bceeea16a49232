import { isApiError, UserFacingError } from 'src/services/apiError';

export class BackupError extends UserFacingError {}

export class WrongPassphraseError extends BackupError {
  constructor() {
    super('That passphrase doesn’t match. Check capitals and spaces.');
  }
}

export class AccountChangedError extends BackupError {
  constructor() {
    super('Sign in again to use your backup.');
  }
}

export function hasErrorCode(error: unknown, code: 'backup_changed' | 'record_limit'): boolean {
  return isApiError(error) && error.code === code;
}
