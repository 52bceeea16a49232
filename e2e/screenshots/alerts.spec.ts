import { PUSH_REFUSAL_STORAGE_KEY } from '../../dev/fakePush';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('alerts', async ({ phone, page }) => {
  await phone.openSignedIn('/dispatch', { mutedPushTopics: ['lowTide'] });
  const bell = page.getByRole('button', { name: /^Alerts, \d+ unread/ });
  await expect(bell).toBeVisible();
  await captureScreen(page, 'alerts-bell');

  await bell.click();
  await captureScreen(page, 'alerts');

  await page.getByRole('button', { name: /Hoot at Washington United/ }).click();
  await captureScreen(page, 'alerts-notice');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Notifications' }).click();
  await captureScreen(page, 'alerts-notifications');

  await phone.setOffline(true);
  await phone.open('/alerts');
  await expect(page.getByText(/Alerts as of/)).toBeVisible();
  await captureScreen(page, 'alerts-offline');

  await page.getByText('Today', { exact: true }).hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'alerts-expired');
});

test('alerts with notifications refused', async ({ phone, page }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'true'), PUSH_REFUSAL_STORAGE_KEY);
  await phone.openSignedIn('/alerts');
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await captureScreen(page, 'alerts-refused');

  await phone.open('/notifications');
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await captureScreen(page, 'notifications-refused');
});

test('a removed notice', async ({ phone, page }) => {
  await phone.openSignedIn(`/notices/${crypto.randomUUID()}`);
  await expect(page.getByText('This notice was removed')).toBeVisible();
  await captureScreen(page, 'alerts-notice-removed');
});

test('announcements', async ({ phone, page }) => {
  await phone.openSignedIn('/community');
  await page.getByRole('radio', { name: /^(Announcements|News)$/ }).click();
  await expect(page.getByText('Sample: blood drive')).toBeVisible();
  await captureScreen(page, 'announcements');

  await page.getByRole('button', { name: /membership meeting/ }).click();
  await captureScreen(page, 'announcements-notice');
});

test('rules', async ({ phone, page }) => {
  await phone.openSignedIn('/rules');
  await expect(page.getByText('Sample: Dispatch rules')).toBeVisible();
  await captureScreen(page, 'rules');

  await page.getByRole('button', { name: /Dispatch rules/ }).click();
  await captureScreen(page, 'rules-document');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('textbox').fill('zebra');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'rules-no-results');

  await page.getByRole('textbox').fill('hours');
  await expect(page.getByText('2 matches').first()).toBeVisible();
  await captureScreen(page, 'rules-search');

  await page.getByRole('button', { name: /A shift may be extended/ }).click();
  await captureScreen(page, 'rules-document-search');
});

test('contacts', async ({ phone, page }) => {
  await phone.openSignedIn('/contacts');
  await expect(page.getByText('Pat Sample')).toBeVisible();
  await captureScreen(page, 'contacts');
});

for (const [name, apiPath] of [
  ['alerts', '/notices/alerts'],
  ['rules', '/documents'],
  ['contacts', '/contacts'],
]) {
  test(`${name} without content`, async ({ phone, page, server }) => {
    const url = server.url + apiPath;
    await phone.openAsGuest(`/${name}`);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await captureScreen(page, `${name}-guest`);

    await page.route(url, () => undefined);
    await phone.openSignedIn(`/${name}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await page.route(url, (route) => route.abort());
    await phone.open(`/${name}`);
    await expect(page.getByText('No connection')).toBeVisible();
    await captureScreen(page, `${name}-error`);

    await page.route(url, (route) => route.fulfill({ json: [] }));
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText(`No ${name}`)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });
}
