import type { PayTables } from 'src/features/pay/payTables';
import { getShiftKey, hasSameDetails } from 'src/features/records/duplicates';
import { type Shift, SHIFT_TYPES } from 'src/features/records/types';
import {
  createShiftSchema,
  describeDuplicate,
  MAX_NOTES_LENGTH,
  quoteValue,
  type ShiftInput,
  type ShiftValues,
} from 'src/features/timebook/shiftSchema';
import { formatDateWithYear, type PlainDate } from 'src/utils/plainDate';

import { type DateOrder, detectDateOrder, parseCsvDate } from './csvDates';
import { type CsvRow, readCsvTable, toMatchKey } from './csvTable';

export interface ValidImportRow {
  /** `existing`: the timebook already has this shift. `overLimit`: it is past the free limit. */
  status: 'new' | 'existing' | 'overLimit';
  line: number;
  input: ShiftInput;
  warning: string | null;
}

export interface InvalidImportRow {
  status: 'invalid';
  line: number;
  message: string;
}

export type ImportRow = ValidImportRow | InvalidImportRow;

export interface ImportPreview {
  rows: ImportRow[];
  /** How numeric dates were read. Null if the file has none. */
  dateOrder: DateOrder | null;
  ignoredColumns: string[];
}

/** A file's rows on their own: each valid row is `new`. */
export type ParsedImportFile = ImportPreview;

export interface ImportTarget {
  existingShifts: readonly Shift[];
  /** How many shifts the plan allows to add: `Infinity` with a plan. */
  remainingShiftCount: number;
}

const EXTRA_CELLS_MESSAGE =
  'This row has more cells than the header. Put quotation marks around a cell that has a comma.';

