import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './dev/testing/chromium';

export default defineConfig({
  globalSetup: ['./e2e/support/buildPreview.ts', './e2e/support/buildWebsite.ts'],
  // Each worker runs a browser and a server.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    // Not the port's zone, so that any use of the phone's own zone shows.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['e2e/screenshots/**', 'e2e/faults/**'] },
    { name: 'faults', testDir: 'e2e/faults', timeout: 360_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
});
