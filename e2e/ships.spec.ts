import type { Page } from '@playwright/test';

import type { ShipPhoto } from 'src/api/generated';

import { expect, test } from './support/fixtures';
import { findVessel } from './support/ships';

const ANCHORED_SHIP = 'Prairie Harvest, Inbound';

async function addPhotoFromLibrary(page: Page, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'From library' }).click();
  await (await fileChooser).setFiles({ name: 'ship.png', mimeType: 'image/png', buffer });
}

test('acceptance check 1: a guest sees ships and map markers with no sign-in prompt', async ({
  phone,
  page,
}) => {
  await phone.open();
  await page.getByRole('button', { name: 'Continue as guest' }).click();

  await expect(page.getByRole('button', { name: ANCHORED_SHIP })).toBeVisible();
  await page.getByRole('button', { name: 'Map', exact: true }).last().click();

  await expect(page.getByRole('button', { name: ANCHORED_SHIP, exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /, At berth$/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeHidden();
});

test('a marker shows its track and leads to the profile', async ({ phone, page }) => {
  await phone.openAsGuest('/map');
  const trackResponse = page.waitForResponse(/\/track$/);

  await page.getByRole('button', { name: ANCHORED_SHIP, exact: true }).click();
  expect((await (await trackResponse).json()).length).toBeGreaterThan(100);
  await page.getByRole('button', { name: 'Ship profile' }).click();

  await expect(page.getByText('At anchor, Commencement Bay')).toBeVisible();
});

for (const [visibilityState, expectedCount] of [
  ['visible', 1],
  ['hidden', 0],
] as const) {
  test(`a ${visibilityState} map has a refresh count of ${expectedCount} after a minute`, async ({
    phone,
    page,
  }) => {
    await page.clock.install();
    await phone.openAsGuest('/map');
    await expect(page.getByRole('button', { name: ANCHORED_SHIP, exact: true })).toBeVisible();
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value });
      if (value === 'hidden') document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
    let requestCount = 0;
    page.on('request', (request) => (requestCount += Number(request.url().endsWith('/vessels'))));

    await page.clock.fastForward(61_000);
    // Any refresh starts before this later request.
    const trackResponse = page.waitForResponse(/\/track$/);
    await page.getByRole('button', { name: ANCHORED_SHIP, exact: true }).click();
    await trackResponse;

    expect(requestCount).toBe(expectedCount);
  });
}

test('dragging pans the map', async ({ phone, page }) => {
  await phone.openAsGuest('/map');
  const marker = page.getByRole('button', { name: ANCHORED_SHIP, exact: true });
  const getLeft = async () => (await marker.boundingBox())?.x ?? NaN;
  const initialLeft = await getLeft();

  await page.mouse.move(40, 600);
  await page.mouse.down();
  await page.mouse.move(100, 600, { steps: 4 });
  await page.mouse.up();

  await expect.poll(getLeft).toBeCloseTo(initialLeft + 60, 0);
});

test('a large photo is compressed, uploaded and shown', async ({ phone, page, server }) => {
  const vessel = await findVessel(server, ({ name }) => name === 'EVER KESTREL');
  await phone.openSignedIn(`/ships/${vessel.id}`);
  const noiseDataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2200, height: 2200 });
    const pixels = new ImageData(2200, 2200);
    pixels.data.forEach((_, index) => {
      pixels.data[index] = index % 4 === 3 ? 255 : Math.random() * 256;
    });
    canvas.getContext('2d')?.putImageData(pixels, 0, 0);
    return canvas.toDataURL();
  });
  const file = Buffer.from(noiseDataUrl.split(',')[1] ?? '', 'base64');
  expect(file.length).toBeGreaterThan(10_000_000);

  await addPhotoFromLibrary(page, file);

  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible({ timeout: 60_000 });
  const photos = await server.sendRequest<ShipPhoto[]>('GET', `/vessels/${vessel.id}/photos`);
  expect(photos).toMatchObject([{ width: 2048, height: 2048 }]);
});

test('the uploader deletes a photo from the viewer', async ({ phone, page, server }) => {
  const vessel = await findVessel(server, ({ name }) => name === 'EVER SANDPIPER');
  await phone.openSignedIn(`/ships/${vessel.id}`);
  await addPhotoFromLibrary(page, await page.screenshot());

  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText(/No photos yet/)).toBeVisible();
});