/** What people and spreadsheets write in a cell that has no value. */
const MISSING_VALUE_PATTERN = /^([-–—]+|#?n\/a|na|null|none)$/i;

function removeMissingValue(cell: string): string {
  return MISSING_VALUE_PATTERN.test(cell) ? '' : cell;
}

function removeHourUnit(cell: string): string {
  return cell.replace(/ ?(h|hrs?|hours?)\.?$/i, '');
}

/** Appends `terminalName` to `notes` if the result is within the limit. `notes` is never cut. */
function moveTerminalToNotes(terminalName: string, notes: string) {
  const extendedNotes = `${notes}\nTerminal: ${terminalName}`.trim();
  const cause = `${quoteValue(terminalName)} is not a terminal in the list`;
  return extendedNotes.length <= MAX_NOTES_LENGTH
    ? { notes: extendedNotes, warning: `${cause}, so it goes in the notes.` }
    : { notes, warning: `${cause} and does not fit in the notes, so it is left out.` };
}

/** Returns a lookup by `toMatchKey`. An exact name has priority, then a later entry. */
function createNameLookup(entries: [name: string, id: string][]) {
  const idsByName = new Map(entries);
  const idsByKey = new Map(entries.map(([name, id]) => [toMatchKey(name), id]));
  idsByKey.delete('');
  return (cell: string) => idsByName.get(cell) ?? idsByKey.get(toMatchKey(cell));
}

/** Returns a function that turns the spellings of a file into the values that the form holds. */
function createCellNormalizer(tables: PayTables, dateOrder: DateOrder) {
  const jobCodes = [...tables.jobCodesByCode.values()];
  const terminals = [...tables.terminalsById.values()];
  const findJobCode = createNameLookup([
    ...jobCodes.map(({ title, code }): [string, string] => [title, code]),
    ...jobCodes.map(({ code }): [string, string] => [code, code]),
  ]);
  const findTerminalId = createNameLookup([
    ...terminals.flatMap(({ id, name, shortName, aliases }) =>
      [id, shortName, `${name} Terminal`, ...aliases].map((alias): [string, string] => [alias, id]),
    ),
    ...terminals.map(({ name, id }): [string, string] => [name, id]),
  ]);
  const findShiftType = createNameLookup(
    SHIFT_TYPES.flatMap((type) =>
      [type, `${type}s`, type.charAt(0)].map((name): [string, string] => [name, type]),
    ),
  );

  return function normalizeCells(cells: ShiftValues) {
    const terminalName = removeMissingValue(cells.terminalId);
    const terminalId = terminalName && findTerminalId(terminalName);
    const { notes, warning } =
      terminalId === undefined
        ? moveTerminalToNotes(terminalName, cells.notes)
        : { notes: cells.notes, warning: null };
    const values: ShiftValues = {
      date: parseCsvDate(cells.date, dateOrder) ?? cells.date,
      shiftType: findShiftType(cells.shiftType) ?? cells.shiftType,
      jobCode: findJobCode(cells.jobCode) ?? cells.jobCode,
      terminalId: terminalId ?? '',
      vesselName: cells.vesselName,
      hours: removeHourUnit(cells.hours),
      otHours: removeHourUnit(removeMissingValue(cells.otHours)),
      baseRate: removeMissingValue(cells.baseRate),
      notes,
    };
    return { values, warning };
  };
}

function rejectRow(line: number, message: string): InvalidImportRow {
  return { status: 'invalid', line, message };
}

/** Reads and validates each row of `text`. Throws `CsvFileError`. */
export function parseImportFile(
  text: string,
  tables: PayTables,
  today: PlainDate,
): ParsedImportFile {
  const { rows, ignoredColumns } = readCsvTable(text);
  const dateOrder = detectDateOrder(rows);
  const normalizeCells = createCellNormalizer(tables, dateOrder ?? 'monthFirst');
  const schema = createShiftSchema({ tables, today });
  const linesByKey = new Map<string, number>();

  function parseRow({ line, cells, hasExtraCells }: CsvRow): ImportRow {
    if (hasExtraCells) return rejectRow(line, EXTRA_CELLS_MESSAGE);

    const { values, warning } = normalizeCells(cells);
    const { data: input, error } = schema.safeParse(values);
    if (error) return rejectRow(line, error.issues.map((issue) => issue.message).join(' '));

    const key = getShiftKey(input);
    const earlierLine = linesByKey.get(key);
    if (earlierLine) {
      const date = formatDateWithYear(input.date);
      return rejectRow(
        line,
        `Line ${earlierLine} already has a ${input.shiftType} shift on ${date}.`,
      );
    }
    linesByKey.set(key, line);
    return { status: 'new', line, input, warning };
  }

  return { rows: rows.map(parseRow), dateOrder, ignoredColumns };
}

/** Decides what importing each row into a timebook would do. */
export function classifyImportRows(file: ParsedImportFile, target: ImportTarget): ImportPreview {
  const existingShiftsByKey = new Map(
    target.existingShifts.map((shift) => [getShiftKey(shift), shift]),
  );
  let newRowCount = 0;

  function classifyRow(row: ImportRow): ImportRow {
    if (row.status === 'invalid') return row;

    const existingShift = existingShiftsByKey.get(getShiftKey(row.input));
    if (existingShift) {
      return hasSameDetails(existingShift, { ...existingShift, ...row.input })
        ? { ...row, status: 'existing', warning: null }
        : rejectRow(row.line, `${describeDuplicate(row.input)} This row differs from it.`);
    }
    newRowCount += 1;
    return newRowCount <= target.remainingShiftCount ? row : { ...row, status: 'overLimit' };
  }

  return { ...file, rows: file.rows.map(classifyRow) };
}

export function previewImport(
  text: string,
  options: ImportTarget & { tables: PayTables; today: PlainDate },
): ImportPreview {
  return classifyImportRows(parseImportFile(text, options.tables, options.today), options);
}

export function listNewShifts(preview: ImportPreview): ShiftInput[] {
  return preview.rows.flatMap((row) => (row.status === 'new' ? [row.input] : []));
}
