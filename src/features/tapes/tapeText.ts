import type { TapeSummary } from 'src/api/generated';
import { formatDateWithYear, formatLongDate, type PlainDate } from 'src/utils/plainDate';

/** "1:08". Minutes run past 60. */
export function formatPlaybackTime(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "Final tape" */
export function formatTapeTitle({ kind }: Pick<TapeSummary, 'kind'>): string {
  return kind === 'final' ? 'Final tape' : 'Early tape';
}

/** "Tuesday, Jan 12 · day dispatch", with the year instead if it differs from that of `today`. */
export function formatTapeDispatch(
  { date, session }: Pick<TapeSummary, 'date' | 'session'>,
  today: PlainDate = date,
): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = isSameYear ? formatLongDate(date) : formatDateWithYear(date);
  return `${dateText} · ${session.toLowerCase()} dispatch`;
}
