import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './scripts/projectPaths';

// Introspection runs the config plugins as `expo prebuild` does, and writes no files.
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
)._internal.modResults;
const { manifest } = android.manifest;

describe('acceptance check 12: the generated native configuration', () => {
  test('iOS has the audio background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
  });

  test('Android has a foreground service for media playback', () => {
    const serviceTypes = manifest.application[0].service.map(
      (service) => service.$['android:foregroundServiceType'],
    );

    expect(serviceTypes).toContain('mediaPlayback');
  });

  test('Android may run that service', () => {
    const permissions = manifest['uses-permission'].map((entry) => entry.$['android:name']);

    expect(permissions).toContain('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK');
  });
});

describe('permissions', () => {
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const listNames = (isRemoved) =>
    entries
      .filter((entry) => (entry['tools:node'] === 'remove') === isRemoved)
      .map((entry) => entry['android:name'].replace('android.permission.', ''))
      .sort();

  // The build adds those of the libraries' own manifests: camera, notifications and network state.
  test("Android's manifest asks for these and no others", () => {
    expect(listNames(false)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("Android's manifest removes the libraries' unused permissions", () => {
    expect(listNames(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('iOS explains the camera and the photo library, and asks for nothing else', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });
});
