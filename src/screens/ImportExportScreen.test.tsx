import { screen } from '@testing-library/react-native';

import { createTimebookCsv } from 'src/features/csv/exportCsv';
import { openTimebookDatabase } from 'src/features/records/timebookDatabase';
import { setClock } from 'src/testing/clock';
import { TEST_PROFILE } from 'src/testing/renderApp';
import { pressControl, renderTimebook, TIMEBOOK_TEST_TIME } from 'src/testing/renderTimebook';
import { createTestFiles } from 'src/testing/testFiles';
import { createDailyShifts, tables } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

async function previewFile(text, shifts = []) {
  const phone = await renderTimebook({ shifts, services: { files: createTestFiles(text) } });
  await pressControl(shifts.length > 0 ? 'CSV' : 'Import a CSV file');
  await pressControl('Pick a file');
  return phone;
}

const createCsv = (shiftCount) =>
  createTimebookCsv(createDailyShifts('2026-10-01', shiftCount), tables);

test('acceptance check 9: five exported shifts come back with the same totals', async () => {
  const shifts = createDailyShifts('2026-11-09', 5, { otMinutes: 80, notes: '=Rain, "wind"' });
  const expectedTotals = '46:40 h · $2,900.00';
  await renderTimebook({ shifts });
  await screen.findByText(expectedTotals);
  await pressControl('CSV');
  await pressControl('Export 5 shifts');
  await pressControl('Back');
  for (const day of [9, 10, 11, 12, 13]) {
    await pressControl(new RegExp(`Nov ${day} · Example job`));
    await pressControl('Delete shift');
  }

  await pressControl('Import a CSV file');
  await pressControl('Pick a file');
  await pressControl('Import 5 shifts');

  expect(await screen.findByText(expectedTotals)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Example job/ })).toHaveLength(5);
});

test('importing the same file twice adds nothing', async () => {
  await previewFile(createCsv(3));
  await pressControl('Import 3 shifts');

  await pressControl('CSV');
  await pressControl('Pick a file');

  expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('rows past the free limit are listed as not imported', async () => {
  await previewFile(createCsv(3), createDailyShifts('2026-09-01', 12));

  expect(await screen.findByText('Line 4 · Not imported: needs a plan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 shifts' })).toBeEnabled();
});

test('a running import shows its progress', async () => {
  const phone = await previewFile(createCsv(3));
  const database = await openTimebookDatabase(phone.databases, TEST_PROFILE.id);
  // The import queues behind this transaction, which never ends.
  void database.runTransaction(() => new Promise(() => {}));

  await pressControl('Import 3 shifts');

  expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
});

test('a refused file shows the cause', async () => {
  await previewFile('date,shift,hours\n2026-10-01,Day,8');

  expect(await screen.findByText(/no column named job_code/)).toBeOnTheScreen();
});

test('a failed import adds nothing and can be repeated', async () => {
  const phone = await previewFile(createCsv(3));
  phone.databases.setIsStorageFull(true);

  await pressControl('Import 3 shifts');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 3 shifts' })).toBeEnabled();
});
