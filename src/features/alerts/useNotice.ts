import { api, type Notice, useGetNoticeQuery } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { selectCachedResponse } from 'src/features/responseCache/responseCache';
import { useAppSelector } from 'src/hooks/redux';

/** One notice. Until the server answers, and offline, it comes from the stored lists. */
export function useNotice(noticeId: string): QueryState<Notice> {
  const query = useGetNoticeQuery({ noticeId });
  const storedLists = [
    useAppSelector((state) => selectCachedResponse(state, api.endpoints.listAlerts, undefined)),
    useAppSelector((state) =>
      selectCachedResponse(state, api.endpoints.listAnnouncements, undefined),
    ),
  ];
  if (query.currentData) return query;

  for (const list of storedLists) {
    const notice = list?.data.find(({ id }) => id === noticeId);
    if (notice) return { ...query, currentData: notice, fulfilledTimeStamp: list?.fetchedAtMs };
  }
  return query;
}
