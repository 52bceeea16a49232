import { createShift, tables } from 'src/testing/timebookFixtures';

import { listNewShifts, previewImport } from './importPreview';

const HEADER = 'date,shift,job_code,terminal,ship,hours,ot_hours,notes';

function previewLines(lines, options = {}) {
  return previewImport(lines.join('\n'), {
    tables,
    today: '2026-10-14',
    existingShifts: [],
    remainingShiftCount: Infinity,
    ...options,
  });
}

function readDates(...dates) {
  const preview = previewLines([HEADER, ...dates.map((date) => `"${date}",Day,X,,,8`)]);
  return listNewShifts(preview).map((input) => input.date);
}

describe('layout', () => {
  test.each([
    ['reordered and unknown columns', ['HOURS,Pay,Job Code,Shift,Date', '8.5,1,X,Day,2026-03-02']],
    ['semicolons', ['date;shift;job_code;hours', '2026-03-02;Day;X;8,5']],
    ['tabs', ['date\tshift\tjob_code\thours', '2026-03-02\tDay\tX\t8:30']],
    ['a title and empty rows', ['My "hours', '', HEADER, ',,,,', '2026-03-02,Day,X,,,8.5', '']],
    ['a space before a quoted cell', ['shift, date, job, hours', 'day, "Mar 2, 2026", x, 8.5']],
    ['200,000 empty rows at its end', [HEADER, '2026-03-02,Day,X,,,8.5', ',,,\n'.repeat(200_000)]],
    ['an unknown column filled down', ['date,shift,job,hours,pay', '3/2/26,Day,X,8.5,1', ',,,,0']],
    ['a row of totals', [HEADER, '2026-03-02,Day,X,,,8.5', 'Total,,,,,8.5']],
    ['a repeated header', [HEADER, '2026-03-02,Day,X,,,8.5', HEADER]],
  ])('a file with %s gives its one shift', (_name, lines) => {
    expect(previewLines(lines).rows).toMatchObject([
      { status: 'new', input: { date: '2026-03-02', jobCode: 'X', minutes: 510 } },
    ]);
  });

  test.each([
    ['is empty', [''], 'This file is empty.'],
    ['lacks a column', ['date,shift,job_code', '2026-03-02,Day,X'], 'no column named hours'],
    ['has no header', ['2026-03-02,Day,X,,,8'], 'no header row'],
    ['has only a header', [HEADER], 'no shifts'],
    ['repeats a column', [`${HEADER},Hours`, '2026-03-02,Day,X,,,8'], 'Two columns'],
    ['has an unclosed quote', [HEADER, '2026-03-02,Day,X,,,8,0,"Rain', 'more'], 'Line 2 has'],
    ['has 50,001 rows', [HEADER, ...Array(50_001).fill('x')], 'over 50,000 rows'],
  ])('a file that %s is refused with the cause', (_name, lines, expectedMessage) => {
    expect(() => previewLines(lines)).toThrow(expectedMessage);
  });

  test('an error names its line after a note of several lines', () => {
    const { rows } = previewLines([
      HEADER,
      '2026-03-02,Day,X,,,8,0,"a',
      'b"',
      '',
      '2026-03-03,Day',
    ]);

    expect(rows[1]).toMatchObject({ status: 'invalid', line: 5 });
  });

  test.each(['OT', 'O.T. hours', 'Overtime (hrs)'])('a column named "%s" is overtime', (name) => {
    const { rows } = previewLines([`date,shift,job,hours,${name}`, '2026-03-02,Day,X,8,2']);

    expect(rows[0].input.otMinutes).toBe(120);
  });

  test('an unquoted decimal comma does not become overtime', () => {
    const { rows } = previewLines([HEADER, '2026-03-02,Day,X,,,8,5,0,Rain']);

    expect(rows[0].message).toContain('more cells than the header');
  });
});

