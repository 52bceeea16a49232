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

export function getIdentity({ date, session, kind }: BoardIdentity): BoardIdentity {
  return { date, session, kind };
}

/** "Final Day board, Tue, Jan 12" */
export function formatIdentity({ date, session, kind }: BoardIdentity, noun: string): string {
  return `${BOARD_KIND_LABELS[kind]} ${session} ${noun}, ${formatDate(date)}`;
}

/**
 * The current dispatch's final version while only its early one is out, also past the dispatch time.
 * Otherwise the next dispatch that has no final yet: its early version, or the final if that is out.
 */
export function suggestIdentity(
  schedule: DispatchTime[],
  published: BoardIdentity[],
  nowMs: number,
): BoardIdentity {
  const listKinds = ({ date, session }: Omit<BoardIdentity, 'kind'>): BoardIdentity['kind'][] =>
    published
      .filter((item) => item.date === date && item.session === session)
      .map(({ kind }) => kind);

  const { session: currentSession, dates } = getCurrentDispatches(schedule, nowMs);
  const current = { session: currentSession, date: dates[currentSession] ?? getPortDate(nowMs) };
  const isFinalDue = listKinds(current).includes('early') && !listKinds(current).includes('final');
  const { date, session } = isFinalDue
    ? current
    : (findNextDispatch(schedule, published, nowMs) ?? current);
  return { date, session, kind: listKinds({ date, session }).length > 0 ? 'final' : 'early' };
}
