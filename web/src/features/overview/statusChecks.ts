import type {
  BoardVersion,
  DispatchSession,
  DispatchTime,
  EditorOverview,
  PushHealth,
  SpinCoverage,
} from 'src/api/generated';
import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import { findDispatchTime, getCurrentDispatches } from 'src/features/dispatch/dispatchSchedule';
import { isFeedStale } from 'src/features/ships/feedStatus';
import { addDays, formatDate, type PlainDate } from 'src/utils/plainDate';
import { formatTimeAgo, getPortDate, toInstantMs } from 'src/utils/portTime';
import { formatCount, formatInteger, joinDetails } from 'src/utils/text';

/** Spins must reach this many days past today, which leaves time to get the next sheet. */
const MIN_SPIN_DAYS_AHEAD = 2;
/** How long before a dispatch some board, and then the final one, should be out. */
const EARLY_BOARD_LEAD_MS = 4 * 60 * 60_000;
const FINAL_BOARD_LEAD_MS = 60 * 60_000;
const MAX_PUSH_DELAY_MS = 5 * 60_000;

export type CheckName = 'Day' | 'Night' | 'spins' | 'ais' | 'push' | 'reports';

export interface StatusCheck {
  name: CheckName;
  value: string;
  detail: string;
  /** What needs attention, in a word or two. Null if nothing does. */
  problem: string | null;
}

/** Without a schedule, only a board from before today is late. */
function findBoardProblem(
  session: DispatchSession,
  board: BoardVersion | null,
  schedule: DispatchTime[],
  nowMs: number,
): string | null {
  const date = getCurrentDispatches(schedule, nowMs).dates[session];
  const time = date && findDispatchTime(schedule, session, date);
  if (!date || !time) return !board || board.date < getPortDate(nowMs) ? 'Due' : null;

  const remainingMs = toInstantMs(date, time) - nowMs;
  if (!board || board.date < date) return remainingMs <= EARLY_BOARD_LEAD_MS ? 'Due' : null;
  const needsFinal = board.date === date && board.kind === 'early';
  return needsFinal && remainingMs <= FINAL_BOARD_LEAD_MS ? 'Final due' : null;
}

function checkBoard(
  session: DispatchSession,
  board: BoardVersion | null,
  schedule: DispatchTime[],
  nowMs: number,
): StatusCheck {
  return {
    name: session,
    value: board ? `${BOARD_KIND_LABELS[board.kind]}, ${formatDate(board.date)}` : 'None yet',
    detail: board
      ? `Posted ${formatTimeAgo(board.publishedAt, nowMs)} · ${formatCount(board.headcount, 'job')}`
      : 'Workers see “No board posted”',
    problem: findBoardProblem(session, board, schedule, nowMs),
  };
}

function checkSpins(coverage: SpinCoverage[], today: PlainDate): StatusCheck {
  const shortestDate = coverage.map(({ lastDate }) => lastDate ?? '').sort()[0] ?? '';
  const shortLists = coverage.filter(({ lastDate }) => (lastDate ?? '') === shortestDate);
  const isEven = shortLists.length === coverage.length;
  const isShort = shortestDate < addDays(today, MIN_SPIN_DAYS_AHEAD);
  const shortageLabel = shortestDate < today ? 'Missing' : 'Running out';

  return {
    name: 'spins',
    value: shortestDate ? `Through ${formatDate(shortestDate)}` : 'Not posted',
    detail: isEven
      ? 'On every list'
      : joinDetails(
          ...coverage.map(
            ({ spinList, lastDate }) => `${spinList}: ${lastDate ? formatDate(lastDate) : 'none'}`,
          ),
        ),
    problem: isShort ? shortageLabel : null,
  };
}

function checkAis(lastMessageAt: string | null, nowMs: number): StatusCheck {
  if (!lastMessageAt) {
    const detail = 'Ships show from the schedule alone';
    return { name: 'ais', value: 'No message yet', detail, problem: 'No feed' };
  }
  const isStale = isFeedStale(lastMessageAt, nowMs);
  return {
    name: 'ais',
    value: `Heard ${formatTimeAgo(lastMessageAt, nowMs)}`,
    detail: isStale ? 'Check the receiver and the server’s worker' : 'The last message received',
    problem: isStale ? 'Stale' : null,
  };
}

function findPushProblem(push: PushHealth, nowMs: number): string | null {
  if (push.oldestDueAt && nowMs - Date.parse(push.oldestDueAt) > MAX_PUSH_DELAY_MS) return 'Stuck';
  if (push.failedCount > 0) return 'Failures';
  return push.skippedCount > 0 ? 'Not set up' : null;
}

function checkPush(push: PushHealth, nowMs: number): StatusCheck {
  return {
    name: 'push',
    value: `${formatInteger(push.sentCount)} sent, ${formatInteger(push.failedCount)} failed`,
    detail: joinDetails(
      'Last 24 hours',
      formatCount(push.deviceCount, 'phone'),
      push.pendingCount > 0 && `${formatInteger(push.pendingCount)} waiting`,
      push.skippedCount > 0 &&
        `${formatInteger(push.skippedCount)} skipped for lack of credentials`,
      push.lastError,
    ),
    problem: findPushProblem(push, nowMs),
  };
}

export function runStatusChecks(
  overview: EditorOverview,
  schedule: DispatchTime[],
  nowMs: number,
): StatusCheck[] {
  const today = getPortDate(nowMs);
  const { reportedItemCount } = overview;

  return [
    checkBoard('Day', overview.latestDayBoard, schedule, nowMs),
    checkBoard('Night', overview.latestNightBoard, schedule, nowMs),
    checkSpins(overview.spinCoverage, today),
    checkAis(overview.lastAisMessageAt, nowMs),
    checkPush(overview.push, nowMs),
    {
      name: 'reports',
      value: reportedItemCount > 0 ? `${formatInteger(reportedItemCount)} open` : 'None open',
      detail: 'Reported posts, replies and photos',
      problem: reportedItemCount > 0 ? 'Review' : null,
    },
  ];
}
