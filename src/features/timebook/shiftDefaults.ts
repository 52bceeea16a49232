import { formatMoneyInput } from 'src/features/pay/moneyInput';
import { getStandardHours, type PayTables } from 'src/features/pay/payTables';
import type { Shift, ShiftType } from 'src/features/records/types';
import { formatHours } from 'src/utils/hours';
import { addDays, type PlainDate } from 'src/utils/plainDate';
import { getPortClockTime, getPortDate } from 'src/utils/portTime';

import type { PricedShift } from './pricedShifts';
import type { ShiftFormValues, ShiftInput } from './shiftSchema';

const RECENT_SHIFT_COUNT = 30;
const RECENT_JOB_CODE_COUNT = 5;
const MAX_VESSEL_STAY_DAYS = 2;

/** Before noon, a Night or Hoot shift is the one of the evening before. */
export function getDefaultShiftDate(shiftType: ShiftType, nowMs: number): PlainDate {
  const today = getPortDate(nowMs);
  return shiftType !== 'Day' && getPortClockTime(nowMs) < '12:00' ? addDays(today, -1) : today;
}

export function toShiftValues(input: ShiftInput): ShiftFormValues {
  return {
    date: input.date,
    shiftType: input.shiftType,
    jobCode: input.jobCode,
    terminalId: input.terminalId ?? '',
    vesselName: input.vesselName ?? '',
    hours: formatHours(input.minutes),
    otHours: formatHours(input.otMinutes),
    baseRate: formatMoneyInput(input.baseRateCents),
    notes: input.notes ?? '',
  };
}

export interface RecentWork {
  /** The newest shift with hours. A holiday that was not worked is skipped. */
  lastShift: Shift | undefined;
  jobCodes: string[];
  /** The newest replaced base rate. */
  baseRateCents: number | null;
}

/** `pricedShifts` must be newest first. */
export function getRecentWork(pricedShifts: readonly PricedShift[]): RecentWork {
  const shifts = pricedShifts.slice(0, RECENT_SHIFT_COUNT).map(({ shift }) => shift);
  return {
    lastShift: shifts.find((shift) => shift.minutes + shift.otMinutes > 0),
    jobCodes: [...new Set(shifts.map((shift) => shift.jobCode))].slice(0, RECENT_JOB_CODE_COUNT),
    baseRateCents: shifts.find((shift) => shift.baseRateCents !== null)?.baseRateCents ?? null,
  };
}

interface NewShiftOptions {
  draft: Partial<ShiftInput> | undefined;
  defaultShiftType: ShiftType;
  lastShift: Shift | undefined;
  tables: PayTables;
  nowMs: number;
}

export function createNewShiftInput(options: NewShiftOptions): ShiftInput {
  const { draft, lastShift, tables } = options;
  const shiftType = draft?.shiftType ?? options.defaultShiftType;
  const jobCode = tables.jobCodesByCode.get(draft?.jobCode ?? '');
  const standardHours = getStandardHours(jobCode, shiftType);
  return {
    date: draft?.date ?? getDefaultShiftDate(shiftType, options.nowMs),
    shiftType,
    jobCode: jobCode?.code ?? '',
    terminalId: draft?.terminalId ?? null,
    vesselName: draft?.vesselName ?? null,
    minutes: draft?.minutes ?? standardHours.minutes,
    otMinutes: draft?.otMinutes ?? standardHours.otMinutes,
    // A draft carries the base rate that its screen priced it at, so the totals are equal.
    baseRateCents: (draft ?? lastShift)?.baseRateCents ?? null,
    notes: draft?.notes ?? null,
  };
}

/** What "Same as last" copies to a shift on `date`. The ship is copied while it may be in port. */
export function getRepeatedValues(lastShift: Shift, date: PlainDate): Partial<ShiftFormValues> {
  const { shiftType, jobCode, terminalId, vesselName, hours, otHours, baseRate } =
    toShiftValues(lastShift);
  const values = { shiftType, jobCode, terminalId, hours, otHours, baseRate };
  return date <= addDays(lastShift.date, MAX_VESSEL_STAY_DAYS) ? { ...values, vesselName } : values;
}
