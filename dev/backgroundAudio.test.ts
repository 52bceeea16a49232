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
