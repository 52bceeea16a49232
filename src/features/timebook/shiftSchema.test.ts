import { createShift, tables } from 'src/testing/timebookFixtures';

import { toShiftValues } from './shiftDefaults';
import { createShiftSchema } from './shiftSchema';

const schema = createShiftSchema({
  tables,
  today: '2026-10-14',
  existingKeys: new Set(['2026-10-13 Day']),
});

function parseValues(values) {
  return schema.safeParse({ ...toShiftValues(createShift()), ...values });
}

test.each([
  ['hours', '12:01'],
  ['hours', ''],
  ['hours', '-1'],
  ['otHours', '8.5'],
  ['date', '2026-10-16'],
  ['date', '2026-02-30'],
  ['date', '0026-10-14'],
  ['shiftType', 'Swing'],
  ['jobCode', ''],
  ['baseRate', '4414'],
  ['baseRate', 'abc'],
  ['vesselName', 'x'.repeat(101)],
  ['notes', 'x'.repeat(501)],
])('an invalid %s gives one error on that field (case %#)', (field, value) => {
  const { error } = parseValues({ [field]: value });

  expect(error.issues.map((issue) => issue.path)).toEqual([[field]]);
});

test.each([
  ['hours', '0'],
  ['hours', '12'],
  ['otHours', '8'],
  ['otHours', ''],
  ['date', '2026-10-15'],
])('%s "%s" is valid', (field, value) => {
  expect(parseValues({ [field]: value }).success).toBe(true);
});

test('7:20 hours are stored as 440 minutes', () => {
  expect(parseValues({ hours: '7:20' }).data.minutes).toBe(440);
});

test('a second shift of the same type on a date is rejected', () => {
  expect(parseValues({ date: '2026-10-13' }).error.issues[0].message).toBe(
    'You already have a Day shift on Oct 13, 2026.',
  );
});

test('a shift of another type on the same date is valid', () => {
  expect(parseValues({ date: '2026-10-13', shiftType: 'Night' }).success).toBe(true);
});
