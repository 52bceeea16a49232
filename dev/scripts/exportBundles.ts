// Builds the iOS and Android Hermes bundles into dist/, and fails if they hold code from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './projectPaths';

const outputDirectory = path.join(ROOT_DIRECTORY, 'dist');

execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '-p', 'ios', '-p', 'android', '--source-maps'],
  { cwd: ROOT_DIRECTORY, env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT }, stdio: 'inherit' },
);

const sources = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.map'))
  .flatMap((fileName) => {
    const sourceMap = readFileSync(path.join(outputDirectory, fileName), 'utf8');
    return (JSON.parse(sourceMap) as { sources: string[] }).sources;
  });

if (!sources.includes('/src/App.tsx')) {
  throw new Error('The source maps do not list /src/App.tsx, so the check for dev/ cannot run');
}
const devSources = sources.filter((source) => /^\/(dev|src\/testing)\//.test(source));
if (devSources.length > 0) {
  throw new Error(`The production bundles contain development code: ${devSources.join(', ')}`);
}
console.log('The production bundles contain nothing from dev/.');
