// Each tour visits pages and states of the website. Screenshots and accessibility checks share them.
import { addDays } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { generateShifts, USUAL_FREQUENCIES } from '../../dev/sampleShifts';
import type { TestServer } from '../../dev/testing/testServer';
import { createCloudCopy, PASSPHRASE } from './backup';
import { createWavFile, expect, type Website } from './website';

interface TourContext {
  website: Website;
  server: TestServer;
  /** Called at each state, once it has loaded. */
  inspectState: (name: string) => Promise<void>;
}

type Tour = (context: TourContext) => Promise<void>;

const PASTED_BOARD = [
  'Terminal\tShip\tJob\tHeadcount\tStart\tNote',
  'P-4\tEXAMPLE FRONTIER\tLASH\t20\t8 AM\tThree cranes',
  'P4\tEXAMPLE FRONTIER\tHustler driver\t14\t8:00 AM\t',
  'Huskey\tEXAMPLE FRONTIER\tCRANE\tsix\t0700\t',
  'PCT\t\tSTRAD\t7\t7/8 AM\tRail',
  'EB1\t\tLog boom\t4\t08:00\t',
].join('\n');

const tourGuestPages: Tour = async ({ website, inspectState }) => {
  const { page } = website;
  for (const [name, path] of Object.entries({
    home: '/',
    privacy: '/privacy',
    'not-found': '/nothing-here',
    'account-deleted': '/account-deleted',
    calendar: '/ships/calendar',
    ships: '/ships',
  })) {
    await website.open(path);
    await inspectState(name);
  }
  await page
    .getByRole('button', { name: /At berth/ })
    .first()
    .click();
  await inspectState('ship-profile');
  await website.clickButton('Close');
  await website.fillForm({ 'Ship or terminal': 'no such ship' });
  await inspectState('ships-no-results');

  await page.route('**/vessels', (route) => route.abort());
  await website.open('/ships');
  await inspectState('ships-error');

  await website.open('/my/dispatch');
  await inspectState('sign-in');
  await website.fillForm({ 'E-mail': `${crypto.randomUUID().slice(0, 8)}@example.com` });
  await website.clickButton('E-mail me a code');
  await page.getByLabel('6-digit code').waitFor();
  await inspectState('sign-in-passcode');
};

const tourWorkerPages: Tour = async ({ website, inspectState }) => {
  await website.openSignedIn('/my/dispatch', { email: 'worker@example.com' });
  await inspectState('dispatch');
  await website.page.getByRole('button', { name: /\$/ }).first().click();
  await inspectState('job');
  for (const name of ['tapes', 'spins', 'alerts', 'account']) {
    await website.open(`/my/${name}`);
    await inspectState(name);
  }
  await website.clickButton('Delete my account');
  await inspectState('delete-account');
  await website.open('/desk');
  await inspectState('desk-refused');
};

const tourTimebook: Tour = async ({ website, server, inspectState }) => {
  const session = await website.openSignedIn('/my/spins');
  await inspectState('spins-empty');
  await website.open('/my/timebook');
  await inspectState('timebook-no-backup');

  const shifts = generateShifts(120, getPortDate(Date.now()), USUAL_FREQUENCIES);
  await createCloudCopy(server, session, shifts);
  await website.open('/my/timebook');
  await inspectState('timebook-locked');
  await website.fillForm({ Passphrase: PASSPHRASE });
  await website.clickButton('Unlock');
  await website.page.getByText('Lineup hours').waitFor();
  await inspectState('timebook');
  await website.chooseOption('Year statement');
  await inspectState('timebook-statement');

  await server.sendRequest('DELETE', '/auth/sessions/current', { token: session.token });
  await website.page.getByRole('dialog').waitFor();
  await inspectState('session-expired');
};

const tourPublishing: Tour = async ({ website, inspectState }) => {
  const { page } = website;
  await website.openSignedIn('/desk/boards/new', { email: 'editor@example.com' });
  await inspectState('publish-source');
  await website.fillForm({ Date: addDays(getPortDate(Date.now()), -1) });
  await website.pasteText('Paste from a spreadsheet', PASTED_BOARD);
  await page.getByText('2 errors to fix').waitFor();
  await inspectState('publish-errors');
  await website.fillForm({ 'Terminal, row 3': 'Husky', 'Workers, row 3': '6' });
  await page.getByText('51 jobs').waitFor();
  await website.chooseOption('What workers see');
  await inspectState('publish-preview');
  await website.chooseOption('What changed');
  await inspectState('publish-changes');
  await website.clickButton('Start over');
  await inspectState('discard-prompt');
  await website.clickButton('Discard');
  await website.open('/desk/boards');
  await page
    .getByRole('link', { name: /^Correct/ })
    .first()
    .click();
  await page.getByText('Already published').waitFor();
  await inspectState('correct-board');
};

