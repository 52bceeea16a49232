import { addDays } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { expect, test } from '../support/website';

const HEADER = 'Terminal\tShip\tJob\tHeadcount\tStart';
const PASTE_LABEL = 'Paste from a spreadsheet';

const getDate = (dayOffset) => addDays(getPortDate(Date.now()), dayOffset);

async function openPublisher(website, date) {
  const session = await website.openAsEditor('/desk/boards/new');
  await website.fillForm({ Date: date });
  await website.chooseOption('Day');
  await website.chooseOption('Final');
  return session;
}

async function publishBoard(server, date, headcount) {
  const { token } = await server.createSession({ isEditor: true });
  const job = { terminal: 'Husky', jobCode: 'LASH', headcount, startTime: '08:00', minutes: 450 };
  const body = { date, session: 'Day', kind: 'final', jobs: [job] };
  await server.sendRequest('POST', '/boards', { token, body });
}

async function fetchDayJobs(server, token, date) {
  const path = `/boards/by-date?session=Day&date=${date}`;
  return (await server.sendRequest('GET', path, { token }))?.jobs;
}

test('a pasted 60-line board appears live in the app', async ({ website, phone, page }) => {
  const lines = Array.from(
    { length: 60 },
    (_, index) => `P-4\tExample Petrel ${index}\tLASH\t3\t8 AM`,
  );
  await phone.openSignedIn('/dispatch');
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  // The app shows today's or tomorrow's board, depending on the hour.
  for (const date of [getDate(0), getDate(1)]) {
    await openPublisher(website, date);
    await website.pasteText(PASTE_LABEL, [HEADER, ...lines].join('\n'));
    await website.page.getByText('180 jobs · 60 lines').waitFor();
    await website.clickButton('Publish final board');
    await website.page.getByText('Phones are being notified.').waitFor();
  }

  await expect(page.getByRole('button', { name: /Lasher.*Example Petrel 0/ })).toBeVisible();
});

test('a bad cell blocks publishing and names its cause', async ({ website }) => {
  await openPublisher(website, getDate(-400));

  await website.pasteText(PASTE_LABEL, `${HEADER}\nP4\t\tLASH\t2\t8 AM\nP4\t\tLASH\tsix\t8 AM`);

  await expect(website.page.getByLabel('Workers, row 2')).toHaveAccessibleDescription(
    'Workers: “six” isn’t a number.',
  );
  await expect(website.page.getByRole('button', { name: 'Publish final board' })).toBeDisabled();
});

test('a cell fixed in the grid is what gets published', async ({ website, server }) => {
  const { token } = await openPublisher(website, getDate(-401));
  const csv = 'terminal,job,count,start,note\nHuskey,LASH,20,8 AM,"Bay 2, ""aft"""';
  await website.chooseFile('Choose or drop a board file', 'board.csv', csv);

  await website.fillForm({ 'Terminal, row 1': 'WUT' });
  await website.clickButton('Publish final board');
  await website.page.getByText('Published:').waitFor();

  expect(await fetchDayJobs(server, token, getDate(-401))).toMatchObject([
    { terminalId: 'washington-united', headcount: 20, note: 'Bay 2, "aft"' },
  ]);
});

test('text without a header is kept, with the cause', async ({ website }) => {
  await openPublisher(website, getDate(-402));

  await website.pasteText(PASTE_LABEL, 'P4\tLASH\t2\t8 AM');

  await expect(website.page.getByRole('alert')).toContainText('needs a header row');
  await expect(website.page.getByLabel(PASTE_LABEL)).toHaveValue('P4\tLASH\t2\t8 AM');
});

test('a copy of the previous board shows what changed', async ({ website, server }) => {
  await publishBoard(server, getDate(1), 41);
  await openPublisher(website, getDate(1));

  await website.page.getByRole('button', { name: /Final Day board.*41 jobs/ }).click();
  await website.page.getByText('Already published').waitFor();
  await website.fillForm({ 'Workers, row 1': '44' });
  await website.chooseOption('What changed');

  await expect(website.page.getByRole('row', { name: /Lasher Changed 41 → 44/ })).toBeVisible();
});

