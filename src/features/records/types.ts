import type { PlainDate } from 'src/utils/plainDate';

export const SHIFT_TYPES = ['Day', 'Night', 'Hoot'] as const;

export type ShiftType = (typeof SHIFT_TYPES)[number];

/** The inputs of a shift. Its rate, holiday pay and gross are derived from the current tables. */
export interface Shift {
  /** A lower-case UUID. */
  id: string;
  date: PlainDate;
  shiftType: ShiftType;
  jobCode: string;
  terminalId: string | null;
  vesselName: string | null;
  minutes: number;
  otMinutes: number;
  /** Set only when the worker replaced the job code's base rate. */
  baseRateCents: number | null;
  notes: string | null;
}

export interface PayStub {
  /** A lower-case UUID. */
  id: string;
  payday: PlainDate;
  grossCents: number;
}

export type RecordType = 'shift' | 'payStub';

export type RecordContent = Shift | PayStub;
