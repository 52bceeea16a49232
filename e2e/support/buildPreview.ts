import { execFileSync } from 'node:child_process';
import path from 'node:path';

import {
  EXPO_CLI_PATH,
  OFFLINE_EXPO_ENVIRONMENT,
  ROOT_DIRECTORY,
} from '../../dev/scripts/projectPaths';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** Exports the dev entry for the browser. `SKIP_BUILD=1` reuses the last export. */
export default function buildPreview(): void {
  if (process.env.SKIP_BUILD) return;
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '-p', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
  });
}
