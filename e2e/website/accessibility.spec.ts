import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/website';
import { waitUntilLoaded, WEBSITE_TOURS } from '../support/websiteTours';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ target }) => `${id}: ${target}`));
}

const isWiderThanViewport = (page) =>
  page.evaluate(() => document.documentElement.scrollWidth > innerWidth);

for (const [title, runTour] of Object.entries(WEBSITE_TOURS)) {
  test(`no serious axe violation and no sideways scrolling: ${title}`, async ({
    website,
    server,
  }) => {
    test.slow();
    const { page } = website;

    await runTour({
      website,
      server,
      async inspectState(name) {
        await waitUntilLoaded(website);
        expect.soft(await isWiderThanViewport(page), name).toBe(false);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
          await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
          expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        }
      },
    });
  });
}
