import type { Board, Job, ShiftType } from 'src/api/generated';
import {
  calculatePayBreakdown,
  formatPayTerm,
  type PayBreakdownLine,
} from 'src/features/pay/payBreakdown';
import { getStandardHours, type PayTables } from 'src/features/pay/payTables';
import { sumBy } from 'src/utils/collections';
import type { PlainDate } from 'src/utils/plainDate';
import { formatShipName } from 'src/utils/shipName';

type BoardIdentity = Pick<Board, 'date' | 'session'>;

/** A start before this time on a Night board is a hoot, which keeps the board's date. */
const HOOT_START_LIMIT = '06:00';

/** A job as the inputs of a timebook shift. */
export interface JobShift {
  date: PlainDate;
  shiftType: ShiftType;
  jobCode?: string;
  terminalId: string;
  vesselName: string | null;
  minutes: number;
  otMinutes: number;
}

export function convertJobToShift(tables: PayTables, board: BoardIdentity, job: Job): JobShift {
  const isHoot = board.session === 'Night' && job.startTime < HOOT_START_LIMIT;
  const shiftType = isHoot ? 'Hoot' : board.session;
  const standardHours = getStandardHours(tables.jobCodesByCode.get(job.jobCode ?? ''), shiftType);

  return {
    date: board.date,
    shiftType,
    ...(job.jobCode !== null && { jobCode: job.jobCode }),
    terminalId: job.terminalId,
    vesselName: job.vesselName && formatShipName(job.vesselName),
    minutes: job.minutes ?? standardHours.minutes,
    // The standard overtime belongs to the standard shift, not to hours that the board states.
    otMinutes: job.otMinutes ?? (job.minutes === null ? standardHours.otMinutes : 0),
  };
}

export interface JobPay {
  lines: PayBreakdownLine[];
  grossCents: number;
}

/** The publisher's pay lines if there are any, otherwise the timebook's. Null is "No rate". */
export function calculateJobPay(
  tables: PayTables,
  board: BoardIdentity,
  job: Job,
  receivesHolidayPay: boolean,
  baseRateCents: number | null = null,
): JobPay | null {
  if (job.payLines?.length) {
    const lines = job.payLines.map(({ label, minutes, rateCents, amountCents }) => ({
      label,
      detail: formatPayTerm(minutes, rateCents),
      amountCents,
    }));
    return { lines, grossCents: sumBy(lines, (line) => line.amountCents) };
  }

  const { jobCode, ...shift } = convertJobToShift(tables, board, job);
  if (jobCode === undefined) return null;
  return calculatePayBreakdown(tables, { ...shift, jobCode, baseRateCents }, receivesHolidayPay);
}
