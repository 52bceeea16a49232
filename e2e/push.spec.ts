import type { Page } from '@playwright/test';

import { PUSH_TOKEN_STORAGE_KEY } from '../dev/fakePush';
import { expect, type Phone, test } from './support/fixtures';

/** Opens the dev tools, which list the pushes to this phone, and returns the phone's token. */
async function openRegistered(phone: Phone, options = {}): Promise<string | null> {
  await phone.openSignedIn('/extra', options);
  await expect(phone.page.getByText('Registration: registered')).toBeVisible();
  return phone.page.evaluate((key) => localStorage.getItem(key), PUSH_TOKEN_STORAGE_KEY);
}

async function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('acceptance check 11: a board published in the background sends one push, which opens it', async ({
  phone,
  page,
  server,
}) => {
  const token = await openRegistered(phone, { mutedPushTopics: ['lowTide'] });
  await setVisibility(page, 'hidden');

  const body = { session: 'Night' };
  const board = await server.sendRequest<{ id: string }>('POST', '/dev/boards', { body });
  const notification = page.getByRole('button', { name: /Final Night board is up/ });
  await expect(notification).toBeVisible();
  await setVisibility(page, 'visible');
  await notification.click();

  await expect(page.getByRole('heading', { name: 'Night board' })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/boards/${board.id}$`));
  expect(await server.sendRequest('GET', `/dev/pushes?token=${token}`)).toMatchObject([
    { data: { boardId: board.id } },
  ]);
});

test('a type that is switched off on Alerts sends no push', async ({ phone, page, server }) => {
  const token = await openRegistered(phone, { mutedPushTopics: ['lowTide'] });
  await phone.open('/alerts');
  await page.getByRole('radio', { name: 'Notifications' }).click();
  const profileSaved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Day boards' }).click();
  await profileSaved;

  await server.sendRequest('POST', '/dev/boards', { body: { session: 'Day' } });
  const alert = await server.sendRequest<{ id: string }>('POST', '/dev/notices');

  await expect
    .poll(() => server.sendRequest('GET', `/dev/pushes?token=${token}`))
    .toMatchObject([{ data: { noticeId: alert.id } }]);
});

test('a new alert marks the bell at once', async ({ phone, page, server }) => {
  await phone.openSignedIn('/dispatch');
  await page.getByRole('button', { name: /^Alerts, \d+ unread/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  await server.sendRequest('POST', '/dev/notices');

  await expect(page.getByRole('button', { name: 'Alerts, 1 unread' })).toBeVisible();
});
