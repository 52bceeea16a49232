import { formatInteger } from './text';

export const MINUTES_PER_HOUR = 60;

const CLOCK_PATTERN = /^(\d*):([0-5]\d)(?::00)?$/;
const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;

/** Reads "8", "8.5", "8,5" or "8:30" as whole minutes. Returns null for any other text. */
export function parseHours(text: string): number | null {
  const trimmedText = text.trim();
  if (DECIMAL_PATTERN.test(trimmedText)) {
    return Math.round(Number(trimmedText.replace(',', '.')) * MINUTES_PER_HOUR);
  }
  const match = CLOCK_PATTERN.exec(trimmedText);
  return match ? Number(match[1]) * MINUTES_PER_HOUR + Number(match[2]) : null;
}

/** "8", "8.5", "1,300.25", or "7:20" when `minutes` is not a multiple of a quarter hour. */
export function formatHours(minutes: number): string {
  const wholeHours = formatInteger(Math.floor(minutes / MINUTES_PER_HOUR));
  const remainderMinutes = minutes % MINUTES_PER_HOUR;
  if (remainderMinutes % 15 !== 0) {
    return `${wholeHours}:${String(remainderMinutes).padStart(2, '0')}`;
  }
  return wholeHours + String(remainderMinutes / MINUTES_PER_HOUR).slice(1);
}

/** "8.5 h" */
export function formatHoursWithUnit(minutes: number): string {
  return `${formatHours(minutes)} h`;
}

/** "8 h", or "8 + 2 OT". */
export function formatShiftHours(minutes: number, otMinutes: number): string {
  return otMinutes > 0
    ? `${formatHours(minutes)} + ${formatHours(otMinutes)} OT`
    : formatHoursWithUnit(minutes);
}
