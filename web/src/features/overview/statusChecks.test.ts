import { toInstantMs } from 'src/utils/portTime';

import { runStatusChecks } from './statusChecks';

const SCHEDULE = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
  { session: 'Day', weekday, time: '06:45' },
  { session: 'Night', weekday, time: '16:30' },
]);
const HEALTHY_PUSH = {
  deviceCount: 900,
  pendingCount: 0,
  sentCount: 1800,
  failedCount: 0,
  skippedCount: 0,
  oldestDueAt: null,
  lastError: null,
};

const getInstant = (time) => new Date(toInstantMs('2027-01-12', time)).toISOString();
const createBoard = (date, kind) => ({
  date,
  kind,
  headcount: 1,
  publishedAt: getInstant('00:00'),
});
const createCoverage = (...lastDates) =>
  ['A', 'B', 'C'].map((spinList, index) => ({ spinList, lastDate: lastDates[index] }));

/** The problems on Tuesday 2027-01-12 at `time`, by check name. */
function findProblems(time, changes = {}, schedule = SCHEDULE) {
  const overview = {
    latestDayBoard: createBoard('2027-01-12', 'final'),
    latestNightBoard: createBoard('2027-01-11', 'final'),
    spinCoverage: createCoverage('2027-01-15', '2027-01-15', '2027-01-15'),
    lastAisMessageAt: getInstant(time),
    push: HEALTHY_PUSH,
    reportedItemCount: 0,
    ...changes,
  };
  const checks = runStatusChecks(overview, schedule, Date.parse(getInstant(time)));
  return Object.fromEntries(
    checks.flatMap(({ name, problem }) => (problem ? [[name, problem]] : [])),
  );
}

test('nothing needs attention on a normal morning', () => {
  expect(findProblems('06:00')).toEqual({});
});

test('a board is due four hours before its dispatch', () => {
  expect(findProblems('12:29')).toEqual({});
  expect(findProblems('12:30')).toEqual({ Night: 'Due' });
});

test('the final board is due an hour before its dispatch', () => {
  const changes = { latestDayBoard: createBoard('2027-01-12', 'early') };

  expect(findProblems('05:44', changes)).toEqual({});
  expect(findProblems('05:45', changes)).toEqual({ Day: 'Final due' });
});

test('without a schedule, a board from before today is due', () => {
  expect(findProblems('06:00', {}, [])).toEqual({ Night: 'Due' });
});

test.each([
  ['2027-01-13', 'Running out'],
  ['2027-01-11', 'Missing'],
  [null, 'Missing'],
])('one list whose spins end on %s is "%s"', (lastDate, expectedProblem) => {
  const spinCoverage = createCoverage('2027-01-15', lastDate, '2027-01-15');

  expect(findProblems('06:00', { spinCoverage })).toEqual({ spins: expectedProblem });
});

test('an AIS feed that is silent for ten minutes is stale', () => {
  expect(findProblems('06:00', { lastAisMessageAt: getInstant('05:50') })).toEqual({
    ais: 'Stale',
  });
});

test.each([
  [{ failedCount: 1 }, 'Failures'],
  [{ skippedCount: 1 }, 'Not set up'],
  [{ oldestDueAt: getInstant('05:54') }, 'Stuck'],
])('pushes with %j are "%s"', (changes, expectedProblem) => {
  const push = { ...HEALTHY_PUSH, ...changes };

  expect(findProblems('06:00', { push })).toEqual({ push: expectedProblem });
});

test('an open report needs review', () => {
  expect(findProblems('06:00', { reportedItemCount: 1 })).toEqual({ reports: 'Review' });
});
