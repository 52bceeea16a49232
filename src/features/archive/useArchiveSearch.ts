import { useMemo } from 'react';

import {
  api,
  type ArchiveItem,
  type ArchivePage,
  type SearchArchiveApiArg,
} from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { useDebouncedValue } from 'src/hooks/useDebouncedValue';

export type ArchiveFilters = Omit<SearchArchiveApiArg, 'text' | 'cursor'>;

// The generator writes no paged endpoints.
const archiveApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchArchivePages: build.infiniteQuery<ArchivePage, SearchArchiveApiArg, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/archive',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Boards', 'Tapes'],
    }),
  }),
});

export interface ArchiveSearch extends QueryState<ArchiveItem[]> {
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  fetchNextPage(): void;
}

export function useArchiveSearch(text: string, filters: ArchiveFilters): ArchiveSearch {
  const debouncedText = useDebouncedValue(text.trim());
  const query = archiveApi.useSearchArchivePagesInfiniteQuery({ ...filters, text: debouncedText });
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return {
    ...query,
    currentData: items,
    error: query.isFetchNextPageError ? undefined : query.error,
    hasNextPageFailed: query.isFetchNextPageError,
    fetchNextPage: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
  };
}
