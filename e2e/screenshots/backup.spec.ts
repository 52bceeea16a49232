import { addDays } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { generateShifts, USUAL_FREQUENCIES } from '../../dev/sampleShifts';
import {
  createCloudCopy,
  logShift,
  pressButton,
  submitUnlockForm,
  typeNewPassphrase,
} from '../support/backup';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const today = getPortDate(Date.now());

test('turning on backup', async ({ phone, page }) => {
  await phone.openSignedIn('/timebook');
  await logShift(page, 'Day', 'Lasher');
  await pressButton(page, 'Not backed up');
  await captureScreen(page, 'backup-off');

  await pressButton(page, /^Remove from this phone/);
  await captureScreen(page, 'backup-remove-typed');

  await pressButton(page, 'Close');
  await pressButton(page, 'Turn on backup');
  await captureScreen(page, 'backup-turn-on');

  await page.getByLabel('New passphrase').fill('short');
  await pressButton(page, 'Back up my timebook');
  await captureScreen(page, 'backup-turn-on-invalid');

  await typeNewPassphrase(page);
  await phone.setOffline(true);
  await pressButton(page, 'Back up my timebook');
  await captureScreen(page, 'backup-turn-on-offline');

  await phone.setOffline(false);
  await pressButton(page, 'Back up my timebook');
  await expect(page.getByRole('heading', { name: /^Backed up/ })).toBeVisible();
  await expect(page.getByText('Backup is on')).not.toBeInViewport();
  await captureScreen(page, 'backup-on');

  await pressButton(page, /^Change passphrase/);
  await captureScreen(page, 'backup-change-passphrase');

  await pressButton(page, 'Close');
  await pressButton(page, /^Remove from this phone/);
  await captureScreen(page, 'backup-remove');

  await phone.setOffline(true);
  await phone.open('/timebook');
  await logShift(page, 'Night', 'Hustler driver');
  await phone.open('/settings');
  await page.getByText('1 change waiting').scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-settings');

  await page.getByText('1 change waiting').click();
  await captureScreen(page, 'backup-waiting');
});

test('restoring on a new phone', async ({ phone, page, server }) => {
  const session = await server.createSession();
  await createCloudCopy(
    server,
    session,
    generateShifts(512, addDays(today, -1), USUAL_FREQUENCIES),
  );
  await phone.openSignedIn('/timebook', { email: session.profile.email });
  await expect(page.getByText(/512 shifts/)).toBeVisible();
  await captureScreen(page, 'backup-new-phone');

  await phone.open('/backup');
  await expect(page.getByText('Backup locked')).toBeVisible();
  await captureScreen(page, 'backup-locked');

  await pressButton(page, 'Forgot your passphrase?');
  await captureScreen(page, 'backup-forgot');

  await pressButton(page, 'Start a new backup');
  await captureScreen(page, 'backup-reset');

  await pressButton(page, 'Close');
  await pressButton(page, 'Unlock backup');
  await submitUnlockForm(page, 'not the passphrase');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'backup-wrong-passphrase');

  // A request waits while its route has not been answered.
  await page.route(/cursor=400/, () => undefined);
  await submitUnlockForm(page);
  await expect(page.getByRole('heading', { name: 'Restoring 78%' })).toBeVisible();
  await captureScreen(page, 'backup-restoring');

  await page.route('**/timebook/backup', () => undefined);
  await phone.open('/backup/passphrase');
  await typeNewPassphrase(page);
  await pressButton(page, 'Save new passphrase');
  await captureScreen(page, 'backup-working');

  await page.unroute(/cursor=400/);
  await page.unroute('**/timebook/backup');
  await page.route(/cursor=400/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.records[0].formatVersion = 2;
    await route.fulfill({ response, json });
  });
  await phone.open('/backup');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await captureScreen(page, 'backup-needs-attention');
});

test('a duplicate shift', async ({ phone, page, server }) => {
  const [first, second] = generateShifts(2);
  const session = await server.createSession();
  const duplicateFields = { date: today, shiftType: 'Day', minutes: 480 } as const;
  await createCloudCopy(server, session, [
    { ...first, ...duplicateFields, vesselName: 'YM Trillion' },
    {
      ...second,
      ...duplicateFields,
      jobCode: 'STRAD',
      otMinutes: 120,
      notes: 'Moved to strads after coffee',
    },
  ]);
  await phone.openSignedIn('/timebook', { email: session.profile.email });
  await pressButton(page, 'Unlock');
  await submitUnlockForm(page);
  await expect(page.getByText(/Only one counts/)).toBeVisible();
  await captureScreen(page, 'backup-duplicate');

  await pressButton(page, 'Choose');
  await captureScreen(page, 'backup-duplicate-choice');
});
