import { sumBy } from 'src/utils/collections';
import { formatHoursWithUnit } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';

import {
  applyFactor,
  calculateAmountCents,
  calculatePay,
  ONE_IN_MILLIONTHS,
  type Pay,
  type PayInput,
} from './calculatePay';
import type { PayTables } from './payTables';

export interface PayBreakdownLine {
  label: string;
  /** "8 h × $58.85" */
  detail: string;
  amountCents: number;
}

export interface PayBreakdown extends Pay {
  /** The amounts add up to `grossCents`. */
  lines: PayBreakdownLine[];
}

export function formatPayTerm(minutes: number, rateCents: number): string {
  return `${formatHoursWithUnit(minutes)} × ${formatMoney(rateCents)}`;
}

/** "2 h × $58.85 × 1.5". An overtime rate rounded to $88.28 would not multiply to the amount. */
function formatOvertimeTerm(
  minutes: number,
  rateCents: number,
  multiplierMillionths: number,
): string {
  const multiplier = multiplierMillionths / ONE_IN_MILLIONTHS;
  return formatPayTerm(minutes, rateCents) + (multiplier === 1 ? '' : ` × ${multiplier}`);
}

/** `calculatePay` with the lines that explain the gross. Only Base is listed when it is zero. */
export function calculatePayBreakdown(
  tables: PayTables,
  input: PayInput,
  receivesHolidayPay: boolean,
): PayBreakdown | null {
  const pay = calculatePay(tables, input, receivesHolidayPay);
  if (!pay) return null;

  const { minutes, otMinutes } = input;
  const { otMultiplierMillionths } = pay;
  const unskilledRateCents = applyFactor(pay.baseRateCents, pay.rateFactorMillionths);
  const skillRateCents = pay.rateCents - unskilledRateCents;

  const baseLine = {
    label: 'Base',
    detail: formatPayTerm(minutes, unskilledRateCents),
    amountCents: calculateAmountCents(minutes, unskilledRateCents),
  };
  const overtimeLine = {
    label: 'Overtime',
    detail: formatOvertimeTerm(otMinutes, unskilledRateCents, otMultiplierMillionths),
    amountCents: calculateAmountCents(otMinutes, unskilledRateCents, otMultiplierMillionths),
  };
  const holidayLine = {
    label: 'Holiday pay',
    detail: formatPayTerm(pay.holidayMinutes, pay.baseRateCents),
    amountCents: pay.holidayPayCents,
  };
  const skillTerms = [formatPayTerm(minutes, skillRateCents)];
  if (otMinutes > 0) {
    skillTerms.push(formatOvertimeTerm(otMinutes, skillRateCents, otMultiplierMillionths));
  }
  // The skill line is the remainder, so that rounding cannot make the lines differ from the gross.
  const skillLine = {
    label: 'Skill differential',
    detail: skillTerms.join(' + '),
    amountCents:
      pay.grossCents - sumBy([baseLine, overtimeLine, holidayLine], (line) => line.amountCents),
  };

  const extraLines = [overtimeLine, skillLine, holidayLine].filter((line) => line.amountCents > 0);
  return { ...pay, lines: [baseLine, ...extraLines] };
}
