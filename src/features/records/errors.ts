import { UserFacingError } from 'src/services/apiError';

/** A change that was not stored. */
export class RecordsStorageError extends UserFacingError {}

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('database or disk is full');
}

export const STORAGE_FULL_MESSAGE = 'Your phone’s storage is full. Free some space and try again.';
