import { addDays, isPlainDate, type PlainDate } from 'src/utils/plainDate';

import { CsvFileError } from './csvFile';
import type { CsvRow } from './csvTable';

export type DateOrder = 'monthFirst' | 'dayFirst';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const WEEKDAY_PATTERN = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*[.,]* +/;
const TIME_PATTERN = /(t|,? +)\d\d?:\d\d(:[\d.]+)? *([ap]m)? *(z|utc|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,9})[-. ]+(\d\d?)(?:st|nd|rd|th)?[-, ]+(\d{4}|\d\d)$/;
const MONTH_NAME_SECOND_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-. ]+([a-z]{3,9})[-., ]+(\d{4}|\d\d)$/;

/** A spreadsheet writes a date in an unformatted cell as the days since this date. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^\d{5}$/;

function removeWeekdayAndTime(text: string): string {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
}

function composeDate(year = '', month = '', day = ''): PlainDate | null {
  const century = year.length === 4 ? '' : year < '50' ? '20' : '19';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isPlainDate(date) ? date : null;
}

function toMonthNumber(name = ''): string {
  return String(MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1);
}

/** Returns null if `cell` is not a date that exists. */
export function parseCsvDate(cell: string, order: DateOrder): PlainDate | null {
  const text = removeWeekdayAndTime(cell);

  let match = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (match) return composeDate(match[1], match[2], match[3]);

  match = YEAR_LAST_PATTERN.exec(text);
  if (match && order === 'monthFirst') return composeDate(match[3], match[1], match[2]);
  if (match) return composeDate(match[3], match[2], match[1]);

  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (match) return composeDate(match[3], toMonthNumber(match[1]), match[2]);

  match = MONTH_NAME_SECOND_PATTERN.exec(text);
  if (match) return composeDate(match[3], toMonthNumber(match[2]), match[1]);

  return SERIAL_PATTERN.test(text) ? addDays(SERIAL_EPOCH, Number(text)) : null;
}

/**
 * Numeric dates are month first, unless some date exists only when read day first.
 * Returns null if no date depends on the order. Throws `CsvFileError` if the dates prove both.
 */
export function detectDateOrder(rows: readonly CsvRow[]): DateOrder | null {
  const numericRows = rows.filter((row) =>
    YEAR_LAST_PATTERN.test(removeWeekdayAndTime(row.cells.date)),
  );
  const findProof = (order: DateOrder, otherOrder: DateOrder) =>
    numericRows.find(
      ({ cells }) => !parseCsvDate(cells.date, otherOrder) && parseCsvDate(cells.date, order),
    );

  const dayFirstRow = findProof('dayFirst', 'monthFirst');
  if (!dayFirstRow) return numericRows.length > 0 ? 'monthFirst' : null;

  const monthFirstRow = findProof('monthFirst', 'dayFirst');
  if (!monthFirstRow) return 'dayFirst';
  throw new CsvFileError(
    `This file mixes date orders: “${monthFirstRow.cells.date}” on line ${monthFirstRow.line} ` +
      `has the month first, and “${dayFirstRow.cells.date}” on line ${dayFirstRow.line} has the ` +
      'day first. Write every date the same way.',
  );
}