test('a correction keeps the board’s date, dispatch and version', async ({ website, server }) => {
  await publishBoard(server, getDate(-405), 881);
  const { token } = await website.openAsEditor('/desk/boards');

  await website.page.getByRole('row', { name: '881' }).getByLabel('Correct').click();
  await website.fillForm({ 'Workers, row 1': '882' });
  await website.clickButton('Publish final board');
  await website.page.getByRole('row', { name: 'Replaced 881' }).waitFor();

  expect(await fetchDayJobs(server, token, getDate(-405))).toMatchObject([{ headcount: 882 }]);
});

test('a retry after a lost response says that the board went out', async ({ website }) => {
  const { page } = website;
  await openPublisher(website, getDate(-406));
  await website.pasteText(PASTE_LABEL, `${HEADER}\nP4\t\tLASH\t2\t8 AM`);
  await page.route(/sendPush/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await website.clickButton('Publish final board');
  await page.getByText('cannot be reached').waitFor();

  await website.clickButton('Publish final board');

  await expect(page.getByText('It had already gone out.')).toBeVisible();
});

test('an alias added elsewhere clears the row’s error', async ({ website, server }) => {
  const { token } = await openPublisher(website, getDate(-407));
  await website.pasteText(PASTE_LABEL, `${HEADER}\nGrain dock\t\tLASH\t2\t8 AM`);
  await website.page.getByText('1 error to fix').waitFor();
  const terminals = await server.sendRequest('GET', '/terminals');
  const { id, ...terminal } = terminals.find(({ name }) => name === 'TEMCO grain');

  const body = { ...terminal, aliases: [...terminal.aliases, 'Grain dock'] };
  await server.sendRequest('PUT', `/terminals/${id}`, { token, body });

  await expect(website.page.getByText('2 jobs · 1 line')).toBeVisible();
});

test('a withdrawn board gives way to the one that it replaced', async ({ website, server }) => {
  await publishBoard(server, getDate(-403), 871);
  await publishBoard(server, getDate(-403), 872);
  const { token } = await website.openAsEditor('/desk/boards');

  await website.page.getByRole('row', { name: '872' }).getByLabel('Withdraw').click();
  await website.clickButton('Withdraw');

  await expect(website.page.getByRole('row', { name: '872' })).toContainText('Withdrawn');
  expect(await fetchDayJobs(server, token, getDate(-403))).toMatchObject([{ headcount: 871 }]);
});

test('leaving an unpublished board asks first', async ({ website }) => {
  await openPublisher(website, getDate(-404));
  await website.clickButton('Type it in');
  await website.fillForm({ 'Note, row 1': 'Three cranes' });

  await website.page.getByRole('link', { name: 'Holidays' }).click();
  await website.clickButton('Keep editing');

  await expect(website.page.getByLabel('Note, row 1')).toHaveValue('Three cranes');
});

test('an open Dispatch page shows a new board with its pay', async ({ website, server }) => {
  const { token } = await server.createSession({ isEditor: true });
  const payLines = [{ label: 'Flat', minutes: 480, rateCents: 5000, amountCents: 40_000 }];
  const job = { terminal: 'PCT', jobCode: 'Log boom', headcount: 4, startTime: '08:00', payLines };
  await website.openSignedIn('/my/dispatch');
  await website.chooseOption('Day');
  await website.page.getByText('Live', { exact: true }).waitFor();

  for (const date of [getDate(0), getDate(1)]) {
    const body = { date, session: 'Day', kind: 'final', jobs: [job] };
    await server.sendRequest('POST', '/boards', { token, body });
  }

  await expect(website.page.getByRole('button', { name: /Log boom/ })).toContainText('$400.00');
});

test('a failed board request is repeated while the socket is up', async ({ website }) => {
  const { page } = website;
  await page.clock.install();
  await page.route('**/boards/**', (route) => route.abort());
  await website.openSignedIn('/my/dispatch');
  await page.getByText('Live', { exact: true }).waitFor();
  await page.getByText('This didn’t load').waitFor();
  await page.unroute('**/boards/**');

  await page.clock.fastForward(15_000);

  await expect(page.getByText(/board, posted/)).toBeVisible();
});
