import { act, fireEvent, screen } from '@testing-library/react-native';

import { setClock } from 'src/testing/clock';
import { restartApp } from 'src/testing/renderApp';
import {
  fillField,
  findShiftRow,
  pickJob,
  pressControl,
  renderTimebook,
  TIMEBOOK_TEST_TIME,
} from 'src/testing/renderTimebook';
import { createShift } from 'src/testing/timebookFixtures';

beforeEach(() => setClock(TIMEBOOK_TEST_TIME));

test('acceptance check 3: 8 hours and 1 overtime hour of code X gross $475.00', async () => {
  await renderTimebook();
  await pressControl('Add a shift');
  await pickJob('Example job');
  await fillField('Overtime', '1');

  await pressControl('Save shift');

  expect(await findShiftRow(/Example job · Day · 8 \+ 1 OT · \$475\.00/)).toBeOnTheScreen();
});

test('acceptance check 4: a new shift has the default type chosen in Settings', async () => {
  const phone = await renderTimebook({ path: 'settings' });
  await pressControl('Hoot', 'radio');
  await restartApp(phone, 'timebook');

  await pressControl('Add a shift');

  expect(await screen.findByRole('radio', { name: 'Hoot' })).toBeChecked();
});

test('acceptance check 6: a holiday shift includes $400.00 of holiday pay', async () => {
  setClock('2026-11-11T17:00:00-08:00');
  await renderTimebook();
  await pressControl('Add a shift');
  await pickJob('Example job');
  await fillField('Hours', '6');
  expect(screen.getByText('Holiday pay')).toBeOnTheScreen();
  expect(screen.getByText('$400.00')).toBeOnTheScreen();

  await pressControl('Save shift');

  expect(await findShiftRow(/6 h · \$700\.00 · With holiday pay/)).toBeOnTheScreen();
});

test('a usual shift takes three taps', async () => {
  await renderTimebook({ shifts: [createShift({ terminalId: 'husky', minutes: 540 })] });

  await pressControl('Add a shift');
  await pressControl('Same as last: Example job at Husky');
  await pressControl('Save shift');

  expect(await findShiftRow(/Nov 18 · Example job · Day · Husky · 9 h/)).toBeOnTheScreen();
});

test('a job fills in its standard hours', async () => {
  await renderTimebook({ path: 'shift' });

  await pickJob('Strad driver');

  expect(screen.getByLabelText('Gross: $711.15')).toBeOnTheScreen();
});

test('a job keeps hours that were typed', async () => {
  await renderTimebook({ path: 'shift' });
  await fillField('Hours', '7:20');

  await pickJob('Lasher');

  expect(screen.getByLabelText('Gross: $431.57')).toBeOnTheScreen();
});

test('before noon, choosing Night moves the date to yesterday', async () => {
  setClock('2026-11-18T05:00:00-08:00');
  await renderTimebook({ path: 'shift' });

  await pressControl('Night', 'radio');

  expect(screen.getByText('Yesterday, Tue, Nov 17')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  await renderTimebook({ path: 'timebook' });
  await pressControl('Add a shift');
  await pickJob('Lasher');
  const saveButton = screen.getByRole('button', { name: 'Save shift' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findByLabelText('Shift: 1')).toBeOnTheScreen();
});

test('each invalid field shows its error', async () => {
  await renderTimebook({ path: 'shift' });
  await fillField('Hours', '13');

  await pressControl('Save shift');

  expect(await screen.findByText('Pick a job.')).toBeOnTheScreen();
  expect(screen.getByText(/^Hours must be 0 to 12/)).toBeOnTheScreen();
});

test('the error of a repeated shift clears when the type changes', async () => {
  await renderTimebook({ path: 'shift', shifts: [createShift({ date: '2026-11-18' })] });
  await pressControl(/^Same as last/);
  await pressControl('Save shift');
  await screen.findByText('You already have a Day shift on Nov 18, 2026.');

  await pressControl('Night', 'radio');

  expect(screen.queryByText(/^You already have/)).toBeNull();
});

test('a failed save shows the cause and keeps what was typed', async () => {
  const phone = await renderTimebook({ path: 'shift' });
  await pickJob('Lasher');
  await fillField('Notes', 'Rain');
  phone.databases.setIsStorageFull(true);

  await pressControl('Save shift');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rain');
});

test('closing an edited form asks first', async () => {
  await renderTimebook({ path: 'shift' });
  await fillField('Notes', 'Rain');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
