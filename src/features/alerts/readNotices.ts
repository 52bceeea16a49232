import type { Notice } from 'src/api/generated';
import {
  type CacheableEndpoint,
  cacheResponse,
  selectCachedResponse,
} from 'src/features/responseCache/responseCache';
import type { AppThunk, RootState } from 'src/store/types';

import { getNoticeStatus } from './noticeTiming';

/** Well over the 100 alerts and 100 announcements that the server lists. */
const MAX_READ_ID_COUNT = 500;
const NO_IDS: readonly string[] = [];

// Stored beside the cached notices, so the ids share their account and lifetime.
const readIdsEntry = { name: 'readNoticeIds' } as CacheableEndpoint<undefined, readonly string[]>;

export function selectReadNoticeIds(state: RootState): readonly string[] {
  return selectCachedResponse(state, readIdsEntry, undefined)?.data ?? NO_IDS;
}

/** An expired notice is no longer news, so it never counts as unread. */
export function isNoticeUnread(notice: Notice, readIds: readonly string[], nowMs: number): boolean {
  return !readIds.includes(notice.id) && getNoticeStatus(notice, nowMs) !== 'expired';
}

export function markNoticesRead(notices: readonly Notice[]): AppThunk {
  return (dispatch, getState) => {
    const readIds = selectReadNoticeIds(getState());
    const noticeIds = notices.map((notice) => notice.id);
    if (noticeIds.every((id) => readIds.includes(id))) return;
    const newestFirst = [...new Set([...noticeIds, ...readIds])];
    dispatch(cacheResponse(readIdsEntry, undefined, newestFirst.slice(0, MAX_READ_ID_COUNT)));
  };
}
