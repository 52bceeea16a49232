import type { Board, Job } from 'src/api/generated';
import { groupBy, sumBy } from 'src/utils/collections';
import { formatClockTime } from 'src/utils/portTime';
import { formatShipName, normalizeShipName } from 'src/utils/shipName';
import { joinDetails } from 'src/utils/text';

export interface BoardTotals {
  headcount: number;
  shipCount: number;
  /** Null unless this is a final board that had an early one. */
  changeSinceEarly: number | null;
}

export function calculateBoardTotals({ jobs, earlyHeadcount }: Board): BoardTotals {
  const headcount = sumBy(jobs, (job) => job.headcount);
  const vesselNames = jobs.flatMap((job) => job.vesselName ?? []);
  return {
    headcount,
    shipCount: new Set(vesselNames.map(normalizeShipName)).size,
    changeSinceEarly: earlyHeadcount === null ? null : headcount - earlyHeadcount,
  };
}

export interface TerminalGroup {
  terminalId: string;
  headcount: number;
  /** The board's jobs, then those that the final board dropped from the early one. */
  rows: { job: Job; isRemoved: boolean }[];
}

/** Terminals and jobs keep the publisher's order. */
export function groupJobsByTerminal({ jobs, removedJobs }: Board): TerminalGroup[] {
  const allRows = [
    ...jobs.map((job) => ({ job, isRemoved: false })),
    ...removedJobs.map((job) => ({ job, isRemoved: true })),
  ];

  return [...groupBy(allRows, ({ job }) => job.terminalId)].map(([terminalId, rows]) => ({
    terminalId,
    rows,
    headcount: sumBy(rows, ({ job, isRemoved }) => (isRemoved ? 0 : job.headcount)),
  }));
}

export const BOARD_KIND_LABELS = { early: 'Early', final: 'Final' } as const;

/** "LASH · 8:00 AM · Ever Kestrel" */
export function describeJob({ jobCode, startTime, vesselName }: Job): string {
  return joinDetails(jobCode, formatClockTime(startTime), vesselName && formatShipName(vesselName));
}
