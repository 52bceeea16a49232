import { addDays } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { expect, test } from './support/fixtures';

const getCurrentLine = (page) => page.locator('button[aria-selected="true"]:not([role="tab"])');

/** Lets a test see the browser's own audio elements, which are not in the document. */
async function recordAudioElements(page) {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.playedAudio = this;
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(() => ({
      isPaused: window.playedAudio?.paused,
      seconds: window.playedAudio?.currentTime,
    }));
}

async function playFinalTape(phone, page) {
  await phone.openSignedIn('/tapes');
  await page
    .getByRole('button', { name: /^Play Day final tape/ })
    .first()
    .click();
}

test('acceptance check 12: a final tape plays and its transcript advances', async ({
  phone,
  page,
}) => {
  const readAudio = await recordAudioElements(page);

  await playFinalTape(phone, page);

  await expect(getCurrentLine(page)).toContainText('Five ships working');
  await expect(getCurrentLine(page)).toContainText('At Husky');
  expect((await readAudio()).seconds).toBeGreaterThan(4);
});

test('pressing a line moves the audio there', async ({ phone, page }) => {
  const readAudio = await recordAudioElements(page);
  await playFinalTape(phone, page);
  await expect.poll(async () => (await readAudio()).seconds).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Pause' }).click();

  await page.getByRole('button', { name: /Autos at Blair/ }).click();

  await expect.poll(async () => Math.floor((await readAudio()).seconds)).toBe(25);
});

test('playback goes on across screens and ends at sign-out', async ({ phone, page }) => {
  const readAudio = await recordAudioElements(page);
  await playFinalTape(phone, page);
  await expect.poll(readAudio).toMatchObject({ isPaused: false });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /menu/i }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Open final tape' })).toBeVisible();
  expect(await readAudio()).toMatchObject({ isPaused: false });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  // A released element has no source, so it is back at 0; one that played to its end is not.
  await expect.poll(readAudio).toEqual({ isPaused: true, seconds: 0 });
});

test('an archive match opens the tape at that line', async ({ phone, page }) => {
  await phone.openSignedIn('/archive');
  await page.getByLabel('Ship, job or words on a tape').fill('fog');

  await page
    .getByRole('button', { name: /Fog on the bay/ })
    .first()
    .click();

  await expect(getCurrentLine(page)).toContainText('Fog on the bay');
});

test('an archive search by job opens a board', async ({ phone, page }) => {
  await phone.openSignedIn('/archive');
  await page.getByRole('radio', { name: 'Any job' }).click();
  await page.getByRole('radio', { name: /Auto driver/ }).click();

  await page
    .getByRole('button', { name: /^Day final board.*Auto driver/ })
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Day board' })).toBeVisible();
});

test('the archive loads further pages while it scrolls', async ({ phone, page }) => {
  const endDate = addDays(getPortDate(Date.now()), -2);
  await phone.openSignedIn(`/archive?startDate=${addDays(endDate, -6)}&endDate=${endDate}`);
  await page
    .getByRole('button', { name: /final board/ })
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText('42 results').isVisible()).toBe(true);
  }).toPass();
});

test('an open summary follows a new board and its pick times', async ({ phone, page, server }) => {
  const dispatch = { date: '2024-03-05', session: 'Night' };
  const { token } = await server.createSession({ isEditor: true });
  await phone.openSignedIn('/summary?date=2024-03-05&session=Night');
  await expect(page.getByText('No night board')).toBeVisible();

  const jobs = [{ terminal: 'husky', jobCode: 'LASH', headcount: 18, startTime: '18:00' }];
  await server.sendRequest('POST', '/boards', {
    token,
    body: { ...dispatch, kind: 'final', jobs },
  });
  await expect(page.getByLabel('Husky: 18 jobs')).toBeVisible();
  await server.sendRequest('PUT', '/pick-times', { token, body: { ...dispatch, bList: '16:52' } });

  await expect(page.getByLabel('B list, PM: 4:52')).toBeVisible();
});
