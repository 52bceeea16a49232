import { type AxiosAdapter, type AxiosError, create, isAxiosError } from 'axios';

import { HttpError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 300_000;
/** How often callers repeat a request that failed in an outage. */
export const RETRY_INTERVAL_MS = 15_000;

export interface HttpRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  /** Sent instead of the current session's token. */
  token?: string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface HttpClient {
  readonly baseUrl: string;
  getToken(): string | null;
  setToken(token: string | null): void;
  /** `callback` runs when the server answers 401 to the current token. */
  onUnauthorized(callback: () => void): void;
  /** Resolves to the response body, or rejects with an `HttpError`. */
  sendRequest<Body>(request: HttpRequest): Promise<Body>;
}

export function createHttpClient(baseUrl: string, adapter?: AxiosAdapter): HttpClient {
  const axiosInstance = create({ baseURL: baseUrl, adapter, paramsSerializer: { indexes: null } });
  let currentToken: string | null = null;
  let handleUnauthorized: (() => void) | undefined;

  return {
    baseUrl,
    getToken: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
    onUnauthorized(callback) {
      handleUnauthorized = callback;
    },
    async sendRequest<Body>({
      body,
      onUploadProgress,
      token: tokenOverride,
      ...request
    }: HttpRequest) {
      const token = tokenOverride ?? currentToken;
      try {
        const response = await axiosInstance.request<Body>({
          ...request,
          data: body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          timeout: isUploadBody(body) ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
          onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
        });
        // A Wi-Fi sign-in page answers 200 with HTML, which must not replace cached data.
        if (String(response.headers['content-type']).startsWith('text/html')) {
          throw createUnreachableError();
        }
        return response.data;
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        // A late answer to an earlier session's request must not end the current session.
        if (error.response?.status === 401 && token !== null && token === currentToken) {
          handleUnauthorized?.();
        }
        throw toHttpError(error);
      }
    },
  };
}

function createUnreachableError(): HttpError {
  return new HttpError({
    status: null,
    code: 'unreachable',
    message: 'Tideflats cannot be reached. Check your signal and try again.',
  });
}

function toHttpError({ response }: AxiosError<Partial<HttpError> | undefined>): HttpError {
  if (!response) return createUnreachableError();

  // A proxy's error page has no error body.
  return new HttpError({
    status: response.status,
    code: response.data?.code ?? 'server_error',
    message: response.data?.message ?? 'Tideflats is having trouble. Try again in a moment.',
    fields: response.data?.fields,
  });
}

function isUploadBody(body: unknown): boolean {
  return [FormData, Blob, ArrayBuffer, Uint8Array].some((bodyType) => body instanceof bodyType);
}
