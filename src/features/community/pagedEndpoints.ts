import { api, type Audience, type ModerationPage, type PostPage } from 'src/api/generated';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};

// The generator writes no infinite queries. These refetch every loaded page on invalidation.
export const { usePostPagesInfiniteQuery, useReportedItemPagesInfiniteQuery } = api.injectEndpoints(
  {
    endpoints: (build) => ({
      postPages: build.infiniteQuery<PostPage, { audience?: Audience }, Cursor>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/posts',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['Posts'],
      }),
      reportedItemPages: build.infiniteQuery<ModerationPage, void, Cursor>({
        infiniteQueryOptions,
        query: ({ pageParam }) => ({
          url: '/moderation/items',
          params: { isReported: true, cursor: pageParam },
        }),
        providesTags: ['Moderation'],
      }),
    }),
  },
);
