import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '../package-lock.json';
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

/** What the build merges in from npm packages. Maven libraries' manifests are not installed here. */
function listLibraryPermissions() {
  const names = Object.keys(packageLock.packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, name]) => name.replace('android.permission.', ''));
  return [...new Set(names)].sort();
}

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

  test("the libraries' manifests add these and no others", () => {
    const addedNames = listLibraryPermissions().filter(
      (name) => !listNames(false).includes(name) && !listNames(true).includes(name),
    );

    expect(addedNames).toEqual(['ACCESS_NETWORK_STATE', 'CAMERA', 'POST_NOTIFICATIONS']);
  });

  test("Android's manifest removes the microphone and shared storage reads", () => {
    expect(listNames(true)).toEqual(
      expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO']),
    );
  });

  test('iOS has the purpose strings of the camera, the photo library and Google Maps only', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

test("Android's AsyncStorage may grow past its default of 6 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});
