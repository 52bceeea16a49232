import { type ChildProcessWithoutNullStreams, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { afterAll, beforeAll } from '@jest/globals';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../scripts/projectPaths';
import { startTestServer, type TestServer } from './testServer';

const START_TIMEOUT_MS = 180_000;

/** Reads one JSON string of SQL per line, and prints the first column of its rows as JSON. */
const SQL_CONSOLE_SCRIPT = `
import json, sys, psycopg
with psycopg.connect(sys.argv[1], autocommit=True) as connection:
    for line in sys.stdin:
        cursor = connection.execute(json.loads(line))
        print(json.dumps([row[0] for row in cursor] if cursor.description else []), flush=True)
`;

export interface InspectableServer extends Pick<TestServer, 'createSession'> {
  getUrl(): string;
  /** Resolves to the first column of the rows. */
  runSql(sql: string): Promise<string[]>;
  /** Runs the production `tideflats` command on the server's database. */
  runCommand(name: string): Promise<unknown>;
}

/** Runs the real server for the tests of the calling Jest file, with access to its database. */
export function setUpInspectableServer(): InspectableServer {
  let server: TestServer;
  let sqlConsole: ChildProcessWithoutNullStreams;
  let outputLines: AsyncIterator<string>;

  beforeAll(async () => {
    server = await startTestServer({ hasSampleData: false });
    sqlConsole = spawn(PYTHON_PATH, ['-c', SQL_CONSOLE_SCRIPT, server.databaseUrl]);
    sqlConsole.stderr.pipe(process.stderr);
    outputLines = createInterface(sqlConsole.stdout)[Symbol.asyncIterator]();
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    if (sqlConsole.kill()) await once(sqlConsole, 'exit');
    await server.stop();
  });

  return {
    getUrl: () => server.url,
    createSession: (options) => server.createSession(options),
    async runSql(sql) {
      sqlConsole.stdin.write(`${JSON.stringify(sql)}\n`);
      return JSON.parse((await outputLines.next()).value);
    },
    runCommand: (name) =>
      promisify(execFile)(PYTHON_PATH, ['-c', 'from tideflats.cli import main; main()', name], {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: server.databaseUrl },
      }),
  };
}
