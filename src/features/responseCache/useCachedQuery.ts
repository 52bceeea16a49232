import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';

import type { ApiBaseQuery } from 'src/api/baseApi';
import type { QueryState } from 'src/api/queryState';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';

import { type CacheableEndpoint, cacheResponse, selectCachedResponse } from './responseCache';

interface CachedQueryOptions {
  skip?: boolean;
  pollingInterval?: number;
  skipPollingIfUnfocused?: boolean;
}

/**
 * A query for data that is needed offline. It gives the stored response at once, refreshes behind
 * it, and stores each new response. A failed refresh sets `error` and keeps the data.
 */
export function useCachedQuery<Arg, Data>(
  endpoint: CacheableEndpoint<Arg, Data> & {
    useQuery: NoInfer<TypedUseQuery<Data, Arg, ApiBaseQuery>>;
  },
  arg: NoInfer<Arg>,
  options: CachedQueryOptions = {},
): QueryState<Data> {
  const dispatch = useAppDispatch();
  const query = endpoint.useQuery(arg, options);
  const { currentData, fulfilledTimeStamp, originalArgs, isUninitialized } = query;
  const cachedResponse = useAppSelector((state) =>
    options.skip ? undefined : selectCachedResponse(state, endpoint, arg),
  );

  useEffect(() => {
    if (currentData === undefined) return;
    dispatch(cacheResponse(endpoint, originalArgs as Arg, currentData as Data, fulfilledTimeStamp));
  }, [dispatch, endpoint, originalArgs, currentData, fulfilledTimeStamp]);

  const isFresh = currentData !== undefined;
  return {
    currentData: isFresh ? (currentData as Data) : cachedResponse?.data,
    fulfilledTimeStamp: isFresh ? fulfilledTimeStamp : cachedResponse?.fetchedAtMs,
    error: query.error,
    isFetching: query.isFetching,
    refetch: () => (isUninitialized ? undefined : query.refetch()),
  };
}
