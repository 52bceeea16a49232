import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/projectPaths';

const ANIMATION_DURATION_MS = 400;

/** `TEXT_SCALE=1.5` enlarges all text, as the phone's accessibility setting would. */
async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    const elements = document.querySelectorAll<HTMLElement>(
      'div[dir="auto"]:not([data-scaled]), h1[dir]:not([data-scaled]), input:not([data-scaled])',
    );
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}

/** Writes `screenshots/<name>-dark.png` and `-light.png`. Wait for the content first. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    if (process.env.TEXT_SCALE) await scaleText(page, Number(process.env.TEXT_SCALE));
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${colorScheme}.png`),
    });
  }
}
