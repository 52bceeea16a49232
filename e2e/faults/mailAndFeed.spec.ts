import { pressButton } from '../support/backup';
import { captureScreen } from '../support/screenshots';
import { expect, test } from './support/fixtures';

// The ship list is polled every 60 s, and the worker waits up to 60 s before it reconnects.
const FEED_TIMEOUT = { timeout: 150_000 };
// The worker writes what it has received every 5 s.
const FEED_FLUSH_DURATION_MS = 7_000;

test('with SMTP stopped, sign-in says so and works afterwards', async ({
  phone,
  page,
  server,
  deployment,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await phone.open();
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);

  await deployment.stopService('smtp');
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('alert')).toHaveText(/^We couldn’t send the e-mail/);
  await captureScreen(page, 'faults/smtp-sign-in');
  await deployment.startService('smtp');

  await pressButton(page, 'Send me a code');
  await page.getByLabel('6-digit code').waitFor();
  const { passcode } = await server.sendRequest('GET', `/dev/mail?email=${email}`);
  await page.getByLabel('6-digit code').fill(passcode);
  await expect(page.getByRole('radio', { name: 'B', exact: true })).toBeVisible();
});

test('with the AIS feed stopped, ships are tagged stale until it returns', async ({
  phone,
  page,
  server,
  deployment,
}) => {
  const staleTag = page.getByText('Stale', { exact: true });
  await phone.openAsGuest('/ships');
  await expect(page.getByText(/^Positions/)).toBeVisible();
  await expect(staleTag).toBeHidden();

  await deployment.stopService('ais-feed');
  await page.waitForTimeout(FEED_FLUSH_DURATION_MS);
  // In place of a 10 minute wait.
  await server.sendRequest('POST', '/drill/ais-feed/backdate?minutes=10');
  await expect(staleTag).toBeVisible(FEED_TIMEOUT);
  await expect(page.getByRole('button', { name: 'Prairie Harvest' })).toBeVisible();
  await captureScreen(page, 'faults/ais-ships');
  await deployment.startService('ais-feed');

  await expect(staleTag).toBeHidden(FEED_TIMEOUT);
  await expect(page.getByText('Positions just now')).toBeVisible();
});
