import { captureScreen } from '../support/screenshots';
import { test } from '../support/website';
import { waitUntilLoaded, WEBSITE_TOURS } from '../support/websiteTours';

for (const [title, runTour] of Object.entries(WEBSITE_TOURS)) {
  test(`website: ${title}`, async ({ website, server }) => {
    test.slow();
    await runTour({
      website,
      server,
      async inspectState(name) {
        await waitUntilLoaded(website);
        await captureScreen(website.page, `website-${name}`);
      },
    });
  });
}
