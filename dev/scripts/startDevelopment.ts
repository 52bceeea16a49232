// Prepares the dev database, then runs the API, the worker, the app and the website.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import concurrently from 'concurrently';

import { API_PORT, APP_PORT, WEBSITE_PORT } from '../ports';
import { EXPO_CLI_PATH, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './projectPaths';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, () => server.close(() => resolve(true)));
  });
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  }
  for (const port of [API_PORT, APP_PORT, WEBSITE_PORT]) {
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} is in use. Stop the program that listens on it.`);
    }
  }
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();

  console.log('Preparing the development database…');
  const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) process.exit(1);

  console.log(`
  App preview  http://localhost:${APP_PORT}   (or scan the QR code with Expo Go)
  Website      http://localhost:${WEBSITE_PORT}
  API          http://localhost:${API_PORT}

  Sign in as worker@example.com or editor@example.com. The passcode is printed here.
`);

  const python = `"${PYTHON_PATH}" -u -m dev`;
  const { commands, result } = concurrently(
    [
      // 0.0.0.0 lets a phone on the same network reach the API.
      {
        name: 'api',
        command: `${python} api --host 0.0.0.0 --port ${API_PORT} --website-url http://localhost:${WEBSITE_PORT}`,
      },
      { name: 'worker', command: `${python} worker` },
      {
        name: 'website',
        command: `npm run -s dev -- --port ${WEBSITE_PORT} --clearScreen false`,
        cwd: path.join(ROOT_DIRECTORY, 'web'),
      },
    ],
    { cwd: SERVER_DIRECTORY, prefixColors: ['auto'], killOthersOn: ['failure', 'success'] },
  );

  // Expo keeps the terminal, for its QR code and key commands. Offline mode needs no account.
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', '--port', `${APP_PORT}`], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
  expo.on('exit', () => commands.forEach((command) => command.kill()));

  await result.catch(() => undefined);
  expo.kill();
}

void startDevelopment();
