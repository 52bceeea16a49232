import type { DateRange } from 'src/features/pay/payPeriods';
import { getJobTitle, type PayTables } from 'src/features/pay/payTables';
import type { Shift } from 'src/features/records/types';
import { filterByDateRange, type PricedShift, sumShifts } from 'src/features/timebook/pricedShifts';
import { groupBy } from 'src/utils/collections';
import { normalizeShipName } from 'src/utils/shipName';

import { getEarlierRange } from './statsPeriods';

export type StatsDimension = 'job' | 'terminal' | 'ship';

/** The value of `hours` is in minutes, overtime included. The value of `pay` is in cents. */
export type StatsMetric = 'hours' | 'pay';

export interface ComparedValue {
  value: number;
  /** Null when the earlier range has no shift to compare with. */
  earlierValue: number | null;
}

export interface ComparedGroup extends ComparedValue {
  key: string;
  label: string;
}

export interface PeriodComparison {
  shiftCount: number;
  total: ComparedValue;
  /** Largest first. */
  groups: ComparedGroup[];
}

interface Grouping {
  getKey: (shift: Shift) => string;
  getLabel: (shift: Shift, tables: PayTables) => string;
}

/** Empty without a ship, and for a name such as "-". */
function getShipKey({ vesselName }: Shift): string {
  return vesselName ? normalizeShipName(vesselName) : '';
}

const GROUPINGS: Record<StatsDimension, Grouping> = {
  job: {
    getKey: (shift) => shift.jobCode,
    getLabel: (shift, tables) => getJobTitle(tables, shift.jobCode),
  },
  terminal: {
    getKey: (shift) => shift.terminalId ?? '',
    getLabel: ({ terminalId }, tables) =>
      terminalId ? (tables.terminalsById.get(terminalId)?.name ?? terminalId) : 'No terminal',
  },
  ship: {
    getKey: getShipKey,
    getLabel: (shift) => (shift.vesselName && getShipKey(shift) ? shift.vesselName : 'No ship'),
  },
};

function sumMetric(pricedShifts: readonly PricedShift[], metric: StatsMetric): number {
  const totals = sumShifts(pricedShifts);
  return metric === 'hours' ? totals.minutes + totals.otMinutes : totals.grossCents;
}

/** Compares `range` with the same dates 364 days earlier. */
export function comparePeriods(
  pricedShifts: readonly PricedShift[],
  tables: PayTables,
  options: { range: DateRange; dimension: StatsDimension; metric: StatsMetric },
): PeriodComparison {
  const { getKey, getLabel } = GROUPINGS[options.dimension];
  const shifts = filterByDateRange(pricedShifts, options.range);
  const earlierShifts = filterByDateRange(pricedShifts, getEarlierRange(options.range));
  const shiftsByKey = groupBy(shifts, ({ shift }) => getKey(shift));
  const earlierShiftsByKey = groupBy(earlierShifts, ({ shift }) => getKey(shift));

  function compareValues(current: PricedShift[] = [], earlier: PricedShift[] = []): ComparedValue {
    return {
      value: sumMetric(current, options.metric),
      earlierValue: earlier.length > 0 ? sumMetric(earlier, options.metric) : null,
    };
  }

  const groups: ComparedGroup[] = [];
  for (const [key, [newest]] of new Map([...earlierShiftsByKey, ...shiftsByKey])) {
    const values = compareValues(shiftsByKey.get(key), earlierShiftsByKey.get(key));
    if (newest) groups.push({ key, label: getLabel(newest.shift, tables), ...values });
  }
  groups.sort((a, b) => b.value - a.value || (b.earlierValue ?? 0) - (a.earlierValue ?? 0));

  return { shiftCount: shifts.length, total: compareValues(shifts, earlierShifts), groups };
}

/** The change in whole percent, or null without an earlier value to divide by. */
export function calculateChangePercent({ value, earlierValue }: ComparedValue): number | null {
  return earlierValue ? Math.round(((value - earlierValue) / earlierValue) * 100) : null;
}
