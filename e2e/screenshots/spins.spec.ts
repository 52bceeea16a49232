import { addDays } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const WORKER = { email: 'worker@example.com' };

test('spins', async ({ phone, page }) => {
  await phone.openSignedIn('/spins', WORKER);
  await expect(page.getByText(/^Watching/)).toBeVisible();
  await captureScreen(page, 'spins');

  await page.getByRole('radio', { name: 'Lift list' }).click();
  await captureScreen(page, 'spins-lift-list-start');
  await page.getByLabel('Number or last name').fill('demo');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^Updated/)).toBeVisible();
  await captureScreen(page, 'spins-lift-list');

  await page.getByRole('radio', { name: 'Clerks' }).click();
  await page.getByRole('button', { name: 'Look up my number' }).click();
  await expect(page.getByText('Earlier periods')).toBeVisible();
  await captureScreen(page, 'spins-clerks');
});

test('spins without a position', async ({ phone, page }) => {
  await phone.openSignedIn('/spins');
  await page.getByRole('textbox', { name: 'Work number' }).fill('48213');
  await captureScreen(page, 'spins-form');

  await page.getByRole('button', { name: 'Show my spins' }).click();
  await expect(page.getByText(/Check the number/)).toBeVisible();
  await phone.setOffline(true);
  await expect(page.getByText(/Spins as of/)).toBeVisible();
  await captureScreen(page, 'spins-not-on-sheet-offline');
});

test('watch list', async ({ phone, page, server }) => {
  await phone.openSignedIn('/detective');
  await expect(page.getByText('Watch a spin')).toBeVisible();
  await captureScreen(page, 'watch-list-empty');

  await page.getByRole('button', { name: 'Add your first number' }).click();
  await page.getByRole('button', { name: 'Add to watch list' }).click();
  await captureScreen(page, 'watch-list-form');

  const { token } = await server.createSession(WORKER);
  const body = { workNumber: '48213', label: 'Bartholomew from the Terminal 7 gang' };
  await server.sendRequest('POST', '/watch-list', { token, body });
  await phone.openSignedIn('/detective', WORKER);
  await expect(page.getByText('5 of 20')).toBeVisible();
  await captureScreen(page, 'watch-list');

  await page.getByLabel(/^Dad, /).click();
  await captureScreen(page, 'watch-list-week');
});

test('tapes', async ({ phone, page }) => {
  await phone.openSignedIn('/tapes', WORKER);
  const tapeRow = page.getByRole('button', { name: /^Play Day final tape/ }).first();
  await expect(tapeRow).toBeVisible();
  await captureScreen(page, 'tapes');

  await tapeRow.click();
  await page.getByRole('button', { name: /Eighteen lashers/ }).click();
  await captureScreen(page, 'tape');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen(page, 'tape-small-player');
});

test('tape without audio', async ({ phone, page, server }) => {
  await page.route(`${server.url}/media/**`, (route) => route.abort());
  await phone.openSignedIn('/tapes', WORKER);
  await page
    .getByRole('button', { name: /^Play Night early tape/ })
    .first()
    .click();
  await expect(page.getByText(/Check your signal/)).toBeVisible();
  await captureScreen(page, 'tape-failed');
});

test('archive', async ({ phone, page }) => {
  await phone.openSignedIn('/archive', WORKER);
  await expect(page.getByText(/final board/).first()).toBeVisible();
  await captureScreen(page, 'archive');

  await page.getByLabel('Ship, job or words on a tape').fill('ever kestrel');
  await expect(page.getByText('Ever Kestrel', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'archive-search');

  await page.getByRole('radio', { name: 'Any date' }).click();
  await captureScreen(page, 'archive-dates');
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await page.getByRole('radio', { name: 'Any job' }).click();
  await captureScreen(page, 'archive-jobs');
  await page.getByRole('radio', { name: /Auto driver/ }).click();
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'archive-no-results');
});

test('summary', async ({ phone, page }) => {
  await phone.openSignedIn(`/summary?date=${addDays(getPortDate(Date.now()), -1)}`, WORKER);
  await expect(page.getByText('Jobs by terminal')).toBeVisible();
  await captureScreen(page, 'summary');

  await page.getByRole('button', { name: 'Open this board' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-ships');

  await phone.open('/summary?date=2024-01-01');
  await expect(page.getByText('No day board')).toBeVisible();
  await captureScreen(page, 'summary-empty');
});
