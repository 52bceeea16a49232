import Papa from 'papaparse';

import type { ShiftValues } from 'src/features/timebook/shiftSchema';
import { formatInteger } from 'src/utils/text';

import { CsvFileError } from './csvFile';
import { unescapeFormula } from './formulaEscape';

const MAX_CSV_ROWS = 50_000;

/** Empty rows included, so that a double-spaced file of `MAX_CSV_ROWS` fits. */
const MAX_RECORD_COUNT = 3 * MAX_CSV_ROWS;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 50;
const TOTAL_PATTERN = /^(grand )?totals?:?$/i;

type Field = keyof ShiftValues;

/** The first name is the documented one. Names are compared by `toMatchKey`. */
const COLUMN_NAMES: Record<Field, [string, ...string[]]> = {
  date: ['date', 'work date', 'shift date'],
  shiftType: ['shift', 'shift type'],
  jobCode: ['job_code', 'job'],
  terminalId: ['terminal'],
  vesselName: ['ship', 'vessel', 'ship name', 'vessel name'],
  hours: ['hours', 'hrs'],
  otHours: ['ot_hours', 'ot', 'ot hrs', 'overtime', 'overtime hours', 'overtime hrs'],
  baseRate: ['base_rate'],
  notes: ['notes', 'note', 'comments'],
};

const REQUIRED_FIELDS: Field[] = ['date', 'shiftType', 'jobCode', 'hours'];

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: ShiftValues;
  /** The row has text beyond the header's last column, so its cells may be displaced. */
  hasExtraCells: boolean;
}

export interface CsvTable {
  rows: CsvRow[];
  ignoredColumns: string[];
}

/** Ignores letter case, spaces and punctuation: "Job Code" matches "job_code", "P-4" matches "p4". */
export function toMatchKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** The column of each field, or -1. The documented name has priority over its alternatives. */
function findColumnIndexes(header: readonly string[]): Record<Field, number> {
  const keys = header.map(toMatchKey);
  const entries = Object.entries(COLUMN_NAMES).map(([field, names]) => [
    field,
    names.map((name) => keys.indexOf(toMatchKey(name))).find((index) => index >= 0) ?? -1,
  ]);
  return Object.fromEntries(entries) as Record<Field, number>;
}

function listMissingColumns(header: readonly string[]): string[] {
  const indexes = findColumnIndexes(header);
  return REQUIRED_FIELDS.filter((field) => indexes[field] < 0).map(
    (field) => COLUMN_NAMES[field][0],
  );
}

/** Finds the header under any title lines, and with it the delimiter. */
function findHeader(text: string): { delimiter: string; lineIndex: number } {
  let fewestMissingColumns = listMissingColumns([]);
  for (const [lineIndex, line] of text.split('\n', MAX_HEADER_LINE).entries()) {
    for (const delimiter of DELIMITERS) {
      const missingColumns = listMissingColumns(line.split(delimiter, 1000));
      if (missingColumns.length === 0) return { delimiter, lineIndex };
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }
  throw new CsvFileError(
    fewestMissingColumns.length === REQUIRED_FIELDS.length
      ? 'This file has no header row with the columns date, shift, job_code and hours. If it is a spreadsheet, save it as CSV first.'
      : `The header row has no column named ${fewestMissingColumns.join(' or ')}. Add it and try again.`,
  );
}

/** People type a space after the delimiter, and the parser would then keep the quotes as text. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedCellPattern, '$1$2');
}

/** A spreadsheet can write a million empty rows after the data, which take long to parse. */
function removeTrailingEmptyRows(text: string, delimiter: string): string {
  let index = text.length - 1;
  while (text[index] === delimiter || text[index] === '\n') index -= 1;
  return text.slice(0, index + 1);
}

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

function checkRepeatedColumns(header: readonly string[], usedIndexes: readonly number[]): void {
  const keys = header.map(toMatchKey);
  const repeatedIndex = usedIndexes.find((index) => keys.lastIndexOf(keys[index] ?? '') !== index);
  if (repeatedIndex !== undefined) {
    const name = header[repeatedIndex]?.trim();
    throw new CsvFileError(`Two columns are named “${name}”. Remove or rename one of them.`);
  }
}

function createRowReader(header: readonly string[]) {
  const indexes = findColumnIndexes(header);
  const usedIndexes = Object.values(indexes).filter((index) => index >= 0);
  checkRepeatedColumns(header, usedIndexes);
  const columnCount = header.findLastIndex((name) => name.trim() !== '') + 1;
  const headerDateName = header[indexes.date]?.trim();

  return {
    ignoredColumns: header
      .map((name, index) => (usedIndexes.includes(index) ? '' : name.trim()))
      .filter(Boolean),

    /** Returns null for a row that is empty, repeats the header or holds a spreadsheet's totals. */
    readRow(record: readonly string[], line: number): CsvRow | null {
      const readCell = (index: number) => unescapeFormula(record[index]?.trim() ?? '');
      // An ignored column can be filled down past the last shift.
      const isEmpty = usedIndexes.every((index) => !record[index]?.trim());
      if (isEmpty || readCell(indexes.date) === headerDateName) return null;
      const cells = {
        date: readCell(indexes.date),
        shiftType: readCell(indexes.shiftType),
        jobCode: readCell(indexes.jobCode),
        terminalId: readCell(indexes.terminalId),
        vesselName: readCell(indexes.vesselName),
        hours: readCell(indexes.hours),
        otHours: readCell(indexes.otHours),
        baseRate: readCell(indexes.baseRate),
        notes: readCell(indexes.notes),
      };
      if (TOTAL_PATTERN.test(cells.date) && cells.jobCode === '') return null;
      return { line, cells, hasExtraCells: record.slice(columnCount).join('').trim() !== '' };
    },
  };
}

/** Splits the text of a timebook file into rows of named cells. Throws `CsvFileError`. */
export function readCsvTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new CsvFileError('This file is empty.');
  const { delimiter, lineIndex } = findHeader(text);
  const titleLength = lineIndex > 0 ? text.split('\n', lineIndex).join('\n').length + 1 : 0;

  const rows: CsvRow[] = [];
  let rowReader: ReturnType<typeof createRowReader> | undefined;
  let line = lineIndex + 1;
  let recordCount = 0;
  const tableText = removeTrailingEmptyRows(text.slice(titleLength), delimiter);
  Papa.parse<string[]>(removeSpacesBeforeQuotes(tableText, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data: record, errors }) => {
      // After a stray quote the parser merges the following rows into one cell.
      if (errors.length > 0) {
        throw new CsvFileError(
          `Line ${line} has a quotation mark (") that is not closed properly.`,
        );
      }
      const row = rowReader?.readRow(record, line);
      rowReader ??= createRowReader(record);
      if (row) rows.push(row);
      recordCount += 1;
      if (rows.length > MAX_CSV_ROWS || recordCount > MAX_RECORD_COUNT) {
        throw new CsvFileError(
          `This file has over ${formatInteger(MAX_CSV_ROWS)} rows. Split it and import each part.`,
        );
      }
      line += countLines(record);
    },
  });
  if (rows.length === 0) throw new CsvFileError('This file has no shifts under its header row.');
  return { rows, ignoredColumns: rowReader?.ignoredColumns ?? [] };
}
