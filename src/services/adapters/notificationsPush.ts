import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Push, PushChannel, PushTarget } from '../push';

function readTarget({ request }: Notifications.Notification): PushTarget {
  const { boardId, noticeId } = request.content.data ?? {};
  if (typeof boardId === 'string') return { boardId };
  return typeof noticeId === 'string' ? { noticeId } : {};
}

async function createChannels(channels: readonly PushChannel[]): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Promise.all(
    channels.map(({ id, name }) =>
      Notifications.setNotificationChannelAsync(id, { name, importance }),
    ),
  );
}

/** `Push` on expo-notifications, with the platform's own APNs or FCM token. */
export function createNotificationsPush(): Push {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register({ canPrompt, channels }) {
      // Android 13 opens its permission dialog only once a channel exists.
      if (Platform.OS === 'android') await createChannels(channels);
      const { granted } = canPrompt
        ? await Notifications.requestPermissionsAsync()
        : await Notifications.getPermissionsAsync();
      if (!granted) return null;

      const { data: token } = await Notifications.getDevicePushTokenAsync();
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(token) };
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(readTarget(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      const reportTap = ({ notification }: Notifications.NotificationResponse): void => {
        // Otherwise the next subscriber would open the same notification again.
        Notifications.clearLastNotificationResponse();
        listener(readTarget(notification));
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
