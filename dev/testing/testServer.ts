import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { ProfileUpdate, SignInResult } from 'src/api/generated';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../scripts/projectPaths';

export interface TestUserOptions extends ProfileUpdate {
  email?: string;
  isEditor?: boolean;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  /** Sends JSON and resolves to the response's JSON. Rejects unless the status is 2xx. */
  sendRequest<Body>(
    method: string,
    path: string,
    options?: { body?: unknown; token?: string },
  ): Promise<Body>;
  /** Signs in as `email`, or without one as a new B worker. */
  createSession(options?: TestUserOptions): Promise<SignInResult>;
  stop(): Promise<void>;
}

export function createRequestSender(url: string): TestServer['sendRequest'] {
  return async (method, path, { body, token } = {}) => {
    const response = await fetch(url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  };
}

/** Starts the real API and worker on a PostgreSQL database that `stop` drops. */
export function startTestServer({ hasSampleData = true } = {}): Promise<TestServer> {
  const sampleDataOption = hasSampleData ? '--sample-data' : '--no-sample-data';
  return startPythonServer('dev', ['disposable', sampleDataOption]);
}

/** Runs a module that serves the API with the /dev routes, and prints its addresses when ready. */
export async function startPythonServer(
  moduleName: string,
  moduleArguments: string[] = [],
): Promise<TestServer> {
  const serverProcess = spawn(PYTHON_PATH, ['-m', moduleName, ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const { url, databaseUrl } = await new Promise<Pick<TestServer, 'url' | 'databaseUrl'>>(
    (resolve, reject) => {
      createInterface(serverProcess.stdout).on('line', (line) => {
        if (line.startsWith('{"url"')) resolve(JSON.parse(line));
      });
      serverProcess.on('error', reject);
      serverProcess.on('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    },
  );

  const sendRequest = createRequestSender(url);
  return {
    url,
    databaseUrl,
    sendRequest,
    createSession(options = {}) {
      const newUser = { email: `${crypto.randomUUID()}@example.com`, workerClass: 'B' };
      const body = options.email ? options : { ...newUser, ...options };
      return sendRequest('POST', '/dev/sessions', { body });
    },
    async stop() {
      if (serverProcess.kill()) await once(serverProcess, 'exit');
    },
  };
}
