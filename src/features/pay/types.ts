import type { ShiftType } from 'src/features/records/types';

export interface Terminal {
  id: string;
  name: string;
  shortName: string;
  aliases: string[];
  color: string;
}

export interface JobRate {
  effectiveFrom: string;
  baseRateCents: number;
  skillDifferentialCents: number;
  hasShiftPremiums: boolean;
  otMultiplierMillionths: number;
}

export interface JobCode {
  code: string;
  title: string;
  standardMinutes: number;
  standardOtMinutes: number;
  isRetired: boolean;
  rates: JobRate[];
}

export interface Premium {
  shiftType: ShiftType;
  dayType: 'weekday' | 'weekendOrHoliday';
  rateFactorMillionths: number;
  otMultiplierMillionths: number;
}

export interface Holiday {
  date: string;
  name: string;
  payMinutes: number;
}

export interface PayPeriod {
  start: string;
  end: string;
  payday: string;
}

export interface PayReferenceData {
  terminals: Terminal[];
  jobCodes: JobCode[];
  premiums: Premium[];
  holidays: Holiday[];
  payPeriods: PayPeriod[];
}
