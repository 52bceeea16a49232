import { publishDayBoard } from './support/boards';
import { expect, test } from './support/fixtures';

test('a newcomer signs in, sees a board arrive and saves a job as a shift', async ({
  phone,
  page,
  server,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await phone.open();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  const { passcode } = await server.sendRequest('GET', `/dev/mail?email=${email}`);
  await page.getByLabel('6-digit code').fill(passcode);
  await page.getByRole('radio', { name: 'B', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await publishDayBoard(server, 'Example Aurora');
  await page.getByRole('button', { name: /Strad driver.*Example Aurora/ }).click();
  const jobTotal = await page
    .getByText(/^\$[\d,]+\.\d\d$/)
    .first()
    .innerText();
  await page.getByRole('button', { name: 'Add to timebook' }).click();
  await page.getByRole('button', { name: 'Save shift' }).click();
  await page.getByRole('button', { name: 'Add to timebook' }).waitFor();
  await phone.open('/timebook');

  await expect(page.getByRole('button', { name: /Strad driver/ })).toContainText(jobTotal);
});

test('acceptance check 8: the cached board opens offline after a restart', async ({
  phone,
  page,
  server,
}) => {
  await publishDayBoard(server, 'Example Borealis');
  await phone.openSignedIn('/dispatch');
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByText(/Example Borealis/)).toBeVisible();

  await phone.setOffline(true);
  await phone.open('/dispatch');
  await page.getByRole('radio', { name: 'Day' }).click();

  await expect(page.getByText(/^Offline\. Board as of .*\d:\d\d [AP]M$/)).toBeVisible();
  await expect(page.getByText(/Example Borealis/)).toBeVisible();
});

test('a server slower than the timeout leaves the cached board', async ({
  phone,
  page,
  server,
}) => {
  await publishDayBoard(server, 'Example Corona');
  await phone.openSignedIn('/dispatch');
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByText(/Example Corona/)).toBeVisible();

  await page.route(`${server.url}/**`, () => undefined);
  await phone.open('/dispatch');
  await page.getByRole('radio', { name: 'Day' }).click();

  await expect(page.getByText(/Example Corona/)).toBeVisible();
  await expect(page.getByText(/Board as of/)).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the countdown follows port time over a daylight saving change', async ({
      phone,
      page,
    }) => {
      await page.clock.setFixedTime('2040-03-10T22:45:00-08:00');

      await phone.openSignedIn('/dispatch');

      await expect(page.getByRole('timer')).toHaveText('07:00:00');
    });
  });
}

test('a session that is revoked elsewhere leads to sign-in', async ({ phone, page, server }) => {
  const { token } = await phone.openSignedIn('/dispatch');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await server.sendRequest('DELETE', '/auth/sessions/current', { token });

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});
