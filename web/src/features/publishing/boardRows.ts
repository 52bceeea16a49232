import { nanoid } from '@reduxjs/toolkit';
import Papa from 'papaparse';

import type { Board, BoardTableRow, Job, LineIssue } from 'src/api/generated';
import type { PayTables } from 'src/features/pay/payTables';
import { groupBy } from 'src/utils/collections';
import { formatHours } from 'src/utils/hours';
import { formatClockTime } from 'src/utils/portTime';

export type BoardCells = Omit<BoardTableRow, 'sheet' | 'line'>;

export interface BoardRow {
  id: string;
  cells: BoardCells;
}

export interface BoardDraft {
  rows: BoardRow[];
  /** About the source as a whole, which later checks of the rows cannot repeat. */
  warnings: string[];
}

interface BoardColumn {
  key: keyof BoardCells;
  /** The header in a file, and the `column` of an issue. */
  name: string;
  label: string;
  /** Pixels. A column without a width takes the remainder. */
  width?: number;
}

export const BOARD_COLUMNS: BoardColumn[] = [
  { key: 'terminal', name: 'terminal', label: 'Terminal', width: 130 },
  { key: 'ship', name: 'ship', label: 'Ship', width: 180 },
  { key: 'jobCode', name: 'job_code', label: 'Job', width: 150 },
  { key: 'headcount', name: 'headcount', label: 'Workers', width: 76 },
  { key: 'startTime', name: 'start_time', label: 'Start', width: 96 },
  { key: 'hours', name: 'hours', label: 'Hours', width: 64 },
  { key: 'otHours', name: 'ot_hours', label: 'OT', width: 56 },
  { key: 'note', name: 'note', label: 'Note' },
];

export function createBoardRow(cells: Partial<BoardCells> = {}): BoardRow {
  const entries = BOARD_COLUMNS.map(({ key }) => [key, cells[key] ?? '']);
  return { id: nanoid(), cells: Object.fromEntries(entries) };
}

function convertJobToRow(tables: PayTables, job: Job): BoardRow {
  return createBoardRow({
    terminal: tables.terminalsById.get(job.terminalId)?.shortName ?? job.terminalId,
    ship: job.vesselName ?? '',
    jobCode: job.jobCode ?? job.title,
    headcount: String(job.headcount),
    startTime: formatClockTime(job.startTime),
    hours: job.minutes === null ? '' : formatHours(job.minutes),
    otHours: job.otMinutes === null ? '' : formatHours(job.otMinutes),
    note: job.note ?? '',
  });
}

export function convertBoardToDraft(tables: PayTables, { jobs }: Board): BoardDraft {
  return {
    rows: jobs.map((job) => convertJobToRow(tables, job)),
    warnings: jobs.some((job) => job.payLines?.length)
      ? ['That board had its own pay lines. This copy takes its pay from the pay tables.']
      : [],
  };
}

/** One line for the header, then exactly one for each row, which `groupIssuesByRowId` relies on. */
export function createBoardCsv(rows: BoardRow[]): string {
  return Papa.unparse([
    BOARD_COLUMNS.map(({ name }) => name),
    ...rows.map(({ cells }) => BOARD_COLUMNS.map(({ key }) => cells[key].replace(/[\r\n]+/g, ' '))),
  ]);
}

const FIRST_ROW_LINE = 2;

/** `rows` are those that were checked. Issues that concern no row are under `undefined`. */
export function groupIssuesByRowId<Issue extends LineIssue>(
  rows: BoardRow[],
  issues: Issue[],
): Map<string | undefined, Issue[]> {
  return groupBy(issues, ({ line }) => rows[(line ?? 0) - FIRST_ROW_LINE]?.id);
}
