import type { Download, Page } from '@playwright/test';

import type { SignInResult } from 'src/api/generated';

import type { TestServer, TestUserOptions } from '../../dev/testing/testServer';
import { expect, test as base } from './fixtures';

export { expect };

/** The website's production build, served by the server, in a desktop browser of its own. */
export interface Website {
  page: Page;
  open(path: string): Promise<void>;
  /** Stores a session for `options.email`, or for a new B worker, and opens `path`. */
  openSignedIn(path: string, options?: TestUserOptions): Promise<SignInResult>;
  openAsEditor(path: string): Promise<SignInResult>;
  clickButton(name: string | RegExp): Promise<void>;
  /** Fills the controls that have these labels. A select takes its option's label. */
  fillForm(values: Record<string, string>): Promise<void>;
  chooseOption(name: string): Promise<void>;
  /** Pastes from the real clipboard into the control labelled `label`. */
  pasteText(label: string, text: string): Promise<void>;
  chooseFile(label: string, name: string, content: string | Buffer): Promise<void>;
  /** Clicks the button and resolves to the text of the file that it downloads. */
  downloadText(buttonName: string): Promise<string>;
}

async function readDownload(download: Download): Promise<string> {
  return Buffer.concat(await (await download.createReadStream()).toArray()).toString();
}

function createWebsite(page: Page, server: TestServer): Website {
  const website: Website = {
    page,
    open: async (path) => void (await page.goto(server.url + path)),
    async openSignedIn(path, options) {
      const result = await server.createSession(options);
      await website.open('/health');
      const session = JSON.stringify({ userId: result.profile.id, token: result.token });
      await page.evaluate((value) => localStorage.setItem('session', value), session);
      await website.open(path);
      return result;
    },
    openAsEditor: (path) => website.openSignedIn(path, { isEditor: true }),
    clickButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    async fillForm(values) {
      for (const [label, value] of Object.entries(values)) {
        const control = page.getByLabel(label, { exact: true });
        const isSelect = await control.evaluate((element) => element.tagName === 'SELECT');
        await (isSelect ? control.selectOption({ label: value }) : control.fill(value));
      }
    },
    chooseOption: (name) => page.getByRole('radio', { name, exact: true }).click(),
    async pasteText(label, text) {
      await page.getByLabel(label).focus();
      await page.evaluate((value) => navigator.clipboard.writeText(value), text);
      await page.keyboard.press('ControlOrMeta+V');
    },
    chooseFile: (label, name, content) =>
      page.getByLabel(label).setInputFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      }),
    async downloadText(buttonName) {
      const download = page.waitForEvent('download');
      await website.clickButton(buttonName);
      return readDownload(await download);
    },
  };
  return website;
}

/** A test fails on any uncaught error, policy violation or request to another origin. */
export const test = base.extend<{ website: Website }>({
  website: async ({ browser, server }, provide) => {
    const context = await browser.newContext({
      viewport: { width: Number(process.env.SCREEN_WIDTH ?? 1360), height: 900 },
      deviceScaleFactor: 1,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const page = await context.newPage();
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (/Content.Security.Policy|Trusted/i.test(message.text())) problems.push(message.text());
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== server.url) problems.push(request.url());
    });

    await provide(createWebsite(page, server));

    await context.close();
    expect(problems).toEqual([]);
  },
});

/** A silent 8-bit, 8 kHz mono WAV file. */
export function createWavFile(durationSeconds: number): Buffer {
  const sampleRate = 8_000;
  const samples = Buffer.alloc(sampleRate * durationSeconds, 128);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per sample
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
