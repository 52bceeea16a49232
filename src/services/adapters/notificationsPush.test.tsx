import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationsPush } from './notificationsPush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const channels = [{ id: 'hoot', name: 'Hoots' }];

function launchWithTap(data) {
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
  library.getPermissionsAsync.mockResolvedValue({ granted: false });
});

test('an accepted dialog gives the platform’s own token', async () => {
  const device = await createNotificationsPush().register({ canPrompt: true, channels });

  expect(device).toEqual({ platform: Platform.OS, token: 'device-token' });
});

test('a missing permission gives no device and opens no dialog', async () => {
  const device = await createNotificationsPush().register({ canPrompt: false, channels });

  expect(device).toBeNull();
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('channels are created on Android only', async () => {
  await createNotificationsPush().register({ canPrompt: true, channels });

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['hoot', { name: 'Hoots', importance: 6 }]], ios: [] }),
  );
});

test('the tap that started the app is reported once', () => {
  launchWithTap({ boardId: 'board-1' });
  const push = createNotificationsPush();
  const listener = jest.fn();

  push.onOpen(listener);
  push.onOpen(listener);

  expect(listener.mock.calls).toEqual([[{ boardId: 'board-1' }]]);
});

test('a tap that lost its data is reported without a target', () => {
  launchWithTap(null);
  const listener = jest.fn();

  createNotificationsPush().onOpen(listener);

  expect(listener).toHaveBeenCalledWith({});
});
