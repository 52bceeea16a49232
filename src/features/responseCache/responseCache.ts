import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { readJson } from 'src/services/jsonStorage';
import type { KeyValueStorage } from 'src/services/services';
import type { AppThunk, RootState } from 'src/store/types';

import {
  type CachedResponse,
  type CachedResponses,
  responseEvicted,
  responsesLoaded,
} from './responseCacheSlice';

/** Raise this when a cached response's shape changes incompatibly. */
const CACHE_VERSION = 1;
const STORAGE_PREFIX = 'response:';
const MAX_ENTRIES_PER_ENDPOINT = 20;

/** A generated query endpoint, such as `api.endpoints.getProfile`. */
export interface CacheableEndpoint<Arg, Data> {
  name: string;
  Types: { QueryArg: Arg; ResultType: Data };
}

function getCacheKey(endpointName: string, queryArgs: unknown): string {
  return defaultSerializeQueryArgs({ endpointName, queryArgs, endpointDefinition: {} as never });
}

function getAccountPrefix(userId: string | null): string {
  return `${STORAGE_PREFIX}${userId ?? 'guest'}:`;
}

function getStorageKey(userId: string | null, cacheKey: string): string {
  return `${getAccountPrefix(userId)}v${CACHE_VERSION}:${cacheKey}`;
}

export function selectCachedResponse<Arg, Data>(
  state: RootState,
  endpoint: CacheableEndpoint<Arg, Data>,
  arg: NoInfer<Arg>,
): CachedResponse<Data> | undefined {
  return state.responseCache[getCacheKey(endpoint.name, arg)] as CachedResponse<Data> | undefined;
}

/** Keeps `data` in the store and on disk, and evicts the endpoint's oldest entries. */
export function cacheResponse<Arg, Data>(
  endpoint: CacheableEndpoint<Arg, Data>,
  arg: NoInfer<Arg>,
  data: NoInfer<Data>,
  fetchedAtMs: number = Date.now(),
): AppThunk {
  return (dispatch, getState, { keyValueStorage, crashReporter }) => {
    const { userId } = getState().auth;
    const cacheKey = getCacheKey(endpoint.name, arg);
    const previousResponse = getState().responseCache[cacheKey];
    if (previousResponse?.fetchedAtMs === fetchedAtMs && previousResponse.data === data) return;

    const response = { data, fetchedAtMs };
    dispatch(responsesLoaded({ [cacheKey]: response }));
    keyValueStorage
      .setItem(getStorageKey(userId, cacheKey), JSON.stringify(response))
      .catch(crashReporter.captureException);

    const excessEntries = Object.entries(getState().responseCache)
      .filter(([key]) => key !== cacheKey && key.startsWith(`${endpoint.name}(`))
      .sort(([, first], [, second]) => second.fetchedAtMs - first.fetchedAtMs)
      .slice(MAX_ENTRIES_PER_ENDPOINT - 1);
    for (const [key] of excessEntries) {
      dispatch(responseEvicted(key));
      keyValueStorage.removeItem(getStorageKey(userId, key)).catch(crashReporter.captureException);
    }
  };
}

async function listStorageKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

/** Skips entries that are corrupt or of another version. */
export async function readStoredResponses(
  storage: KeyValueStorage,
  userId: string | null,
): Promise<CachedResponses> {
  const prefix = getStorageKey(userId, '');
  const responses: CachedResponses = {};

  await Promise.all(
    (await listStorageKeys(storage, prefix)).map(async (key) => {
      const response = await readJson<CachedResponse>(storage, key);
      if (typeof response?.fetchedAtMs === 'number') responses[key.slice(prefix.length)] = response;
    }),
  );
  return responses;
}

export async function deleteStoredResponses(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = await listStorageKeys(storage, getAccountPrefix(userId));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
