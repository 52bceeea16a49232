import fc from 'fast-check';

import { SHIFT_TYPES } from 'src/features/records/types';
import { addDays } from 'src/utils/plainDate';

import { tables } from './timebookFixtures';

export const PROPERTY_OPTIONS = { seed: 23, numRuns: 200 };

const SPECIAL_TEXT = [
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  ' ',
  "'",
  '=',
  '+',
  '-',
  '@',
  'n/a',
  'date',
];

function createTextArbitrary(maxPartCount: number) {
  const part = fc.oneof(fc.constantFrom(...SPECIAL_TEXT), fc.fullUnicodeString({ maxLength: 4 }));
  return fc.array(part, { maxLength: maxPartCount }).map((parts) => {
    // The shift schema stores text in this form.
    return parts.join('').replace(/\r\n?/g, '\n').trim() || null;
  });
}

/** Any valid shift from 2022, before the first rate, to 2026. */
export const shiftArbitrary = fc.record({
  id: fc.uuid(),
  date: fc.integer({ min: 0, max: 1800 }).map((dayCount) => addDays('2022-01-01', dayCount)),
  shiftType: fc.constantFrom(...SHIFT_TYPES),
  jobCode: fc.constantFrom(...tables.jobCodesByCode.keys()),
  terminalId: fc.constantFrom(null, ...tables.terminalsById.keys()),
  vesselName: createTextArbitrary(6),
  minutes: fc.integer({ min: 0, max: 720 }),
  otMinutes: fc.integer({ min: 0, max: 480 }),
  baseRateCents: fc.option(fc.integer({ min: 100, max: 50_000 }), { freq: 2 }),
  notes: createTextArbitrary(20),
});

export const timebookArbitrary = fc.uniqueArray(shiftArbitrary, {
  minLength: 1,
  maxLength: 20,
  selector: (shift) => shift.date + shift.shiftType,
});
