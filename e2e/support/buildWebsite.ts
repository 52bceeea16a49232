import { execSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/projectPaths';

/** Builds the website. The test servers inherit the setting, and serve it as production does. */
export default function buildWebsite(): void {
  const projectDirectory = path.join(ROOT_DIRECTORY, 'web');
  execSync('npm run -s build', { cwd: projectDirectory });
  process.env.WEBSITE_DIRECTORY = path.join(projectDirectory, 'dist');
}
