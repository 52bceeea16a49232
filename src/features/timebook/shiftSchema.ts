import * as z from 'zod/mini';

import { parseMoney } from 'src/features/pay/moneyInput';
import type { PayTables } from 'src/features/pay/payTables';
import { getShiftKey } from 'src/features/records/duplicates';
import { type Shift, SHIFT_TYPES, type ShiftType } from 'src/features/records/types';
import { MINUTES_PER_HOUR, parseHours } from 'src/utils/hours';
import { addDays, formatDateWithYear, isPlainDate, type PlainDate } from 'src/utils/plainDate';

export const MAX_HOURS = 12;
export const MAX_OT_HOURS = 8;
const MIN_SHIFT_DATE = '1950-01-01';
const MAX_VESSEL_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 500;
const MAX_QUOTED_LENGTH = 40;
const MIN_BASE_RATE_CENTS = 100;
const MAX_BASE_RATE_CENTS = 50_000;

export type ShiftInput = Omit<Shift, 'id'>;

/** A shift as typed in the form or read from a CSV row. An empty string is a missing value. */
export type ShiftValues = Record<
  | 'date'
  | 'shiftType'
  | 'jobCode'
  | 'terminalId'
  | 'vesselName'
  | 'hours'
  | 'otHours'
  | 'baseRate'
  | 'notes',
  string
>;

export type ShiftFormValues = ShiftValues & { shiftType: ShiftType };

export function getMaxShiftDate(today: PlainDate): PlainDate {
  return addDays(today, 1);
}

export function describeDuplicate({ date, shiftType }: Pick<Shift, 'date' | 'shiftType'>): string {
  return `You already have a ${shiftType} shift on ${formatDateWithYear(date)}.`;
}

/** A value for an error message. A cell of a file can be of any length. */
export function quoteValue(value: unknown): string {
  const text = String(value);
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function createMinutesSchema(maxHours: number, message: string, emptyMinutes?: number) {
  return z.pipe(
    z.transform((text: string) => (text.trim() === '' ? emptyMinutes : parseHours(text))),
    z.number(message).check(z.lte(maxHours * MINUTES_PER_HOUR, message)),
  );
}

function createOptionalTextSchema(maxLength: number, message: string) {
  return z.pipe(
    z.transform((text: string) => text.replace(/\r\n?/g, '\n').trim() || null),
    z.nullable(z.string().check(z.maxLength(maxLength, message))),
  );
}

const BASE_RATE_MESSAGE = 'The base rate must be from $1 to $500 an hour, like 44.14.';

/** The fields that decide the pay, apart from the date, type and job. */
export const payFieldsSchema = z.object({
  hours: createMinutesSchema(MAX_HOURS, 'Hours must be 0 to 12, like 8, 8.5 or 8:30.'),
  otHours: createMinutesSchema(MAX_OT_HOURS, 'Overtime must be 0 to 8, like 1, 1.5 or 1:30.', 0),
  baseRate: z.pipe(
    z.transform((text: string) => (text.trim() === '' ? null : (parseMoney(text) ?? NaN))),
    z.nullable(
      z
        .number(BASE_RATE_MESSAGE)
        .check(
          z.gte(MIN_BASE_RATE_CENTS, BASE_RATE_MESSAGE),
          z.lte(MAX_BASE_RATE_CENTS, BASE_RATE_MESSAGE),
        ),
    ),
  ),
});

interface ShiftSchemaOptions {
  tables: PayTables;
  today: PlainDate;
  /** The `getShiftKey` of each other shift. The import omits it, to tell kinds of repeats apart. */
  existingKeys?: ReadonlySet<string>;
}

/** The one validation of a shift, for the form and the import: `ShiftValues` to `ShiftInput`. */
export function createShiftSchema({
  tables,
  today,
  existingKeys,
}: ShiftSchemaOptions): z.ZodMiniType<ShiftInput, ShiftFormValues> {
  const maxDate = getMaxShiftDate(today);

  const fieldsSchema = z.object({
    date: z.string().check(
      z.refine(isPlainDate, {
        abort: true,
        error: ({ input }) =>
          input ? `${quoteValue(input)} is not a date. Write it like 3/25/2026.` : 'Enter a date.',
      }),
      z.refine((date) => date <= maxDate, 'The date can’t be later than tomorrow.'),
      z.refine((date) => date >= MIN_SHIFT_DATE, 'The date can’t be before 1950.'),
    ),
    shiftType: z.enum(SHIFT_TYPES, 'The shift must be Day, Night or Hoot.'),
    jobCode: z.string().check(
      z.refine((code) => tables.jobCodesByCode.has(code), {
        error: ({ input }) =>
          input ? `${quoteValue(input)} is not in the job list.` : 'Pick a job.',
      }),
    ),
    terminalId: z.string(),
    vesselName: createOptionalTextSchema(
      MAX_VESSEL_NAME_LENGTH,
      `The ship’s name can have up to ${MAX_VESSEL_NAME_LENGTH} characters.`,
    ),
    ...payFieldsSchema.shape,
    notes: createOptionalTextSchema(
      MAX_NOTES_LENGTH,
      `Notes can have up to ${MAX_NOTES_LENGTH} characters.`,
    ),
  });

  return z.pipe(
    fieldsSchema.check((context) => {
      const { value } = context;
      if (!existingKeys?.has(getShiftKey(value))) return;
      const message = describeDuplicate(value);
      context.issues.push({ code: 'custom', path: ['date'], message, input: value.date });
    }),
    z.transform((fields): ShiftInput => ({
      date: fields.date,
      shiftType: fields.shiftType,
      jobCode: fields.jobCode,
      terminalId: fields.terminalId || null,
      vesselName: fields.vesselName,
      minutes: fields.hours,
      otMinutes: fields.otHours,
      baseRateCents: fields.baseRate,
      notes: fields.notes,
    })),
  );
}