const tourUploads: Tour = async ({ website, inspectState }) => {
  const { page } = website;
  await website.openSignedIn('/desk', { email: 'editor@example.com' });
  for (const name of ['lift-list', 'clerk-earnings', 'ship-schedule', 'tides', 'spins']) {
    await website.open(`/desk/uploads/${name}`);
    await inspectState(`upload-${name}`);
    const template = await website.downloadText('Download the template');
    await website.chooseFile('Choose or drop a file', `${name}.csv`, template);
    await page.getByText('Ready to publish').waitFor();
    await inspectState(`upload-${name}-preview`);
  }
  const badSpins = 'Week of 2027-01-09\nreg,class,sat,sun,mon,tue,wed,thu,fri\n12,Z,1,2,x,4,5,6,7';
  await website.chooseFile('Choose or drop a file', 'spins.csv', badSpins);
  await page.getByText('Nothing was saved').waitFor();
  await inspectState('upload-errors');
  await website.chooseFile('Choose or drop a file', 'notes.txt', 'Not a table');
  await page.getByText('needs a header row').waitFor();
  await inspectState('upload-refused');

  await website.open('/desk/tapes/new');
  await inspectState('upload-tape');
  await website.chooseFile('Choose or drop the recording', 'tape.wav', createWavFile(10));
  await website.fillForm({ 'Or paste the transcript': 'Five ships working.\nTwenty lashers.' });
  await website.clickButton('Preview');
  await page.getByText('Ready to publish').waitFor();
  await inspectState('upload-tape-preview');
};

const tourDeskTables: Tour = async ({ website, inspectState }) => {
  await website.openSignedIn('/desk/job-codes', { email: 'editor@example.com' });
  await website.clickButton('Add job code');
  await website.fillForm({ Title: 'Log boom', 'Base rate': 'plenty' });
  await website.clickButton('Save');
  await inspectState('form-errors');
  await website.clickButton('Cancel');
  await website.clickButton('Discard');
  await website.clickButton('Yearly raise');
  await inspectState('yearly-raise');
  await website.open('/desk/alerts');
  await website.clickButton('Add alert');
  await inspectState('form-alert');
  await website.open('/desk/contacts');
  await website.page.getByRole('button', { name: /^Edit/ }).first().click();
  await website.clickButton('Save');
  await website.page.getByText('Saved the contact.').waitFor();

  const paths = `boards tapes pick-times alerts announcements documents contacts ship-calls
    ship-profiles terminals map-features job-codes job-codes/STRAD premiums holidays
    pay-periods dispatch-times moderation editors audit-log`.split(/\s+/);
  for (const path of paths) {
    await website.open(`/desk/${path}`);
    await inspectState(`desk-${path.replace('/', '-').toLowerCase()}`);
  }
  await website.open('/desk');
  await inspectState('desk-overview');
};

const tourPhoneLayout: Tour = async ({ website, inspectState }) => {
  await website.page.setViewportSize({ width: 320, height: 844 });
  await website.openSignedIn('/', { email: 'editor@example.com' });
  await inspectState('phone-home');
  for (const path of ['ships/calendar', 'my/dispatch', 'desk/job-codes', 'desk/boards/new']) {
    await website.open(`/${path}`);
    await inspectState(`phone-${path.replaceAll('/', '-')}`);
  }
  await website.clickButton('Menu');
  await inspectState('phone-menu');
};

export const WEBSITE_TOURS: Record<string, Tour> = {
  'guest pages': tourGuestPages,
  'worker pages': tourWorkerPages,
  timebook: tourTimebook,
  publishing: tourPublishing,
  uploads: tourUploads,
  'desk tables': tourDeskTables,
  'phone layout': tourPhoneLayout,
};

export async function waitUntilLoaded({ page }: Website): Promise<void> {
  await page.locator('h1').waitFor({ state: 'attached' });
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
}
