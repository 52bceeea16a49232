import { getPortDate } from 'src/utils/portTime';
import { addDays, getWeekday } from 'src/utils/plainDate';

import { expect, test } from './support/fixtures';

async function openWatchList(phone, server, labels) {
  const { token } = await phone.openSignedIn('/detective');
  for (const [index, label] of labels.entries()) {
    const body = { workNumber: String(9002001 + index), label };
    await server.sendRequest('POST', '/watch-list', { token, body });
  }
  await phone.open('/detective');
  await expect(phone.page.getByText(labels.at(-1), { exact: true })).toBeVisible();
  return async () =>
    (await server.sendRequest('GET', '/watch-list', { token })).map((item) => item.label);
}

async function dragBy(page, locator, { x = 0, y = 0, holdMs = 0 }) {
  const box = await locator.boundingBox();
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(startX + x, startY + y, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test('acceptance check 7: a saved number shows today’s positions without input', async ({
  phone,
  page,
  server,
}) => {
  const today = getPortDate(Date.now());
  const weekStart = addDays(today, -((getWeekday(today) + 1) % 7));
  const { token } = await server.createSession({ isEditor: true });
  await page.request.post(`${server.url}/spin-sheets?weekStart=${weekStart}`, {
    headers: { Authorization: `Bearer ${token}` },
    data: [
      'Reg #,Class,Sat,Sun,Mon,Tue,Wed,Thu,Fri',
      `0412,A${',42'.repeat(7)}`,
      `0412,C${',305'.repeat(7)}`,
    ].join('\n'),
  });

  await phone.openSignedIn('/spins', { workNumber: '0412' });

  await expect(page.getByLabel('Today, A list: 42')).toBeVisible();
  await expect(page.getByLabel('Today, B list: no spin')).toHaveText(/—/);
  await expect(page.getByLabel('Today, C list: 305')).toBeVisible();
});

test('a number saved once is used from then on', async ({ phone, page }) => {
  await phone.openSignedIn('/spins');
  await page.getByRole('textbox', { name: 'Work number' }).fill('9002001');
  await page.getByRole('button', { name: 'Show my spins' }).click();
  await expect(page.getByLabel(/Today, B list: \d+/)).toBeVisible();

  await phone.open('/spins');

  await expect(page.getByLabel(/Today, B list: \d+/)).toBeVisible();
});

test('the lift list is searched without accents', async ({ phone, page }) => {
  await phone.openSignedIn('/spins');
  await page.getByRole('radio', { name: 'Lift list' }).click();

  await page.getByLabel('Number or last name').fill('DEMO');
  await page.keyboard.press('Enter');

  await expect(page.getByText(/^Démo/).first()).toBeVisible();
});

test('an added number is listed with its position', async ({ phone, page }) => {
  await phone.openSignedIn('/detective');
  await page.getByRole('button', { name: 'Add your first number' }).click();

  await page.getByRole('textbox', { name: 'Work number' }).fill('9002001');
  await page.getByRole('textbox', { name: 'Name' }).fill('Jo');
  await page.getByRole('button', { name: 'Add to watch list' }).click();

  await expect(page.getByLabel(/^Jo, 9002001.*Today: \d+ on B$/)).toBeVisible();
});

test('a renamed number shows its new name', async ({ phone, page, server }) => {
  await openWatchList(phone, server, ['Ann']);

  await page.getByLabel(/^Ann, /).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Annie');
  await page.getByRole('button', { name: 'Save name' }).click();

  await expect(page.getByLabel(/^Annie, /)).toBeVisible();
});

test('a swipe removes a number, and Undo puts it back in its row', async ({
  phone,
  page,
  server,
}) => {
  const listLabels = await openWatchList(phone, server, ['Ann', 'Bo']);

  await dragBy(page, page.getByLabel(/^Ann, /), { x: -150 });
  await page.getByRole('button', { name: 'Remove Ann' }).click();
  await expect(page.getByLabel(/^Ann, /)).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(listLabels).toEqual(['Ann', 'Bo']);
});

test('a drag saves the new order', async ({ phone, page, server }) => {
  const listLabels = await openWatchList(phone, server, ['Ann', 'Bo', 'Cy']);

  await dragBy(page, page.getByLabel(/^Ann, /), { y: 170, holdMs: 1000 });

  await expect.poll(listLabels).toEqual(['Bo', 'Cy', 'Ann']);
});
