import type { Shift } from 'src/features/records/types';
import { getPortDate } from 'src/utils/portTime';

import { createCloudCopy, PASSPHRASE, pressButton, typeNewPassphrase } from '../support/backup';
import { pickCsvFile } from '../support/timebook';
import { expect, test } from '../support/website';

const SHIFT: Shift = {
  id: '00000000-0000-4000-8000-000000000001',
  date: '2026-09-15',
  shiftType: 'Day',
  jobCode: 'LASH',
  terminalId: 'husky',
  vesselName: 'Example Tern',
  minutes: 480,
  otMinutes: 0,
  baseRateCents: null,
  notes: '=secret note',
};

async function importShifts(phone, lines) {
  await pickCsvFile(phone.page, ['date,shift,job_code,hours,ot_hours', ...lines].join('\n'));
  await pressButton(phone.page, /^Import \d shifts?$/);
  await phone.page.getByText(/imported/i).waitFor();
}

async function unlockTimebook(website, passphrase = PASSPHRASE) {
  await website.fillForm({ Passphrase: passphrase });
  await website.clickButton('Unlock');
}

async function openLockedTimebook(website, server, shifts = [SHIFT]) {
  const session = await website.openSignedIn('/');
  await createCloudCopy(server, session, shifts);
  await website.open('/my/timebook');
  return session;
}

async function openUnlockedTimebook(website, server) {
  const session = await openLockedTimebook(website, server);
  await unlockTimebook(website);
  await website.page.getByText('Example Tern').waitFor();
  return session;
}

test('the website shows the totals of the phone’s timebook', async ({ website, phone, page }) => {
  const { profile } = await phone.openSignedIn('/import-export');
  await importShifts(phone, ['2026-09-15,Night,LASH,8,0', '2026-09-16,Day,STRAD,8,2']);
  await phone.open('/backup');
  await pressButton(page, 'Turn on backup');
  await typeNewPassphrase(page);
  await pressButton(page, 'Back up my timebook');
  await page.getByRole('heading', { name: /^Backed up/ }).waitFor();
  await phone.open('/timebook');

  await website.openSignedIn('/my/timebook', { email: profile.email });
  await unlockTimebook(website);

  await expect(page.getByText('18 h · $1,338.91')).toBeVisible();
  await expect(website.page.getByText('18 h · $1,338.91')).toBeVisible();
});

test('a rate changed on the desk reprices the app’s open timebook', async ({
  website,
  phone,
  page,
}) => {
  await website.openAsEditor('/desk/job-codes');
  await website.clickButton('Add job code');
  await website.fillForm({
    Code: 'boom',
    Title: 'Boom tender',
    'Rate starts': '2020-01-01',
    'Base rate': '50',
  });
  await website.clickButton('Save');
  await website.page.getByRole('link', { name: 'Rates of BOOM' }).click();
  await phone.openSignedIn('/import-export');
  await importShifts(phone, ['2026-09-15,Day,BOOM,8,0']);
  await phone.open('/timebook');
  await page.getByRole('button', { name: /Boom tender.*\$400\.00/ }).waitFor();

  await website.clickButton('Edit the rate of Jan 1, 2020');
  await website.fillForm({ 'Base rate': '52.25' });
  await website.clickButton('Save');

  await expect(page.getByRole('button', { name: /Boom tender.*\$418\.00/ })).toBeVisible();
});

test('a week’s total says when a shift has no rate', async ({ website, server }) => {
  const unratedShift = { ...SHIFT, id: crypto.randomUUID(), date: '2026-09-16', jobCode: 'NONE' };
  await openLockedTimebook(website, server, [SHIFT, unratedShift]);

  await unlockTimebook(website);

  await expect(website.page.getByText('16 h · $470.80 · 1 with no rate')).toBeVisible();
});

test('one shift is counted in the singular', async ({ website, server }) => {
  await openLockedTimebook(website, server, [{ ...SHIFT, date: getPortDate(Date.now()) }]);

  await unlockTimebook(website);

  await expect(website.page.getByLabel('This pay week').getByRole('term').first()).toHaveText(
    'Shift',
  );
});

test('a wrong passphrase is refused beside the field', async ({ website, server }) => {
  await openLockedTimebook(website, server);

  await unlockTimebook(website, 'not the passphrase');

  await expect(website.page.getByLabel('Passphrase')).toHaveAttribute('aria-invalid', 'true');
});

test('unlocking sends no passphrase and stores nothing', async ({ website, server }) => {
  const requestTexts: string[] = [];
  website.page.on('request', (request) =>
    requestTexts.push(decodeURIComponent(request.url()) + request.postData()),
  );

  await openUnlockedTimebook(website, server);

  expect(requestTexts.join()).not.toContain('lashing');
  const storage = await website.page.evaluate(async () => [
    ...Object.keys(localStorage),
    ...Object.keys(sessionStorage).filter((key) => key !== 'react-router-scroll-positions'),
    ...(await indexedDB.databases()),
    document.cookie,
  ]);
  expect(storage).toEqual(['session', '']);
});

test('leaving the page locks the timebook', async ({ website, server }) => {
  await openUnlockedTimebook(website, server);

  await website.page.getByRole('link', { name: 'Ships' }).click();
  await website.page.getByRole('heading', { name: 'Ships' }).waitFor();
  await website.page.goBack();

  await expect(website.page.getByRole('heading', { name: 'Unlock 1 shift' })).toBeVisible();
});

test('signing this browser out from elsewhere locks the timebook', async ({ website, server }) => {
  const { token } = await openUnlockedTimebook(website, server);

  await server.sendRequest('DELETE', '/auth/sessions/current', { token });

  await expect(website.page.getByText('Example Tern')).toHaveCount(0);
});

test('the export is the app’s CSV', async ({ website, server }) => {
  await openUnlockedTimebook(website, server);

  expect(await website.downloadText('Export CSV')).toBe(
    '\uFEFFdate,shift,job_code,terminal,ship,hours,ot_hours,notes\r\n' +
      `2026-09-15,Day,LASH,Husky,Example Tern,8,0,"'=secret note"\r\n`,
  );
});

test('the printed statement has the year’s totals and no navigation', async ({
  website,
  server,
}) => {
  await openUnlockedTimebook(website, server);
  await website.chooseOption('Year statement');

  await website.page.emulateMedia({ media: 'print' });

  await expect(website.page.getByRole('row', { name: 'September 1 8 0 $470.80' })).toBeVisible();
  await expect(website.page.getByRole('link')).toHaveCount(0);
});
