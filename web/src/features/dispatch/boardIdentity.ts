import { Moon, Sun } from 'lucide-react';

import type { Board, DispatchSession, DispatchTime } from 'src/api/generated';
import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import { findNextDispatch, getCurrentDispatches } from 'src/features/dispatch/dispatchSchedule';
import { formatDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import type { Option } from 'web/components/SegmentedControl';

/** What a board or a tape is published for. */
export type BoardIdentity = Pick<Board, 'date' | 'session' | 'kind'>;

export const SESSION_OPTIONS: Option<DispatchSession>[] = [
  { value: 'Day', label: 'Day', icon: Sun },
  { value: 'Night', label: 'Night', icon: Moon },
];

/** "Final Day board, Tue, Jan 12" */
export function formatIdentity({ date, session, kind }: BoardIdentity, noun: string): string {
  return `${BOARD_KIND_LABELS[kind]} ${session} ${noun}, ${formatDate(date)}`;
}

/** The next dispatch that has no final yet: its early version, or the final if that is out. */
export function suggestIdentity(
  schedule: DispatchTime[],
  published: BoardIdentity[],
  nowMs: number,
): BoardIdentity {
  const { date, session } = findNextDispatch(schedule, published, nowMs) ?? {
    date: getPortDate(nowMs),
    session: getCurrentDispatches(schedule, nowMs).session,
  };
  const isPublished = published.some((item) => item.date === date && item.session === session);
  return { date, session, kind: isPublished ? 'final' : 'early' };
}
