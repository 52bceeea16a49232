import { screen } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import {
  fillField,
  pressControl,
  renderTimebook,
  TIMEBOOK_TEST_TIME,
} from 'src/testing/renderTimebook';
import { createDailyShifts, createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

async function enterStub(grossText) {
  await pressControl(/^Friday, Nov 6 · Payday/);
  await fillField('Gross on your stub', grossText);
  await pressControl(grossText ? 'Save stub' : 'Remove stub');
}

test('a stub shows its difference from the expected gross', async () => {
  await renderTimebook({ path: 'payroll', shifts: [createShift({ date: '2026-10-28' })] });

  await enterStub('387.50');

  expect(await screen.findByRole('button', { name: /\$12\.50 short/ })).toBeOnTheScreen();
});

test('a stub can be saved at the free limit', async () => {
  await renderTimebook({ path: 'payroll', shifts: createDailyShifts('2026-10-11', 14) });

  await enterStub('400');

  expect(await screen.findByRole('button', { name: /Matches/ })).toBeOnTheScreen();
});

test('clearing the amount removes the stub', async () => {
  await renderTimebook({ path: 'payroll' });
  await enterStub('400');

  await enterStub('');

  await screen.findByText('Stub removed.');
  expect(screen.queryByText('$400.00 over')).toBeNull();
});

test('logging a holiday that was not worked earns its pay', async () => {
  await renderTimebook({ path: 'payroll', shifts: [createShift()] });
  await pressControl(/Log it to add it to your pay/);

  await pressControl('Save shift');

  expect(await screen.findByLabelText(/Nov 20 · Payday, \$400\.00 expected/)).toBeOnTheScreen();
});
