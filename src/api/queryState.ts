/** The part of an RTK Query hook's result that screens use. `useCachedQuery` returns it too. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  /** When `currentData` came from the server, in milliseconds since the epoch. */
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}
