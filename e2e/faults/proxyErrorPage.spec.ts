import { formatLongDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { pressButton } from '../support/backup';
import { createPost, getPostRow } from '../support/community';
import { captureScreen } from '../support/screenshots';
import { expect, RECOVERY_TIMEOUT, test } from './support/fixtures';
import { getBoardStaleBanner, getLiveBadge, openLiveBoard } from './support/phones';

const OUTAGE_MESSAGE = /^Tideflats is having trouble/;

for (const errorStatus of [502, 503] as const) {
  test.describe(`behind a proxy that answers ${errorStatus} with HTML`, () => {
    test.beforeEach(({ deployment }) => {
      deployment.proxy.errorStatus = errorStatus;
    });
    test.afterEach(({ deployment }) => {
      deployment.proxy.errorStatus = 502;
    });

    test('an app that starts during the outage shows its cached board, then goes live', async ({
      phone,
      page,
      server,
      deployment,
    }) => {
      await openLiveBoard(phone, server, 'Example Corona');

      await deployment.stopService('api');
      await phone.open('/dispatch');
      await page.getByRole('radio', { name: 'Day' }).click();
      await expect(getBoardStaleBanner(page)).toHaveText(OUTAGE_MESSAGE);
      await expect(page.getByText('Example Corona')).toBeVisible();
      await captureScreen(page, `faults/proxy-${errorStatus}-dispatch`);
      await deployment.startService('api');

      await expect(getLiveBadge(page)).toBeVisible(RECOVERY_TIMEOUT);
      await expect(getBoardStaleBanner(page)).toBeHidden();
    });
  });
}

test('a screen with nothing cached explains the outage, then loads', async ({
  phone,
  page,
  server,
  deployment,
}) => {
  await createPost(server, { title: 'Posted before the outage' });
  await openLiveBoard(phone, server, 'Example Corona');

  await deployment.stopService('api');
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(page.getByText('That did not load')).toBeVisible();
  await captureScreen(page, 'faults/proxy-502-community');
  await deployment.startService('api');

  await expect(getPostRow(page, 'Posted before the outage')).toBeVisible(RECOVERY_TIMEOUT);
});

test("a guest's screen, which has no socket, loads after the outage", async ({
  phone,
  page,
  deployment,
}) => {
  await phone.openAsGuest('/ships');
  await expect(page.getByText(/^Positions/)).toBeVisible();

  await deployment.stopService('api');
  await pressButton(page, 'Calendar');
  await expect(page.getByText(OUTAGE_MESSAGE)).toBeVisible();
  await captureScreen(page, 'faults/proxy-502-guest-calendar');
  await deployment.startService('api');

  const dayHeading = page.getByRole('heading', { name: formatLongDate(getPortDate(Date.now())) });
  await expect(dayHeading).toBeVisible(RECOVERY_TIMEOUT);
  await expect(page.getByText(OUTAGE_MESSAGE)).toBeHidden();
});

test('a sign-out during the outage ends the session afterwards', async ({
  phone,
  page,
  server,
  deployment,
}) => {
  const { token, profile } = await phone.openSignedIn('/settings');
  await expect(page.getByText(profile.email).last()).toBeVisible();

  await deployment.stopService('api');
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Continue as guest')).toBeVisible();
  await deployment.startService('api');

  await expect(() =>
    expect(server.sendRequest('GET', '/profile', { token })).rejects.toThrow('401'),
  ).toPass(RECOVERY_TIMEOUT);
});
