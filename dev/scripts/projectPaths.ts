import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** The interpreter of the environment that `poetry -C server install` creates. */
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python',
);

export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Makes the Expo CLI download and announce nothing. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
