import type { Notice } from 'src/api/generated';
import { formatRelativeDate } from 'src/utils/plainDate';
import { formatPortTime, getPortDate } from 'src/utils/portTime';

export type NoticeStatus = 'upcoming' | 'active' | 'expired';

type Validity = Pick<Notice, 'validFrom' | 'validTo'>;

export function getNoticeStatus({ validFrom, validTo }: Validity, nowMs: number): NoticeStatus {
  if (validTo !== null && Date.parse(validTo) <= nowMs) return 'expired';
  return validFrom !== null && Date.parse(validFrom) > nowMs ? 'upcoming' : 'active';
}

/** "Today, 3:00 AM – 8:00 AM", "Until tomorrow, 6:00 PM", or null if the notice has no times. */
export function formatValidity(notice: Validity, nowMs: number): string | null {
  const { validFrom, validTo } = notice;
  const today = getPortDate(nowMs);
  const formatInstant = (instant: string): string =>
    `${formatRelativeDate(getPortDate(instant), today)}, ${formatPortTime(instant)}`;
  const formatAfterWord = (instant: string): string =>
    formatInstant(instant).replace(/^(Yesterday|Today|Tomorrow)/, (day) => day.toLowerCase());

  if (validFrom !== null && validTo !== null) {
    const isOneDay = getPortDate(validFrom) === getPortDate(validTo);
    const end = isOneDay ? formatPortTime(validTo) : formatAfterWord(validTo);
    return `${formatInstant(validFrom)} – ${end}`;
  }
  const status = getNoticeStatus(notice, nowMs);
  if (validTo !== null) {
    return `${status === 'expired' ? 'Ended' : 'Until'} ${formatAfterWord(validTo)}`;
  }
  if (validFrom !== null) {
    return `${status === 'upcoming' ? 'From' : 'Since'} ${formatAfterWord(validFrom)}`;
  }
  return null;
}
