// Writes server/openapi.json and the built-in tables, then the app's client from them.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './projectPaths';

execFileSync(PYTHON_PATH, ['-m', 'dev', 'export-api'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });

void generateEndpoints({
  schemaFile: path.join(SERVER_DIRECTORY, 'openapi.json'),
  apiFile: 'src/api/baseApi',
  apiImport: 'baseApi',
  outputFile: path.join(ROOT_DIRECTORY, 'src/api/generated.ts'),
  exportName: 'api',
  hooks: true,
  tag: true,
  encodePathParams: true,
  useUnknown: true,
});
