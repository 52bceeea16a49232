import type { ExpoConfig } from 'expo/config';

const { env } = process;
const APP_ID = 'app.tideflats';
const BRAND_BACKGROUND = '#19DCE8';

if (env.EAS_BUILD && !env.API_URL?.startsWith('https://')) {
  throw new Error(`API_URL must be an https:// address for a release build, got ${env.API_URL}`);
}

const config: ExpoConfig = {
  name: 'Tideflats',
  slug: 'tideflats',
  scheme: 'tideflats',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // Libraries and the template ask for these, but the app uses the system's pickers and schedules
    // no notification. WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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

export default config;
