import type { Board, DispatchSession, DispatchTime } from 'src/api/generated';
import { addDays, getWeekday, type PlainDate } from 'src/utils/plainDate';
import { type ClockTime, getPortClockTime, getPortDate, toInstantMs } from 'src/utils/portTime';

export interface ScheduledDispatch {
  session: DispatchSession;
  date: PlainDate;
  time: ClockTime;
  instantMs: number;
}

/** How long after its dispatch a session stays the current one. */
const CURRENT_SESSION_GRACE_MS = 2 * 60 * 60 * 1000;

/** The dispatches after `afterMs` in time order, far enough ahead to reach each weekday again. */
function listDispatches(schedule: DispatchTime[], afterMs: number): ScheduledDispatch[] {
  const firstDate = getPortDate(afterMs);

  return Array.from({ length: 15 }, (_, dayOffset) => addDays(firstDate, dayOffset))
    .flatMap((date) =>
      schedule
        .filter(({ weekday }) => weekday === getWeekday(date))
        .map(({ session, time }) => ({ session, date, time, instantMs: toInstantMs(date, time) })),
    )
    .filter(({ instantMs }) => instantMs > afterMs)
    .sort((first, second) => first.instantMs - second.instantMs);
}

/** The countdown's target: the next dispatch whose final board is not out yet. */
export function findNextDispatch(
  schedule: DispatchTime[],
  publishedBoards: Pick<Board, 'session' | 'date' | 'kind'>[],
  nowMs: number,
): ScheduledDispatch | undefined {
  return listDispatches(schedule, nowMs).find(
    ({ session, date }) =>
      !publishedBoards.some(
        (board) => board.kind === 'final' && board.session === session && board.date === date,
      ),
  );
}

export interface CurrentDispatches {
  /** The session that Dispatch opens on. */
  session: DispatchSession;
  /** The date of each session's current or next dispatch, if the schedule has one. */
  dates: Record<DispatchSession, PlainDate | undefined>;
}

export function getCurrentDispatches(schedule: DispatchTime[], nowMs: number): CurrentDispatches {
  const dispatches = listDispatches(schedule, nowMs - CURRENT_SESSION_GRACE_MS);
  const findDate = (session: DispatchSession): PlainDate | undefined =>
    dispatches.find((dispatch) => dispatch.session === session)?.date;

  return {
    session: dispatches[0]?.session ?? getSessionByUsualStart(nowMs),
    dates: { Day: findDate('Day'), Night: findDate('Night') },
  };
}

/** Without a schedule: the session whose shift starts next, an hour's grace included. */
function getSessionByUsualStart(nowMs: number): DispatchSession {
  const time = getPortClockTime(nowMs);
  return time >= '09:00' && time < '19:00' ? 'Night' : 'Day';
}

export function findDispatchTime(
  schedule: DispatchTime[],
  session: DispatchSession,
  date: PlainDate,
): ClockTime | undefined {
  const weekday = getWeekday(date);
  return schedule.find((entry) => entry.session === session && entry.weekday === weekday)?.time;
}

/** "10:42:12". Hours run past 24. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
