export const WORK_NUMBER_MAX_LENGTH = 7;

/** The message for an invalid work number, or undefined for a valid one. */
export function getWorkNumberError(text: string): string | undefined {
  return /^\d{3,7}$/.test(text.trim()) ? undefined : 'A work number has 3 to 7 digits.';
}
