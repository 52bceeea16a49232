import type { Holiday, PayPeriod } from 'src/api/generated';
import { calculatePay } from 'src/features/pay/calculatePay';
import { type DateRange, getPayPeriod } from 'src/features/pay/payPeriods';
import type { PayTables } from 'src/features/pay/payTables';
import type { PayStub } from 'src/features/records/types';
import {
  filterByDateRange,
  type PricedShift,
  type ShiftTotals,
  sumShifts,
} from 'src/features/timebook/pricedShifts';
import type { ShiftInput } from 'src/features/timebook/shiftSchema';
import { groupBy } from 'src/utils/collections';
import { addDays, getMonthEnd, type PlainDate } from 'src/utils/plainDate';

/** A computed week is paid 13 days after it starts. */
const MAX_PAYDAY_OFFSET_DAYS = 13;

/** The job that estimates holiday pay for an empty timebook: it earns the basic rate. */
const BASIC_RATE_JOB_CODE = 'OTHER';

export interface Payday {
  date: PlainDate;
  /** The dates of work that this payday pays. */
  workRange: DateRange;
  totals: ShiftTotals;
  stub: PayStub | undefined;
}

export interface HolidayPay {
  holiday: Holiday;
  /**
   * `earned`: a shift is logged on the date. `estimated`: none is. `unpaid`: the holiday has the
   * holiday rate but no holiday pay. `disabled`: the worker has turned holiday pay off.
   */
  status: 'earned' | 'estimated' | 'unpaid' | 'disabled';
  /** Null if no rate is known, or no holiday pay is due. */
  amountCents: number | null;
  /** The zero-hour shift that records this holiday as not worked. */
  draft: Partial<ShiftInput>;
}

export interface PayrollMonth {
  paydays: Payday[];
  holidays: HolidayPay[];
}

export interface PayrollSource {
  tables: PayTables;
  /** Newest first. */
  pricedShifts: readonly PricedShift[];
  payStubs: readonly PayStub[];
  isHolidayPayEnabled: boolean;
}

function listPeriodsPaidIn(tables: PayTables, { start, end }: DateRange): PayPeriod[] {
  const periods = new Set(tables.payPeriods);
  let date = addDays(start, -MAX_PAYDAY_OFFSET_DAYS);
  while (date <= end) {
    const period = getPayPeriod(tables, date);
    periods.add(period);
    date = addDays(period.end, 1);
  }
  return [...periods]
    .filter(({ payday }) => payday >= start && payday <= end)
    .sort((a, b) => (a.payday + a.start < b.payday + b.start ? -1 : 1));
}

function listPaydays(source: PayrollSource, month: DateRange): Payday[] {
  const periods = listPeriodsPaidIn(source.tables, month);
  return [...groupBy(periods, (period) => period.payday)].map(([date, paidPeriods]) => ({
    date,
    workRange: { start: paidPeriods[0]?.start ?? date, end: paidPeriods.at(-1)?.end ?? date },
    totals: sumShifts(
      paidPeriods.flatMap((period) => filterByDateRange(source.pricedShifts, period)),
    ),
    // Two phones can each enter a stub before they sync. The lowest id counts, as with shifts.
    stub: source.payStubs
      .filter((stub) => stub.payday === date)
      .sort((a, b) => (a.id < b.id ? -1 : 1))[0],
  }));
}

function getHolidayPay(source: PayrollSource, holiday: Holiday): HolidayPay {
  const { date } = holiday;
  const { pricedShifts } = source;
  const nearest = pricedShifts.find(({ shift }) => shift.date <= date) ?? pricedShifts.at(-1);
  const draft = {
    date,
    shiftType: 'Day',
    jobCode: nearest?.shift.jobCode ?? BASIC_RATE_JOB_CODE,
    baseRateCents: nearest?.shift.baseRateCents ?? null,
    minutes: 0,
    otMinutes: 0,
  } as const;

  if (holiday.payMinutes === 0) return { holiday, draft, status: 'unpaid', amountCents: null };
  if (!source.isHolidayPayEnabled) return { holiday, draft, status: 'disabled', amountCents: null };

  const firstShift = pricedShifts.findLast(({ shift }) => shift.date === date);
  const pay = firstShift ? firstShift.pay : calculatePay(source.tables, draft, true);
  const status = firstShift ? 'earned' : 'estimated';
  return { holiday, draft, status, amountCents: pay?.holidayPayCents ?? null };
}

export function createPayrollMonth(source: PayrollSource, monthStart: PlainDate): PayrollMonth {
  const month = { start: monthStart, end: getMonthEnd(monthStart) };
  const holidays = [...source.tables.holidaysByDate.values()]
    .filter(({ date }) => date >= month.start && date <= month.end)
    .map((holiday) => getHolidayPay(source, holiday));
  return { paydays: listPaydays(source, month), holidays };
}
