import builtInTables from 'src/api/builtInTables.generated.json';
import { createPayTables } from 'src/features/pay/payTables';
import { createJob } from 'src/testing/boardFixtures';

import { calculateJobPay, convertJobToShift } from './jobPay';

const tables = createPayTables(builtInTables);
const dayBoard = { date: '2027-01-12', session: 'Day' };
const nightBoard = { date: '2027-01-12', session: 'Night' };

test("a job without hours is paid for its code's standard shift", () => {
  const job = createJob({ jobCode: 'STRAD' });

  expect(calculateJobPay(tables, dayBoard, job, true).grossCents).toBe(71115);
});

test("a 3 AM start on a Night board is a 5-hour hoot of the board's date", () => {
  const shift = convertJobToShift(tables, nightBoard, createJob({ startTime: '03:00' }));

  expect(shift).toMatchObject({ shiftType: 'Hoot', date: '2027-01-12', minutes: 300 });
});

test('a 5 AM start on a Day board is a day shift', () => {
  const shift = convertJobToShift(tables, dayBoard, createJob({ startTime: '05:00' }));

  expect(shift.shiftType).toBe('Day');
});

test("the publisher's pay lines replace the calculated ones", () => {
  const payLines = [{ label: 'Guarantee', minutes: 240, rateCents: 6000, amountCents: 24000 }];

  expect(calculateJobPay(tables, dayBoard, createJob({ payLines }), true)).toEqual({
    lines: [{ label: 'Guarantee', detail: '4 h × $60.00', amountCents: 24000 }],
    grossCents: 24000,
  });
});

test('a job that matched no code has no rate', () => {
  expect(calculateJobPay(tables, dayBoard, createJob({ jobCode: null }), true)).toBeNull();
});

test('a job with stated hours and blank overtime has no overtime', () => {
  const job = createJob({ jobCode: 'STRAD', minutes: 240 });

  expect(convertJobToShift(tables, dayBoard, job).otMinutes).toBe(0);
});
