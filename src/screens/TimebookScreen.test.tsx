import { screen } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import {
  fillField,
  findShiftRow,
  pressControl,
  renderTimebook,
  TIMEBOOK_TEST_TIME,
} from 'src/testing/renderTimebook';
import { createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

test('holiday pay moves to the next shift when the first is deleted', async () => {
  const shifts = ['Day', 'Night'].map((shiftType) =>
    createShift({ date: '2026-11-11', shiftType }),
  );
  await renderTimebook({ shifts });
  await pressControl(/Day · 8 h · \$800\.00/);

  await pressControl('Delete shift');

  expect(await findShiftRow(/Night · 8 h · \$800\.00/)).toBeOnTheScreen();
});

test('a search shows the matching shifts and their total', async () => {
  const shifts = [createShift({ notes: 'Reefers' }), createShift({ date: '2026-10-15' })];
  await renderTimebook({ shifts });

  await fillField('Search by job, ship or note', 'reefer');

  expect(await screen.findByText('1 shift · 8 h · $400.00')).toBeOnTheScreen();
});