describe('dates', () => {
  test.each([
    '3/2/26',
    '03-02-2026',
    '2026/3/2',
    '20260302',
    'Mar 2, 2026',
    'Monday, March 2nd, 2026',
    '2-Mar-26',
    '2026-03-02 00:00:00',
    '46083',
  ])('"%s" is March 2, 2026', (date) => {
    expect(readDates(date)).toEqual(['2026-03-02']);
  });

  test('one date that exists only day first makes the whole file day first', () => {
    expect(readDates('02/03/2026', '25/03/2026')).toEqual(['2026-03-02', '2026-03-25']);
  });

  test('a date that exists in neither order proves nothing', () => {
    expect(readDates('02/03/2026', '31/02/2026')).toEqual(['2026-02-03']);
  });

  test('a file that proves both orders is refused', () => {
    expect(() => readDates('3/25/2026', '25/3/2026')).toThrow('mixes date orders');
  });
});

describe('rows', () => {
  test('a job matches by title and a terminal by alias', () => {
    const { rows } = previewLines([HEADER, '2026-03-02,NIGHT,hustler driver,p-4,,8']);

    expect(rows[0].input).toMatchObject({ jobCode: 'HUST', terminalId: 'husky' });
  });

  test('an unknown terminal moves to the notes with a warning', () => {
    const { rows } = previewLines([HEADER, '2026-03-02,Day,X,Pier 99,,8,0,Rain']);

    expect(rows[0]).toMatchObject({
      input: { terminalId: null, notes: 'Rain\nTerminal: Pier 99' },
      warning: expect.stringContaining('Pier 99'),
    });
  });

  test('an unknown terminal that fills the notes exactly moves there', () => {
    const { rows } = previewLines([HEADER, `2026-03-02,Day,X,Pier 99,,8,0,${'a'.repeat(482)}`]);

    expect(rows[0].input.notes).toHaveLength(500);
  });

  test('an unknown terminal that does not fit in the notes keeps the shift and its note', () => {
    const notes = 'a'.repeat(483);

    const { rows } = previewLines([HEADER, `2026-03-02,Day,X,Pier 99,,8,0,${notes}`]);

    expect(rows[0]).toMatchObject({
      status: 'new',
      input: { terminalId: null, notes },
      warning: expect.stringMatching(/^“Pier 99” .* left out\.$/),
    });
  });

  test.each([
    ['2026-03-02,Day,LASH,,,8', 'Line 2 already has a Day shift on Mar 2, 2026.'],
    ['2026-02-30,Day,X,,,8', '“2026-02-30” is not a date. Write it like 3/25/2026.'],
    ['2026-03-04,Day,X,,,13', 'Hours must be 0 to 12, like 8, 8.5 or 8:30.'],
    ['2026-03-05,Day,NOPE,,,8', '“NOPE” is not in the job list.'],
    ['2099-01-01,Day,X,,,8', 'The date can’t be later than tomorrow.'],
  ])('the row %s is skipped with its cause', (line, message) => {
    const { rows } = previewLines([HEADER, '2026-03-02,Day,X,,,8', line]);

    expect(rows[1]).toEqual({ status: 'invalid', line: 3, message });
  });

  test('a row that the timebook already has is not new', () => {
    const { rows } = previewLines([HEADER, '2026-10-14,Day,X,,,8'], {
      existingShifts: [createShift()],
    });

    expect(rows[0].status).toBe('existing');
  });

  test('a row that differs from the saved shift of its date and type is skipped', () => {
    const { rows } = previewLines([HEADER, '2026-10-14,Day,X,,,9'], {
      existingShifts: [createShift()],
    });

    expect(rows[0].message).toContain('You already have a Day shift');
  });

  test('only valid rows use up the free limit', () => {
    const lines = [HEADER, 'bad', '2026-03-02,Day,X,,,8', '2026-03-03,Day,X,,,8'];

    const { rows } = previewLines(lines, { remainingShiftCount: 1 });

    expect(rows.map((row) => row.status)).toEqual(['invalid', 'new', 'overLimit']);
  });
});
