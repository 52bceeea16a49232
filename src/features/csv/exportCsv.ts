import Papa from 'papaparse';

import { formatMoneyInput } from 'src/features/pay/moneyInput';
import type { PayTables } from 'src/features/pay/payTables';
import type { Shift } from 'src/features/records/types';
import { sortShifts } from 'src/features/timebook/pricedShifts';
import { MINUTES_PER_HOUR } from 'src/utils/hours';
import type { PlainDate } from 'src/utils/plainDate';

import { FORMULA_PATTERN } from './formulaEscape';

const COLUMNS = ['date', 'shift', 'job_code', 'terminal', 'ship', 'hours', 'ot_hours', 'notes'];

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A number that a spreadsheet can add up. Four decimals round back to the same minute. */
function toDecimalHours(minutes: number): number {
  return Number((minutes / MINUTES_PER_HOUR).toFixed(4));
}

export function getCsvFileName(today: PlainDate): string {
  return `tideflats-timebook-${today}.csv`;
}

/** The text of the CSV file, oldest shift first. It has `base_rate` only if some shift needs it. */
export function createTimebookCsv(shifts: readonly Shift[], tables: PayTables): string {
  const hasBaseRates = shifts.some((shift) => shift.baseRateCents !== null);
  const rows = sortShifts(shifts).map((shift) => [
    shift.date,
    shift.shiftType,
    shift.jobCode,
    tables.terminalsById.get(shift.terminalId ?? '')?.name ?? shift.terminalId,
    shift.vesselName,
    toDecimalHours(shift.minutes),
    toDecimalHours(shift.otMinutes),
    shift.notes,
    ...(hasBaseRates ? [formatMoneyInput(shift.baseRateCents)] : []),
  ]);
  const header = hasBaseRates ? [...COLUMNS, 'base_rate'] : COLUMNS;
  const table = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
