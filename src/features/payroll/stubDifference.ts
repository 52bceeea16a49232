import { formatMoney } from 'src/utils/money';

export interface StubDifference {
  /** "Matches", "$12.00 short" or "$12.00 over". */
  label: string;
  tone: 'success' | 'danger' | 'accent';
}

export function describeStubDifference(stubCents: number, expectedCents: number): StubDifference {
  const amount = formatMoney(Math.abs(stubCents - expectedCents));
  if (stubCents < expectedCents) return { label: `${amount} short`, tone: 'danger' };
  if (stubCents > expectedCents) return { label: `${amount} over`, tone: 'accent' };
  return { label: 'Matches', tone: 'success' };
}
