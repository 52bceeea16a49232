import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import { addDays } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/projectPaths';
import { startTestServer } from '../../dev/testing/testServer';
import { createWavFile, expect, test as base } from '../support/website';

// These tests replace whole lists and pay tables, so they get an empty server that no other file shares.
const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ hasSampleData: false });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

const FILE_LABEL = 'Choose or drop a file';

async function publishTemplate(website, name) {
  await website.openAsEditor(`/desk/uploads/${name}`);
  const template = await website.downloadText('Download the template');
  await website.chooseFile(FILE_LABEL, 'template.csv', template);
  await website.clickButton('Publish');
  await website.page.getByText('Published template.csv.').waitFor();
}

for (const [name, expectedText] of [
  ['spins', 'B list, week of'],
  ['lift-list', '1 worker'],
  ['clerk-earnings', 'Period start'],
  ['tides', '-2.8 ft'],
]) {
  test(`the ${name} template publishes as it is`, async ({ website }) => {
    await publishTemplate(website, name);

    await expect(website.page.getByText(expectedText).last()).toBeVisible();
  });
}

test('the ship schedule template puts its ship on the list', async ({ website }) => {
  await publishTemplate(website, 'ship-schedule');

  await website.open('/ships');

  await expect(website.page.getByRole('button', { name: /Example Ship.*Husky/ })).toBeVisible();
});

test('the board template passes the check', async ({ website }) => {
  await website.openAsEditor('/desk/boards/new');

  const template = await website.downloadText('Download the template');
  await website.chooseFile('Choose or drop a board file', 'board.csv', template);

  await expect(website.page.getByText('27 jobs · 2 lines')).toBeVisible();
});

test('an Excel workbook passes the check', async ({ website }) => {
  const script = `import sys; from tests.support import build_workbook
rows = [["terminal", "job", "headcount", "start"], ["WUT", "CRANE", 6, "0700"]]
sys.stdout.buffer.write(build_workbook({"Day": rows}))`;
  const workbook = execFileSync(PYTHON_PATH, ['-c', script], { cwd: SERVER_DIRECTORY });
  await website.openAsEditor('/desk/boards/new');

  await website.chooseFile('Choose or drop a board file', 'board.xlsx', workbook);

  await expect(website.page.getByText('6 jobs · 1 line')).toBeVisible();
});

