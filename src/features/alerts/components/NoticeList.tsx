import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import type { Notice } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { createGroupedListProps } from 'src/components/groupedRows';
import { QueryList } from 'src/components/QueryList';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';
import { groupBy } from 'src/utils/collections';
import { formatDateWithYear, formatRelativeDate, type PlainDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { isNoticeUnread, markNoticesRead, selectReadNoticeIds } from '../readNotices';
import { NoticeRow } from './NoticeRow';

const YEAR_LENGTH = 4;

function formatPublicationDate(date: PlainDate, today: PlainDate): string {
  const isThisYear = date.slice(0, YEAR_LENGTH) === today.slice(0, YEAR_LENGTH);
  return isThisYear ? formatRelativeDate(date, today) : formatDateWithYear(date);
}

interface NoticeListProps {
  query: QueryState<Notice[]>;
  subject: string;
  emptyState: ReactNode;
}

/** Notices by the day they were posted. Seeing the list marks them read. */
export function NoticeList({ query, subject, emptyState }: NoticeListProps): ReactNode {
  const dispatch = useAppDispatch();
  const nowMs = useNow(60_000);
  const isFocused = useIsFocused();
  // The "New" marks stay until the worker closes the list.
  const [initialReadIds] = useState(useAppSelector(selectReadNoticeIds));
  const notices = query.currentData;

  useEffect(() => {
    if (isFocused && notices) dispatch(markNoticesRead(notices));
  }, [dispatch, isFocused, notices]);

  const today = getPortDate(nowMs);
  const noticesByDate = groupBy(notices ?? [], (notice) => getPortDate(notice.publishedAt));
  const groups = [...noticesByDate].map(([date, rows]) => ({
    key: date,
    title: formatPublicationDate(date, today),
    rows,
  }));

  return (
    <QueryList
      query={query}
      subject={subject}
      emptyState={emptyState}
      {...createGroupedListProps(groups, (notice) => (
        <NoticeRow
          notice={notice}
          isUnread={isNoticeUnread(notice, initialReadIds, nowMs)}
          nowMs={nowMs}
        />
      ))}
    />
  );
}
