import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { findVessel } from '../support/ships';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('ship list', async ({ phone, page, server }) => {
  await phone.openAsGuest('/ships');
  await expect(page.getByText(/^Positions/)).toBeVisible();
  await captureScreen(page, 'ships');

  await page.getByRole('radio', { name: /^Cruise/ }).click();
  await captureScreen(page, 'ships-cruise');

  await page.getByRole('textbox').fill('titanic');
  await captureScreen(page, 'ships-no-results');

  await getButton(page, 'Show all ships').click();
  await phone.setOffline(true);
  await page.clock.setFixedTime(Date.now() + 25 * 60_000);
  await phone.open('/ships');
  await expect(page.getByText('Stale')).toBeVisible();
  await captureScreen(page, 'ships-stale');

  await page.route(`${server.url}/vessels`, (route) =>
    route.fulfill({ json: { vessels: [], lastFeedMessageAt: null } }),
  );
  await phone.setOffline(false);
  await expect(page.getByText('No ships listed')).toBeVisible();
  await captureScreen(page, 'ships-empty');
});

test('map', async ({ phone, page, server }) => {
  await phone.openAsGuest('/map');
  await expect(getButton(page, /, At berth$/).first()).toBeVisible();
  await captureScreen(page, 'map-tacoma');

  await page.getByRole('radio', { name: 'Sound' }).click();
  await captureScreen(page, 'map-sound');

  await page.getByRole('radio', { name: 'West Coast' }).click();
  await getButton(page, /^Local 12/).click();
  await captureScreen(page, 'map-coast');

  await getButton(page, 'Layers').click();
  await captureScreen(page, 'map-layers');

  await getButton(page, 'Close').click();
  await getButton(page, 'Show as a list').click();
  await captureScreen(page, 'map-list');

  const vessel = await findVessel(server, ({ speedKnots }) => (speedKnots ?? 0) > 1);
  await phone.open(`/map?vesselId=${vessel.id}`);
  await expect(getButton(page, 'Ship profile')).toBeVisible();
  await captureScreen(page, 'map-track');

  await getButton(page, 'Ship profile').click();
  await expect(page.getByText('Heading')).toBeVisible();
  await captureScreen(page, 'ship-profile-under-way');
});

test('ship calendar', async ({ phone, page }) => {
  await phone.openAsGuest('/ship-calendar');
  await expect(page.getByText('Already in port')).toBeVisible();
  await captureScreen(page, 'ship-calendar');

  for (let count = 0; count < 3; count++) await getButton(page, 'Next month').click();
  await expect(page.getByText(/No schedule is posted/)).toBeVisible();
  await captureScreen(page, 'ship-calendar-empty');
});

test('ship profile', async ({ phone, page, server, context }) => {
  const vessel = await findVessel(server, ({ name }) => name === 'PACIFIC HERON');
  await phone.openSignedIn(`/ships/${vessel.id}`);
  await expect(getButton(page, 'Photo 2 of 3')).toBeVisible();
  await captureScreen(page, 'ship-profile');

  await getButton(page, 'Photo 2 of 3').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await captureScreen(page, 'ship-photo-viewer');
  const picture = await page.screenshot();
  await getButton(page, 'Close').click();

  // Granting a list of permissions denies all others.
  await context.grantPermissions([]);
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ship-photo-denied');

  await phone.setOffline(true);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From library').click();
  await (await fileChooser).setFiles({ name: 'ship.png', mimeType: 'image/png', buffer: picture });
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ship-photo-failed');

  await page.getByText('Length', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ship-profile-particulars');
});
