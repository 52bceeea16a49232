import { screen } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import {
  ENTITLEMENTS,
  fillField,
  pickJob,
  pressControl,
  renderTimebook,
  TIMEBOOK_TEST_TIME,
} from 'src/testing/renderTimebook';
import { createDailyShifts, createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

test('acceptance check 5: 790 hours and a 10-hour shift reach 800, with 500 to go', async () => {
  const shifts = createDailyShifts('2026-02-01', 79, { minutes: 600 });
  await renderTimebook({ shifts, entitlement: ENTITLEMENTS.trial });
  await pressControl('Add a shift');
  await pickJob('Lasher');
  await fillField('Hours', '10');
  await pressControl('Save shift');

  await pressControl('Stats');

  expect(await screen.findByText('800 reached')).toBeOnTheScreen();
  expect(screen.getByText('500 to go for 1,300.')).toBeOnTheScreen();
});

test('the comparison shows a dash without earlier shifts', async () => {
  await renderTimebook({ path: 'stats', shifts: [createShift()] });

  expect(await screen.findByText('A year earlier: —')).toBeOnTheScreen();
});

test('last month’s pay by terminal stands beside the year before', async () => {
  const shifts = [
    createShift({ terminalId: 'husky' }),
    createShift({ terminalId: 'husky', date: '2025-10-15', minutes: 240 }),
    createShift({ terminalId: 'husky', date: '2026-11-02' }),
  ];
  await renderTimebook({ path: 'stats', shifts });

  await pressControl('Month', 'radio');
  await pressControl('Previous month');
  await pressControl('Terminal', 'radio');
  await pressControl('Pay', 'radio');

  expect(screen.getByLabelText('Husky: $400, a year earlier $200')).toBeOnTheScreen();
});

test('one shift is too little for a pace', async () => {
  await renderTimebook({ path: 'stats', shifts: [createShift()] });

  expect(await screen.findByText('792 to go for 800.')).toBeOnTheScreen();
  expect(screen.queryByText(/At this pace/)).toBeNull();
});