test('a bad row is listed by line and blocks publishing', async ({ website }) => {
  await website.openAsEditor('/desk/uploads/lift-list');

  const csv = 'number,last name,class,status\n1001,Example,A,Lifted\n12,Sample,A,Lifted';
  await website.chooseFile(FILE_LABEL, 'lift.csv', csv);

  await expect(website.page.getByRole('alert')).toContainText('Line 3, work_number: “12”');
  await expect(website.page.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a file over the limit is refused with the limit', async ({ website }) => {
  await website.openAsEditor('/desk/uploads/spins');

  await website.chooseFile(FILE_LABEL, 'spins.csv', Buffer.alloc(11 * 1024 * 1024, 'x'));

  await expect(website.page.getByRole('alert')).toContainText('The limit is 10 MB');
});

test('a file saved again after its preview is published as previewed', async ({
  website,
}, testInfo) => {
  const path = testInfo.outputPath('lift.csv');
  const csv = 'number,last name,class,status\n1001,Example,A,Lifted\n1002,Sample,A,Lifted';
  await writeFile(path, csv);
  await website.openAsEditor('/desk/uploads/lift-list');
  await website.page.getByLabel(FILE_LABEL).setInputFiles(path);
  await website.page.getByText('Ready to publish').waitFor();

  await writeFile(path, `${csv}\n1003,Specimen,A,Lifted`);
  await website.clickButton('Publish');

  await expect(website.page.getByLabel('Published lift list')).toContainText('2 workers');
});

test('a refused file offers Cancel instead of Retry', async ({ website }) => {
  await website.openAsEditor('/desk/uploads/spins');

  await website.chooseFile(FILE_LABEL, 'spins.csv', 'not a table');
  await website.page.getByRole('alert').waitFor();

  await expect(website.page.getByRole('button', { name: /Cancel|Retry/ })).toHaveText(['Cancel']);
});

test('a worker who saves their number sees the uploaded spins', async ({ website }) => {
  await website.openAsEditor('/desk/uploads/spins');
  const template = await website.downloadText('Download the template');
  const csv = template.replace(/0000001.*/, '7654321,A,96,96,96,96,96,96,96');
  await website.chooseFile(FILE_LABEL, 'spins.csv', csv);
  await website.clickButton('Publish');
  await website.page.getByText('Published spins.csv.').waitFor();

  await website.openSignedIn('/my/spins');
  await website.clickButton('Enter my number');
  await website.fillForm({ 'Work number': '7654321' });
  await website.clickButton('Save');

  await expect(website.page.getByRole('region', { name: 'Today' })).toContainText('96 on A');
});

test('an uploaded tape plays, and its transcript follows', async ({ website }) => {
  const { page } = website;
  await website.openAsEditor('/desk/tapes/new');
  await website.fillForm({ Date: addDays(getPortDate(Date.now()), 1) });
  await website.chooseFile('Choose or drop the recording', 'tape.wav', createWavFile(9));
  const transcript = await website.downloadText('Download the template');
  await website.chooseFile('Choose or drop the transcript', 'tape.vtt', transcript);
  await website.clickButton('Preview');
  await website.clickButton('Publish');
  await page.getByRole('row', { name: '0:09' }).waitFor();

  await website.open('/my/tapes');
  await website.clickButton('Speed 1×');
  await page.getByLabel('Recording').evaluate((audio: HTMLAudioElement) => audio.play());

  await expect(page.getByRole('button', { name: 'second line' })).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('a correction replaces the transcript of the chosen tape', async ({ website }) => {
  const { page } = website;
  const row = page.getByRole('row', { name: '0:07' });
  await website.openAsEditor('/desk/tapes/new');
  await website.fillForm({ Date: '2021-03-02' });
  await website.chooseFile('Choose or drop the recording', 'tape.wav', createWavFile(7));
  await website.clickButton('Preview');
  await website.clickButton('Publish');

  await row.getByLabel('Correct').click();
  await website.fillForm({ 'Or paste the transcript': 'Six ships working.' });
  await website.clickButton('Preview');
  await website.clickButton('Publish');
  await row.getByLabel('Play').click();

  await expect(page.getByRole('list', { name: 'Transcript' })).toContainText('Six ships working.');
});

test('removing a transcript file brings back the typed text', async ({ website }) => {
  await website.openAsEditor('/desk/tapes/new');
  await website.fillForm({ 'Or paste the transcript': 'Typed first' });
  await website.chooseFile('Choose or drop the transcript', 'wrong.txt', 'Wrong file');

  await website.clickButton('Remove wrong.txt');

  await expect(website.page.getByLabel('Or paste the transcript')).toHaveValue('Typed first');
});

test('an edited shift premium is saved', async ({ website }) => {
  await website.openAsEditor('/desk/premiums');

  await website.clickButton('Edit Hoot, weekday');
  await website.fillForm({ 'Rate factor': '1.65' });
  await website.clickButton('Save');

  await expect(
    website.page.getByRole('row', { name: 'Hoot, weekday × 1.65 × 1.125' }),
  ).toBeVisible();
});

test('setting every day’s dispatch times starts the countdown', async ({ website }) => {
  await website.openAsEditor('/desk');
  await website.page.getByRole('link', { name: 'set the dispatch times' }).click();

  await website.clickButton('Set every day');
  await website.fillForm({ 'Day dispatch': '06:45' });
  await website.clickButton('Save');
  await website.page.getByRole('row', { name: 'Friday 6:45 AM' }).waitFor();
  await website.open('/my/dispatch');

  await expect(website.page.getByRole('timer')).toHaveText(/^\d\d:\d\d:\d\d$/);
});
