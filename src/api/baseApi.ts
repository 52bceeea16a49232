import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type ApiError, HttpError } from 'src/services/apiError';
import type { HttpClient, HttpRequest } from 'src/services/httpClient';

export type ApiBaseQuery = BaseQueryFn<HttpRequest, unknown, ApiError>;

const baseQuery: ApiBaseQuery = async (request, { extra, signal }) => {
  const { httpClient } = extra as { httpClient: HttpClient };
  try {
    return { data: await httpClient.sendRequest({ ...request, signal }) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message, fields } = error;
    return { error: { status, code, message, fields } };
  }
};

/** The endpoints are injected by `generated.ts`. */
export const baseApi = createApi({
  baseQuery,
  // By default an invalidation waits for every pending request, so one timeout would delay a board.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: 15,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
