/** A failed request: the server's error body, or a transport failure with a null `status`. */
export interface ApiError {
  status: number | null;
  code: string;
  /** Written for the worker. */
  message: string;
  fields?: Record<string, string> | null;
}

/** An error whose message is written for the worker. Any other error shows a general message. */
export class UserFacingError extends Error {}

export class HttpError extends UserFacingError implements ApiError {
  readonly status: number | null;
  readonly code: string;
  readonly fields: ApiError['fields'];

  constructor({ status, code, message, fields }: ApiError) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** True if the server did not answer, in time or at all. */
export function isUnreachableError(error: unknown): boolean {
  return isApiError(error) && error.status === null;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError || isApiError(error)
    ? error.message
    : 'Something went wrong. Please try again.';
}

/** The server's message for one field of a refused request. */
export function getFieldError(error: unknown, fieldName: string): string | undefined {
  return isApiError(error) ? error.fields?.[fieldName] : undefined;
}
