import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type BrowserContext, type Page, test as base } from '@playwright/test';
import sirv from 'sirv';

import type { SignInResult } from 'src/api/generated';

import { API_URL_STORAGE_KEY } from '../../dev/ports';
import {
  startTestServer,
  type TestServer,
  type TestUserOptions,
} from '../../dev/testing/testServer';
import { PREVIEW_DIRECTORY } from './buildPreview';

export { expect } from '@playwright/test';

/** The app in one browser context, which stands for one phone. */
export interface Phone {
  page: Page;
  /** Starts the app at a deep link, with whatever the phone has stored. */
  open(path?: string): Promise<void>;
  /** Stores a session for `options.email`, or for a new B worker, and starts the app at `path`. */
  openSignedIn(path?: string, options?: TestUserOptions): Promise<SignInResult>;
  /** Starts the app at `path` as a guest who is past the welcome screen. */
  openAsGuest(path?: string): Promise<void>;
  /** Cuts the phone off from the server. Unlike `context.setOffline`, the app can still restart. */
  setOffline(isOffline: boolean): Promise<void>;
}

async function createPhone(page: Page, previewUrl: string, server: TestServer): Promise<Phone> {
  let isOffline = false;
  const open = async (path = '/'): Promise<void> => void (await page.goto(previewUrl + path));

  async function writeStorage(entries: Record<string, string>): Promise<void> {
    await open('/metadata.json');
    await page.evaluate((values) => Object.assign(localStorage, values), entries);
  }

  await page.addInitScript(
    ([key, url]) => {
      if (!location.protocol.startsWith('http')) return;
      localStorage.setItem(key, url);
      Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem('offline') });
    },
    [API_URL_STORAGE_KEY, server.url] as const,
  );
  await page.route(`${server.url}/**`, (route) =>
    isOffline ? route.abort('internetdisconnected') : route.fallback(),
  );

  return {
    page,
    open,
    async openSignedIn(path, options) {
      const result = await server.createSession(options);
      const { id: userId, email } = result.profile;
      await writeStorage({ session: JSON.stringify({ userId, email, token: result.token }) });
      await open(path);
      return result;
    },
    async openAsGuest(path) {
      await writeStorage({ preferences: JSON.stringify({ isBrowsingAsGuest: true }) });
      await open(path);
    },
    async setOffline(shouldBeOffline) {
      isOffline = shouldBeOffline;
      await page.evaluate((offline) => {
        localStorage.setItem('offline', offline ? 'true' : '');
        dispatchEvent(new Event(offline ? 'offline' : 'online'));
      }, shouldBeOffline);
    },
  };
}

interface TestFixtures {
  phone: Phone;
  /** Another phone, with storage of its own. */
  addPhone: () => Promise<Phone>;
}

interface WorkerFixtures {
  /** The real server with the sample data. The tests of one worker share it. */
  server: TestServer;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  previewUrl: [
    async ({}, provide) => {
      const fileServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
      await once(fileServer.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://localhost:${(fileServer.address() as AddressInfo).port}`);
      fileServer.close();
    },
    { scope: 'worker' },
  ],
  phone: async ({ page, previewUrl, server }, provide) => {
    await provide(await createPhone(page, previewUrl, server));
  },
  addPhone: async ({ browser, previewUrl, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return createPhone(await context.newPage(), previewUrl, server);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
