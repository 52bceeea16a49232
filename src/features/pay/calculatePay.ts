import type { JobRate } from 'src/api/generated';
import type { ShiftType } from 'src/features/records/types';
import { MINUTES_PER_HOUR } from 'src/utils/hours';
import { getWeekday, type PlainDate } from 'src/utils/plainDate';

import type { PayTables } from './payTables';

export const ONE_IN_MILLIONTHS = 1_000_000;

export interface PayInput {
  date: PlainDate;
  shiftType: ShiftType;
  jobCode: string;
  minutes: number;
  otMinutes: number;
  /** Replaces the job code's base rate, before the skill differential and the shift premium. */
  baseRateCents?: number | null;
}

export interface Pay {
  /** Before the skill differential and the shift premium. */
  baseRateCents: number;
  rateFactorMillionths: number;
  otMultiplierMillionths: number;
  /** With the skill differential and the shift premium. */
  rateCents: number;
  holidayMinutes: number;
  holidayPayCents: number;
  grossCents: number;
}

/** Terms for a typed base rate on a job code that has no rate at all. */
const UNLISTED_JOB_TERMS = {
  skillDifferentialCents: 0,
  hasShiftPremiums: true,
  otMultiplierMillionths: 1_500_000,
};

/** Rounds half up. Both operands are non-negative safe integers, so every step is exact. */
function divideRounded(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

export function applyFactor(amountCents: number, factorMillionths: number): number {
  return divideRounded(amountCents * factorMillionths, ONE_IN_MILLIONTHS);
}

export function calculateAmountCents(
  minutes: number,
  rateCents: number,
  multiplierMillionths = ONE_IN_MILLIONTHS,
): number {
  return divideRounded(
    minutes * rateCents * multiplierMillionths,
    MINUTES_PER_HOUR * ONE_IN_MILLIONTHS,
  );
}

/** The rate of `code` in effect on `date`, if its first rate is not later. */
export function findJobRate(tables: PayTables, code: string, date: PlainDate): JobRate | undefined {
  const rates = tables.jobCodesByCode.get(code)?.rates ?? [];
  return rates.findLast((rate) => rate.effectiveFrom <= date);
}

function isWeekend(date: PlainDate): boolean {
  const weekday = getWeekday(date);
  return weekday === 0 || weekday === 6;
}

/**
 * gross = hours × rate + otHours × rate × otMultiplier + holidayPay, each term rounded half up.
 *
 * `receivesHolidayPay` is true for the first shift of a date, if the worker gets holiday pay.
 * Returns null ("No rate") if the job code has no rate on the date and none replaces it.
 */
export function calculatePay(
  tables: PayTables,
  input: PayInput,
  receivesHolidayPay: boolean,
): Pay | null {
  const jobRate = findJobRate(tables, input.jobCode, input.date);
  const baseRateCents = input.baseRateCents ?? jobRate?.baseRateCents;
  if (baseRateCents === undefined) return null;

  const terms = jobRate ?? tables.jobCodesByCode.get(input.jobCode)?.rates[0] ?? UNLISTED_JOB_TERMS;
  const holiday = tables.holidaysByDate.get(input.date);
  const dayType = holiday || isWeekend(input.date) ? 'weekendOrHoliday' : 'weekday';
  const premium = terms.hasShiftPremiums ? tables.premiums[dayType][input.shiftType] : undefined;
  const rateFactorMillionths = premium?.rateFactorMillionths ?? ONE_IN_MILLIONTHS;
  const otMultiplierMillionths = (premium ?? terms).otMultiplierMillionths;

  const rateCents = applyFactor(baseRateCents + terms.skillDifferentialCents, rateFactorMillionths);
  const holidayMinutes = holiday && receivesHolidayPay ? holiday.payMinutes : 0;
  const holidayPayCents = calculateAmountCents(holidayMinutes, baseRateCents);
  return {
    baseRateCents,
    rateFactorMillionths,
    otMultiplierMillionths,
    rateCents,
    holidayMinutes,
    holidayPayCents,
    grossCents:
      calculateAmountCents(input.minutes, rateCents) +
      calculateAmountCents(input.otMinutes, rateCents, otMultiplierMillionths) +
      holidayPayCents,
  };
}
