import type { Page } from '@playwright/test';

import { generateShifts } from '../../dev/sampleShifts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { createCsv, pickCsvFile, setEntitlement } from '../support/timebook';

const TODAY = '2026-11-19';

/** Gives between 800 and 1,300 lineup hours by `TODAY`. */
const SHIFT_FREQUENCIES = { Day: 0.35, Night: 0.08, Hoot: 0.02 };

const MIXED_CSV = `Date,Shift,Job,Terminal,Ship,Hours,OT,Notes,Gang
3/2/26,Day,Lasher,P-4,YM Trillion,8,1,Rain,4
3/2/26,Day,HUST,Husky,,8,0,,4
3/3/26,Night,HUST,Pier 99,Her Majesty’s Extraordinarily Long Container Vessel,8:30,0,,2
3/4/26,Day,LASH,Husky,,13,0,,1
3/3/21,Day,REACH,TOTE,,8,0,,1`;

function createSampleCsv(shiftCount: number): string {
  return createCsv(generateShifts(shiftCount, '2026-11-18', SHIFT_FREQUENCIES));
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function waitForToastToClose(page: Page, message: RegExp): Promise<void> {
  await expect(page.getByText(message)).toBeInViewport();
  await expect(page.getByText(message)).not.toBeInViewport();
}

async function importCsv(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Import a CSV file');
  await pickCsvFile(page, text);
  await pressButton(page, /^Import [\d,]+ shifts/);
  await waitForToastToClose(page, /^Imported/);
}

test.beforeEach(({ page }) => page.clock.install({ time: `${TODAY}T17:00:00-08:00` }));

test('a full timebook', async ({ phone, page, server }) => {
  const { token } = await phone.openSignedIn('/timebook');
  await setEntitlement(server, token, 'active');
  await phone.open('/timebook');
  await importCsv(page, createSampleCsv(320));
  await captureScreen(page, 'timebook');

  await page.getByRole('textbox', { name: /^Search/ }).fill('reefers lucid');
  await captureScreen(page, 'timebook-search');
  await page.getByRole('textbox', { name: /^Search/ }).fill('tugboat');
  await captureScreen(page, 'timebook-no-results');
  await pressButton(page, 'Show all shifts');

  await pressButton(page, 'Add a shift');
  await pressButton(page, /^Same as last/);
  await captureScreen(page, 'timebook-form');
  await page.getByText('Total', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timebook-form-end');
  await pressButton(page, /^Job:/);
  await captureScreen(page, 'timebook-form-jobs');
  await page.getByRole('radio', { name: /Lasher/ }).click();
  await page.getByRole('radio', { name: 'Hoot' }).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('13');
  await pressButton(page, 'Save shift');
  await captureScreen(page, 'timebook-form-error');

  await phone.open('/stats');
  await expect(page.getByText('800 reached')).toBeVisible();
  await captureScreen(page, 'stats');
  await page.getByText('Current streak').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-end');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('radio', { name: 'Pay' }).click();
  await captureScreen(page, 'stats-custom');

  await phone.open('/payroll');
  await pressButton(page, /^Friday, Nov 13/);
  await page.getByRole('textbox', { name: 'Gross on your stub' }).fill('1500');
  await captureScreen(page, 'payroll-payday');
  await pressButton(page, 'Save stub');
  await waitForToastToClose(page, /^Stub saved/);
  await captureScreen(page, 'payroll');
  await page.getByText(/^Thanksgiving/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'payroll-end');

  await phone.open('/plan');
  await expect(page.getByText(/^Unlimited shifts until/)).toBeVisible();
  await captureScreen(page, 'plan-active');
});

test('a new timebook', async ({ phone, page }) => {
  await phone.openSignedIn('/timebook');
  await expect(page.getByText('Log your first shift')).toBeVisible();
  await captureScreen(page, 'timebook-empty');

  await phone.open('/stats');
  await expect(page.getByText('Nothing to add up yet')).toBeVisible();
  await captureScreen(page, 'stats-empty');

  await phone.open('/timebook');
  await pressButton(page, 'Import a CSV file');
  await captureScreen(page, 'csv');
  await pickCsvFile(page, 'date,shift,job_code');
  await captureScreen(page, 'csv-error');
  await pickCsvFile(page, MIXED_CSV);
  await captureScreen(page, 'csv-preview');

  await pressButton(page, 'Import 3 shifts');
  await waitForToastToClose(page, /^Imported/);
  await pressButton(page, /Lasher/);
  await captureScreen(page, 'timebook-form-edit');
  await pressButton(page, 'Delete shift');
  await captureScreen(page, 'timebook-undo');
});

test('the free limit', async ({ phone, page }) => {
  await phone.openSignedIn('/timebook');
  await importCsv(page, createSampleCsv(14));
  await captureScreen(page, 'timebook-limit');

  await pressButton(page, 'Add a shift');
  await captureScreen(page, 'paywall');
  await phone.setOffline(true);
  await pressButton(page, 'Start 7-day free trial');
  await captureScreen(page, 'paywall-error');

  await phone.open('/plan');
  await expect(page.getByText(/Plan as of/)).toBeVisible();
  await captureScreen(page, 'plan-free-offline');

  await phone.open('/import-export');
  await pickCsvFile(page, createSampleCsv(16));
  await captureScreen(page, 'csv-preview-limit');
});
