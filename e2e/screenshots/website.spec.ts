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

test('website: loading and stale data', async ({ website, server }) => {
  const { page } = website;
  await page.route('**/boards/**', () => undefined);
  await website.openSignedIn('/my/dispatch');
  await page.getByRole('status', { name: 'Loading' }).first().waitFor();
  await captureScreen(page, 'website-dispatch-loading');

  await page.unroute('**/boards/**');
  await website.open('/my/dispatch');
  await waitUntilLoaded(website);
  await page.getByText('Live', { exact: true }).waitFor();
  await page.route('**/boards/**', (route) => route.abort());
  await server.sendRequest('POST', '/dev/boards', { body: { session: 'Day' } });
  await page
    .getByText(/Shown as of/)
    .first()
    .waitFor();
  await captureScreen(page, 'website-dispatch-stale');
});
