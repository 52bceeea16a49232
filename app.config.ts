import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const { env } = process;
const APP_ID = 'app.tideflats';
const BRAND_BACKGROUND = '#19DCE8';

if (env.EAS_BUILD && !env.API_URL?.startsWith('https://')) {
  throw new Error(`API_URL must be an https:// address for a release build, got ${env.API_URL}`);
}

// Libraries and the template ask for these. The app uses the system's pickers, schedules no
// notification, sets no badge, and reads no biometrics, Wi-Fi details or install referrer.
// WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From ShortcutBadger, a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Android's default of 6 MB can fill with cached responses, and drafts would then not be stored. */
const withAsyncStorageLimit: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (modConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: '64' },
    ];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Tideflats',
  slug: 'tideflats',
  scheme: 'tideflats',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // The app never asks, but Apple rejects a binary that links Google Maps without this text.
      NSLocationWhenInUseUsageDescription:
        'Tideflats does not use your location. Its map shows ships, berths and halls only.',
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F6F7F8',
        dark: { backgroundColor: '#121212' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    'expo-web-browser',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tideflats uses the camera when you add a photo of a ship.',
        photosPermission: 'Tideflats opens your library when you add a photo of a ship.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#00707A' }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
  ],
  extra: {
    apiUrl: env.API_URL,
    sentryDsn: env.SENTRY_DSN,
    hasMapKey: {
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
    },
    eas: { projectId: env.EAS_PROJECT_ID },
  },
};

export default withAsyncStorageLimit(config);
