const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  '@noble',
  '@exodus',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
];

const sharedOptions = {
  // A global lookup in Jest's sandbox is slow: Argon2 takes 20 times as long without this.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: { '^src/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

const createScreenProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupScreenTests.ts'],
});

// `*.test.ts` runs in plain Node. `*.test.tsx` renders screens, once for each phone platform.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
