import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import Toast from 'react-native-toast-message';

import { renderApp, restartApp } from 'src/testing/renderApp';
import { ErrorResponse } from 'src/testing/testServices';

async function selectOption(name) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

test('a change made offline is sent after a restart with signal', async () => {
  const phone = await renderApp({ path: 'settings' });
  await screen.findByText('Default shift');
  await act(async () => phone.setIsOnline(false));
  await selectOption('Hoot');
  await restartApp(phone, 'settings');
  const updateProfile = jest.fn(phone.responses['PATCH /profile']);
  phone.responses['PATCH /profile'] = updateProfile;

  await act(async () => phone.setIsOnline(true));

  await waitFor(() => expect(updateProfile).toHaveBeenCalled());
  expect(updateProfile.mock.calls[0][0].body).toEqual({ defaultShift: 'Hoot' });
});

test("a refused change is undone, with the server's message", async () => {
  const responses = { 'PATCH /profile': new ErrorResponse(422, 'Not allowed.') };
  await renderApp({ path: 'settings', responses });

  await selectOption('Hoot');

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
});

test('a work number of two digits is refused beside its field', async () => {
  await renderApp({ path: 'settings' });
  fireEvent.press(await screen.findByText('Work number'));

  fireEvent.changeText(screen.getByPlaceholderText('3 to 7 digits'), '12');
  fireEvent.press(screen.getByText('Save number'));

  expect(screen.getByRole('alert')).toHaveTextContent('A work number has 3 to 7 digits.');
});

test('the chosen theme survives a restart', async () => {
  const phone = await renderApp({ path: 'settings' });
  await selectOption('Dark');

  await restartApp(phone, 'settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

async function saveDisplayName(name) {
  fireEvent.press(await screen.findByText('Name on your posts'));
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  await act(async () => fireEvent.press(screen.getByText('Save')));
}

test('a saved display name is shown in its row', async () => {
  await renderApp({ path: 'settings' });

  await saveDisplayName('Wren');

  expect(await screen.findByRole('button', { name: /Wren/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test("a refused display name stays in its field, with the server's message", async () => {
  const responses = { 'PATCH /profile': new ErrorResponse(422, 'Leave out your work number.') };
  await renderApp({ path: 'settings', responses });

  await saveDisplayName('Wren 4521');

  expect(await screen.findByRole('alert')).toHaveTextContent('Leave out your work number.');
  expect(screen.getByDisplayValue('Wren 4521')).toBeOnTheScreen();
});

test('toasts stand above the open keyboard', async () => {
  await renderApp({ path: 'settings' });
  const endCoordinates = { screenX: 0, screenY: 500, width: 400, height: 300 };

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(384);
});

test("Privacy opens the website's privacy page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ user: 'guest', path: 'settings' });

  fireEvent.press(screen.getByText('Privacy'));

  expect(openUrl).toHaveBeenCalledWith('http://localhost/privacy');
});
