import { useEffect } from 'react';

import { api, type Audience, type Post } from 'src/api/generated';
import { cacheResponse, selectCachedResponse } from 'src/features/responseCache/responseCache';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';

import type { PagedQuery } from './components/PagedCardList';
import { usePostPagesInfiniteQuery } from './pagedEndpoints';

/** The threads of `audience`, or all that the worker may read. The first page is kept offline. */
export function usePosts(audience: Audience | undefined): PagedQuery<Post> {
  const dispatch = useAppDispatch();
  const query = usePostPagesInfiniteQuery({ audience });
  const { fulfilledTimeStamp } = query;
  const firstPage = query.currentData?.pages[0];
  const cachedPage = useAppSelector((state) =>
    selectCachedResponse(state, api.endpoints.listPosts, { audience }),
  );

  useEffect(() => {
    if (!firstPage) return;
    dispatch(cacheResponse(api.endpoints.listPosts, { audience }, firstPage, fulfilledTimeStamp));
  }, [dispatch, audience, firstPage, fulfilledTimeStamp]);

  if (firstPage || !cachedPage) return query;
  return {
    ...query,
    currentData: { pages: [cachedPage.data] },
    fulfilledTimeStamp: cachedPage.fetchedAtMs,
  };
}
