import type { Page } from '@playwright/test';

import { generateShifts } from '../dev/sampleShifts';
import {
  createCloudCopy,
  logShift,
  PASSPHRASE,
  pressButton,
  submitUnlockForm,
  typeNewPassphrase,
} from './support/backup';
import { expect, test } from './support/fixtures';

const NEW_PASSPHRASE = 'twist locks at dusk';

function findStatus(page: Page, label: string | RegExp) {
  return page.getByRole('button', { name: label });
}

/** Every amount of money on the screen: the week's total and each shift's gross. */
function readAmounts(page: Page) {
  return page
    .getByText(/\$[\d,]+\.\d\d/)
    .filter({ visible: true })
    .allTextContents();
}

test('acceptance check 8: a shift added offline syncs, and a second phone sees the same totals', async ({
  phone,
  page,
  addPhone,
  server,
}) => {
  await server.sendRequest('POST', '/dev/boards', { body: { session: 'Day' } });
  const { profile } = await phone.openSignedIn('/backup');
  await pressButton(page, 'Turn on backup');
  await typeNewPassphrase(page);
  await pressButton(page, 'Back up my timebook');
  await expect(page.getByRole('heading', { name: /^Backed up/ })).toBeVisible();
  await phone.open('/dispatch');
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByText(/board, posted/)).toBeVisible();

  await phone.setOffline(true);
  await expect(page.getByText(/Board as of/)).toBeVisible();
  await page.getByRole('tab', { name: 'Timebook' }).click();
  await logShift(page, 'Day', 'Lasher');
  await expect(findStatus(page, '1 change waiting')).toBeVisible();

  await phone.setOffline(false);
  await expect(findStatus(page, /^Backed up/)).toBeVisible();
  await phone.open('/timebook');
  await expect(findStatus(page, /^Backed up/)).toBeVisible();

  const secondPhone = await addPhone();
  await secondPhone.openSignedIn('/timebook', { email: profile.email });
  await pressButton(secondPhone.page, 'Unlock');
  await submitUnlockForm(secondPhone.page);
  await expect(findStatus(secondPhone.page, /^Backed up/)).toBeVisible();

  const expectedAmounts = await readAmounts(page);
  expect(expectedAmounts).toHaveLength(3);
  expect(await readAmounts(secondPhone.page)).toEqual(expectedAmounts);
});

test('a shift saved and then deleted on one phone comes and goes on the other', async ({
  phone,
  page,
  addPhone,
  server,
}) => {
  const session = await server.createSession();
  await createCloudCopy(server, session, generateShifts(1, '2024-05-01'));
  const secondPhone = await addPhone();
  for (const eachPhone of [phone, secondPhone]) {
    await eachPhone.openSignedIn('/timebook', { email: session.profile.email });
    await pressButton(eachPhone.page, 'Unlock');
    await submitUnlockForm(eachPhone.page);
    await expect(findStatus(eachPhone.page, /^Backed up/)).toBeVisible();
  }
  const rowName = 'Crane operator · Day';

  await logShift(page, 'Day', 'Crane operator');
  await expect(secondPhone.page.getByRole('button', { name: rowName })).toBeVisible();

  await page.getByRole('button', { name: rowName }).click();
  await pressButton(page, 'Delete shift');
  await expect(secondPhone.page.getByRole('button', { name: rowName })).toBeHidden();
});

test('a new phone restores 5,000 shifts after a wrong passphrase', async ({
  phone,
  page,
  server,
}) => {
  const session = await server.createSession();
  await createCloudCopy(server, session, generateShifts(5000));
  await phone.openSignedIn('/backup', { email: session.profile.email });
  await pressButton(page, 'Unlock backup');

  await submitUnlockForm(page, NEW_PASSPHRASE);
  await expect(page.getByRole('alert')).toHaveText(/That passphrase doesn’t match/);
  await submitUnlockForm(page);

  await expect(page.getByLabel('Shifts: 5,000')).toBeVisible({ timeout: 60_000 });
});

test('a forgotten passphrase starts a new backup', async ({ phone, page, server }) => {
  const session = await server.createSession();
  await createCloudCopy(server, session, generateShifts(3));
  await phone.openSignedIn('/backup', { email: session.profile.email });

  await pressButton(page, 'Forgot your passphrase?');
  await pressButton(page, 'Start a new backup');
  await typeNewPassphrase(page, NEW_PASSPHRASE);
  await page.getByLabel('Type RESET to confirm').fill('reset');
  await pressButton(page, 'Delete and start again');

  await expect(page.getByRole('heading', { name: /^Backed up/ })).toBeVisible();
  await expect(page.getByLabel('Shifts: 0')).toBeVisible();
});

test('after a new passphrase and removal from the phone, only the new one restores', async ({
  phone,
  page,
  server,
}) => {
  const session = await server.createSession();
  const { email } = session.profile;
  await createCloudCopy(server, session, generateShifts(3));
  await phone.openSignedIn('/backup', { email });
  await pressButton(page, 'Unlock backup');
  await submitUnlockForm(page);

  await pressButton(page, /^Change passphrase/);
  await typeNewPassphrase(page, NEW_PASSPHRASE);
  await pressButton(page, 'Save new passphrase');
  await pressButton(page, /^Remove from this phone/);
  await page.getByLabel('Passphrase', { exact: true }).fill(NEW_PASSPHRASE);
  await pressButton(page, 'Back up and remove');
  await expect(page.getByText('Continue as guest')).toBeVisible();

  await phone.openSignedIn('/backup', { email });
  await pressButton(page, 'Unlock backup');
  await submitUnlockForm(page, PASSPHRASE);
  await expect(page.getByRole('alert')).toBeVisible();
  await submitUnlockForm(page, NEW_PASSPHRASE);
  await expect(page.getByLabel('Shifts: 3')).toBeVisible();
});
