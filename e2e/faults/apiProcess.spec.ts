import { createRequestSender } from '../../dev/testing/testServer';
import { logShift, pressButton } from '../support/backup';
import { publishDayBoard } from '../support/boards';
import { captureScreen } from '../support/screenshots';
import { expect, RECOVERY_TIMEOUT, test } from './support/fixtures';
import {
  countCloudShifts,
  getBackedUpStatus,
  getBoardStaleBanner,
  getLiveBadge,
  openLiveBoard,
  openSyncedTimebook,
} from './support/phones';

const SHIFT_ROW = { name: 'Lasher · Day' };

test('killed before a sync commits: the shift reaches the second phone once', async ({
  phone,
  page,
  addPhone,
  server,
  deployment,
}) => {
  const secondPhone = await addPhone();
  const { token } = await openSyncedTimebook(server, [phone, secondPhone]);

  await deployment.stopServiceDuringWrites('api', ['timebook_records'], () =>
    logShift(page, 'Day', 'Lasher'),
  );
  await expect(page.getByRole('button', { name: '1 change waiting' })).toBeVisible();
  await captureScreen(page, 'faults/api-killed-timebook');
  expect(await countCloudShifts(server, token)).toBe(1);
  await deployment.startService('api');

  await expect(getBackedUpStatus(page)).toBeVisible(RECOVERY_TIMEOUT);
  await expect(secondPhone.page.getByRole('button', SHIFT_ROW)).toHaveCount(1, RECOVERY_TIMEOUT);
  expect(await countCloudShifts(server, token)).toBe(2);
});

test('killed after a sync commits, before its response: the shift reaches the second phone once', async ({
  phone,
  page,
  addPhone,
  server,
  deployment,
}) => {
  const secondPhone = await addPhone();
  const { token } = await openSyncedTimebook(server, [phone, secondPhone]);
  await page.route(
    `${server.url}/timebook/records`,
    async (route) => {
      await route.fetch();
      await deployment.stopService('api');
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  const pushFailure = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');

  await logShift(page, 'Day', 'Lasher');
  await pushFailure;
  await page.getByRole('button', { name: '1 change waiting' }).click();
  await expect(page.getByText(/^Saved on this phone/)).toBeVisible();
  await captureScreen(page, 'faults/api-killed-backup');
  await pressButton(page, 'Back');
  expect(await countCloudShifts(server, token)).toBe(2);
  await deployment.startService('api');

  await expect(getBackedUpStatus(page)).toBeVisible(RECOVERY_TIMEOUT);
  await expect(secondPhone.page.getByRole('button', SHIFT_ROW)).toHaveCount(1, RECOVERY_TIMEOUT);
  expect(await countCloudShifts(server, token)).toBe(2);
});

test('killed during a publish: the cached board stays until the repeated publish arrives', async ({
  phone,
  page,
  server,
  deployment,
}) => {
  await openLiveBoard(phone, server, 'Example Aurora');
  const proxiedServer = { ...server, sendRequest: createRequestSender(server.url) };

  let publishRejection;
  // The audit record is the transaction's last write.
  await deployment.stopServiceDuringWrites('api', ['audit_records'], async () => {
    publishRejection = expect(publishDayBoard(proxiedServer, 'Example Borealis')).rejects.toThrow(
      '502',
    );
  });
  await publishRejection;
  await expect(getLiveBadge(page)).toBeHidden();
  await expect(getBoardStaleBanner(page)).toBeVisible();
  await expect(page.getByText('Example Aurora')).toBeVisible();
  await captureScreen(page, 'faults/api-killed-dispatch');
  // Through the other process, so this phone misses the event.
  await publishDayBoard(server, 'Example Borealis');
  await deployment.startService('api');

  await expect(page.getByText('Example Borealis')).toBeVisible(RECOVERY_TIMEOUT);
  await expect(getLiveBadge(page)).toBeVisible(RECOVERY_TIMEOUT);
  await expect(getBoardStaleBanner(page)).toBeHidden();
});
