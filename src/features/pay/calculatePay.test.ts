import fc from 'fast-check';

import { PROPERTY_OPTIONS, shiftArbitrary } from 'src/testing/shiftArbitrary';
import { createShift, tables } from 'src/testing/timebookFixtures';
import { sumBy } from 'src/utils/collections';

import { calculatePay } from './calculatePay';
import { calculatePayBreakdown } from './payBreakdown';

function calculateShiftPay(fields, receivesHolidayPay = true) {
  return calculatePay(tables, createShift({ jobCode: 'LASH', ...fields }), receivesHolidayPay);
}

test.each([
  ['a weekday Day', {}, 47_080],
  ['a weekday Night', { shiftType: 'Night' }, 62_776],
  ['a weekday Hoot of 5 hours', { shiftType: 'Hoot', minutes: 300 }, 47_080],
  ['a Saturday Day', { date: '2026-10-17' }, 70_624],
  ['a strad Day with 2 overtime hours', { jobCode: 'STRAD', otMinutes: 120 }, 71_115],
  ['a Day on Veterans Day', { date: '2026-11-11' }, 117_704],
])('the gross of %s matches the worked example', (_name, fields, expectedCents) => {
  expect(calculateShiftPay(fields).grossCents).toBe(expectedCents);
});

test('7:20 hours are paid to the minute and rounded once', () => {
  expect(calculateShiftPay({ minutes: 440 }).grossCents).toBe(43_157);
});

test('half a cent rounds up', () => {
  expect(calculateShiftPay({ minutes: 30 }).grossCents).toBe(2943);
});

test('a code without premiums pays the same on a Saturday Hoot', () => {
  const fields = { jobCode: 'X', date: '2026-10-17', shiftType: 'Hoot', otMinutes: 60 };

  expect(calculateShiftPay(fields).grossCents).toBe(47_500);
});

test('a replaced base rate gets the skill differential and the premium', () => {
  const fields = { jobCode: 'HUST', shiftType: 'Hoot', baseRateCents: 4000 };

  expect(calculateShiftPay(fields).rateCents).toBe(6784);
});

test('holiday pay uses the base rate without the skill differential', () => {
  expect(calculateShiftPay({ jobCode: 'STRAD', date: '2026-11-11' }).holidayPayCents).toBe(47_080);
});

test('a holiday keeps its rate for a worker without holiday pay', () => {
  expect(calculateShiftPay({ date: '2026-11-11' }, false).grossCents).toBe(70_624);
});

test('a zero-hour shift on a holiday earns the holiday pay alone', () => {
  expect(calculateShiftPay({ date: '2026-11-11', minutes: 0 }).grossCents).toBe(47_080);
});

test('a shift before the first rate of its code has no pay', () => {
  expect(calculateShiftPay({ date: '2021-03-03' })).toBeNull();
});

test('a typed rate prices a shift before the first rate of its code', () => {
  expect(calculateShiftPay({ date: '2021-03-03', baseRateCents: 4500 }).grossCents).toBe(36_000);
});

test('the breakdown lists base, overtime and skill differential', () => {
  const shift = createShift({ jobCode: 'STRAD', otMinutes: 120 });

  expect(calculatePayBreakdown(tables, shift, true).lines).toEqual([
    { label: 'Base', detail: '8 h × $58.85', amountCents: 47_080 },
    { label: 'Overtime', detail: '2 h × $58.85 × 1.5', amountCents: 17_655 },
    { label: 'Skill differential', detail: '8 h × $5.80 + 2 h × $5.80 × 1.5', amountCents: 6380 },
  ]);
});

test.each([
  ['a weekday Night', { shiftType: 'Night' }, '8 h × $78.47 × 1.125', 70_623],
  ['a Saturday', { date: '2026-10-17' }, '8 h × $88.28', 70_624],
])('the overtime line of %s multiplies to its amount', (_name, fields, detail, amountCents) => {
  const shift = createShift({ ...fields, jobCode: 'LASH', otMinutes: 480 });

  expect(calculatePayBreakdown(tables, shift, true).lines[1]).toEqual({
    label: 'Overtime',
    detail,
    amountCents,
  });
});

test('the lines of any shift add up to its gross', () => {
  const property = fc.property(shiftArbitrary, (shift) => {
    const breakdown = calculatePayBreakdown(tables, shift, true);
    fc.pre(breakdown !== null);

    expect(sumBy(breakdown.lines, (line) => line.amountCents)).toBe(breakdown.grossCents);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
