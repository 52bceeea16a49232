import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList is told the size of its viewport and rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// RTK Query keeps unused entries on 60 s timers, which would keep Jest's process alive.
const startTimer = globalThis.setTimeout;
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = Object.assign((...parameters: Parameters<typeof setTimeout>) => {
  timers.push(startTimer(...parameters));
  return timers.at(-1);
}, startTimer);
afterAll(() => timers.forEach(clearTimeout));

// The drawer library reads a deprecated React Native export on import.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) printWarning(message, ...details);
};

// The whole app runs on real timers, so navigation and lists also update between a test's steps.
const printError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) printError(message, ...details);
};

// Given Node's Buffer, this library expects a TextDecoder that reads UTF-16, and Expo's does not.
// Loading it first without Buffer selects the code that phones run.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });
