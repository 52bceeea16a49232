import { formatTimeAgo } from 'src/utils/portTime';

const STALE_AFTER_MS = 10 * 60_000;

/** False for a feed that has never had a message: there are no positions to be stale. */
export function isFeedStale(lastFeedMessageAt: string | null, nowMs: number): boolean {
  return lastFeedMessageAt !== null && nowMs - Date.parse(lastFeedMessageAt) >= STALE_AFTER_MS;
}

/** "Positions 1 min ago" */
export function formatFeedAge(lastFeedMessageAt: string | null, nowMs: number): string {
  return lastFeedMessageAt === null
    ? 'No live positions'
    : `Positions ${formatTimeAgo(lastFeedMessageAt, nowMs)}`;
}
