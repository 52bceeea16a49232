import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('onboarding', async ({ phone, page, server }) => {
  const email = 'newcomer@example.com';
  await phone.open();
  await expect(page.getByText('Continue as guest')).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await captureScreen(page, 'sign-in-email');

  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-passcode');

  const mail = await server.sendRequest<{ passcode: string }>('GET', `/dev/mail?email=${email}`);
  await page.getByLabel('6-digit code').fill(mail.passcode);
  await page.getByRole('radio', { name: 'Casual' }).click();
  await captureScreen(page, 'profile-setup');
});

test('dispatch', async ({ phone, page, server }) => {
  await server.sendRequest('POST', '/dev/boards', { body: { session: 'Day' } });
  await phone.openSignedIn('/dispatch', { email: 'worker@example.com' });
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByText('Ships', { exact: true })).toHaveCount(2);
  await captureScreen(page, 'dispatch');

  await page
    .getByRole('button', { name: /Has a note/ })
    .first()
    .click();
  await expect(page.getByText('Pay breakdown')).toBeVisible();
  await captureScreen(page, 'job-detail');

  await page.getByRole('button', { name: 'Back' }).click();
  await phone.setOffline(true);
  await expect(page.getByText(/Board as of/)).toBeVisible();
  await captureScreen(page, 'dispatch-offline');

  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'dispatch-error');

  await phone.setOffline(false);
  await page.getByRole('button', { name: /^Date:/ }).click();
  await captureScreen(page, 'date-picker');

  await page.getByRole('button', { name: 'Previous month' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: /day, \w+ 1$/ }).click();
  await expect(page.getByText('No day board')).toBeVisible();
  await captureScreen(page, 'dispatch-empty');
});

test('dispatch while loading', async ({ phone, page }) => {
  await page.route('**/boards/**', () => undefined);
  await phone.openSignedIn('/dispatch');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'dispatch-loading');
});

test('dispatch as a guest', async ({ phone, page }) => {
  await phone.openAsGuest('/dispatch');
  await expect(page.getByText('See the board, live')).toBeVisible();
  await captureScreen(page, 'dispatch-guest');
});

test('one board', async ({ phone, page, server }) => {
  const body = { session: 'Night' };
  const board = await server.sendRequest<{ id: string }>('POST', '/dev/boards', { body });
  await phone.openSignedIn(`/boards/${board.id}`);
  await expect(page.getByText(/^Posted/)).toBeVisible();
  await captureScreen(page, 'board');
});

test('drawer and settings', async ({ phone, page }) => {
  await phone.openSignedIn('/', { email: 'editor@example.com' });
  await page.getByRole('button', { name: 'Open the menu' }).click();
  await captureScreen(page, 'drawer');

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('Default shift')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
});

test('dev tools and the error screen', async ({ phone, page }) => {
  await phone.openAsGuest('/extra');
  await expect(page.getByText('worker@example.com')).toBeVisible();
  await captureScreen(page, 'dev-tools');

  await page.getByRole('button', { name: 'Throw a render error' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
