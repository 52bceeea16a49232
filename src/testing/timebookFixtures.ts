import builtInTables from 'src/api/builtInTables.generated.json';
import type { ReferenceData } from 'src/api/generated';
import { createPayTables } from 'src/features/pay/payTables';
import type { Shift } from 'src/features/records/types';
import { priceShifts } from 'src/features/timebook/pricedShifts';
import { addDays } from 'src/utils/plainDate';

const builtInData = builtInTables as ReferenceData;

/** The built-in tables, and code X: $50.00 an hour on every shift, with overtime at 1.5. */
export const referenceData: ReferenceData = {
  ...builtInData,
  jobCodes: [
    ...builtInData.jobCodes,
    {
      code: 'X',
      title: 'Example job',
      standardMinutes: 480,
      standardOtMinutes: 0,
      isRetired: false,
      rates: [
        {
          effectiveFrom: '2020-01-01',
          baseRateCents: 5000,
          skillDifferentialCents: 0,
          hasShiftPremiums: false,
          otMultiplierMillionths: 1_500_000,
        },
      ],
    },
  ],
};

export const tables = createPayTables(referenceData);

let nextShiftNumber = 0;

/** By default 8 hours of code X, $400.00, on Wednesday 2026-10-14. Ids ascend. */
export function createShift(fields: Partial<Shift> = {}): Shift {
  return {
    id: `00000000-0000-4000-8000-${String(nextShiftNumber++).padStart(12, '0')}`,
    date: '2026-10-14',
    shiftType: 'Day',
    jobCode: 'X',
    terminalId: null,
    vesselName: null,
    minutes: 480,
    otMinutes: 0,
    baseRateCents: null,
    notes: null,
    ...fields,
  };
}

/** One shift on each of `dayCount` consecutive dates. */
export function createDailyShifts(start: string, dayCount: number, fields: Partial<Shift> = {}) {
  return Array.from({ length: dayCount }, (_, index) =>
    createShift({ ...fields, date: addDays(start, index) }),
  );
}

export function createPricedShifts(...shiftFields: Partial<Shift>[]) {
  return priceShifts(shiftFields.map(createShift), tables, true);
}
