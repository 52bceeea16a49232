import { UserFacingError } from 'src/services/apiError';

const MAX_CSV_BYTES = 10 * 1024 * 1024;

/** A file that is refused as a whole. */
export class CsvFileError extends UserFacingError {}

export function checkCsvSize(byteCount: number): void {
  if (byteCount > MAX_CSV_BYTES) {
    throw new CsvFileError('This file is over 10 MB. Split it and import each part.');
  }
}
