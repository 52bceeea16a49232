import { createBoardCsv, createBoardRow, groupIssuesByRowId } from './boardRows';

test('every row takes exactly one line, whatever its cells hold', () => {
  const rows = [createBoardRow({ note: 'Bay 2,\n"aft"' }), createBoardRow()];

  expect(createBoardCsv(rows).split('\r\n')).toEqual([
    'terminal,ship,job_code,headcount,start_time,hours,ot_hours,note',
    ',,,,,,,"Bay 2, ""aft"""',
    ',,,,,,,',
  ]);
});

test('an issue on line 3 belongs to the second row', () => {
  const rows = [createBoardRow(), createBoardRow()];

  expect([...groupIssuesByRowId(rows, [{ line: 3 }]).keys()]).toEqual([rows[1].id]);
});

test('an issue without a line belongs to no row', () => {
  expect([...groupIssuesByRowId([createBoardRow()], [{ line: null }]).keys()]).toEqual([undefined]);
});
