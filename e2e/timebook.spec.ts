import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { pickCsvFile, setEntitlement } from './support/timebook';

const HEADER = 'date,shift,job_code,terminal,ship,hours,ot_hours,notes';

function createCsv(shiftCount: number): string {
  const lines = Array.from(
    { length: shiftCount },
    (_, index) => `2026-09-${10 + index},Day,LASH,Husky,Ever Lucid,8,1,Café ${index}`,
  );
  return [HEADER, ...lines, ''].join('\r\n');
}

test('acceptance check 3: a shift of an editor’s code X grosses $475.00, after a restart too', async ({
  phone,
  page,
  server,
}) => {
  const { token } = await server.createSession({ isEditor: true });
  const rate = {
    effectiveFrom: '2020-01-01',
    baseRateCents: 5000,
    skillDifferentialCents: 0,
    hasShiftPremiums: false,
    otMultiplierMillionths: 1_500_000,
  };
  const body = { code: 'X', title: 'Example job', standardMinutes: 480, standardOtMinutes: 0 };
  await server.sendRequest('POST', '/job-codes', {
    token,
    body: { ...body, isRetired: false, rates: [rate] },
  });
  // Today may be a paid holiday.
  await phone.openSignedIn('/timebook', { isHolidayPayEnabled: false });

  await page.getByRole('button', { name: 'Add a shift' }).click();
  await page.getByRole('button', { name: /^Job:/ }).click();
  await page.getByRole('radio', { name: /Example job/ }).click();
  await page.getByRole('textbox', { name: 'Overtime' }).fill('1');
  await page.getByRole('button', { name: 'Save shift' }).click();
  await expect(page.getByText('Shift saved.')).toBeVisible();
  await phone.setOffline(true);
  await phone.open('/timebook');

  await expect(page.getByRole('button', { name: /Example job.*\$475\.00/ })).toBeVisible();
});

test('the server’s trial lifts the free limit of an import', async ({ phone, page }) => {
  await phone.openSignedIn('/import-export');
  await pickCsvFile(page, createCsv(16));
  await expect(page.getByRole('button', { name: 'Import 14 shifts' })).toBeVisible();

  await page.getByRole('button', { name: 'See the plan' }).click();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();

  await expect(page.getByRole('button', { name: 'Import 16 shifts' })).toBeVisible();
});

test('an imported file is exported with the same rows', async ({ phone, page }) => {
  await phone.openSignedIn('/timebook');
  await page.getByRole('button', { name: 'Import a CSV file' }).click();
  await pickCsvFile(page, Buffer.from(createCsv(5), 'latin1'));
  await page.getByRole('button', { name: 'Import 5 shifts' }).click();
  await page.getByRole('button', { name: 'CSV', exact: true }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export 5 shifts' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe(`\uFEFF${createCsv(5)}`);
});

test('a purchase from the fake store reaches the server', async ({ phone, page, server }) => {
  const { token } = await phone.openSignedIn('/plan');

  await page.getByRole('button', { name: 'Get the annual plan' }).click();

  await expect(page.getByText(/^Unlimited shifts until/)).toBeVisible();
  const entitlement = await server.sendRequest('GET', '/billing/entitlement', { token });
  expect(entitlement).toMatchObject({ status: 'active' });
});

test('a plan that changes on the server shows with no reload', async ({ phone, page, server }) => {
  const { token } = await phone.openSignedIn('/plan');
  await expect(page.getByText('0 of 14 free shifts used')).toBeVisible();

  await setEntitlement(server, token, 'expired');

  await expect(page.getByText('Trial ended')).toBeVisible();
});

test('a failure of the fake store shows an error and changes nothing', async ({ phone, page }) => {
  await phone.openSignedIn('/extra');
  await page.getByRole('switch', { name: 'Billing fails' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Open the menu' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Manage plan/ }).click();

  await page.getByRole('button', { name: 'Get the annual plan' }).click();

  await expect(page.getByText(/^The store could not be reached/).last()).toBeVisible();
  await expect(page.getByText('0 of 14 free shifts used', { exact: true })).toBeVisible();
});
