import type { ModerationPage, PostPage } from 'src/api/generated';

import { createPost, reportContent } from '../support/community';
import { expect, test } from '../support/fixtures';
import { createVirtualAuthenticator } from '../support/passkeys';
import { captureScreen } from '../support/screenshots';

test('discussion', async ({ phone, page }) => {
  await phone.openSignedIn('/community', { email: 'worker@example.com' });
  await expect(page.getByText('Train across the road')).toBeVisible();
  await captureScreen(page, 'community');

  await page.getByText('Train across the road').click();
  await expect(page.getByText('3 replies')).toBeVisible();
  await captureScreen(page, 'community-thread');

  await page.getByRole('button', { name: /^Report this post/ }).click();
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await captureScreen(page, 'community-report');

  await phone.setOffline(true);
  await phone.open('/community');
  await expect(page.getByText(/Posts as of/)).toBeVisible();
  await captureScreen(page, 'community-offline');
});

test('discussion without posts', async ({ phone, page }) => {
  await phone.openSignedIn('/community', { workerClass: 'C' });
  await page.getByRole('radio', { name: 'C class' }).click();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await captureScreen(page, 'community-empty');

  await phone.open(`/posts/${crypto.randomUUID()}`);
  await expect(page.getByText('Not available')).toBeVisible();
  await captureScreen(page, 'community-thread-unavailable');
});

test('a first post and a first reply', async ({ phone, page, server }) => {
  const { token } = await phone.openSignedIn('/new-post');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin');
  await page.getByRole('textbox', { name: 'Title' }).fill('Parking at West Sitcum');
  await page.getByRole('textbox', { name: 'Message' }).fill('Is the north lot open again?');
  await captureScreen(page, 'community-new-post');

  const { items } = await server.sendRequest<PostPage>('GET', '/posts', { token });
  await phone.open(`/posts/${items[1]?.id}`);
  await page.getByRole('textbox', { name: 'Reply' }).fill('I took two hoots last week.');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin');
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByText(/Your draft is saved/)).toBeVisible();
  await captureScreen(page, 'community-reply-failed');
});

test('moderation', async ({ phone, page, server }) => {
  const displayName = 'Bartholomew Featherstonehaugh-Sample III';
  const { token } = await phone.openSignedIn('/report-queue', { isEditor: true, displayName });
  const title = 'Everything that went wrong at the Pierce County gate on Tuesday night';
  const postId = await createPost(server, { title, audience: 'B' }, token);
  await reportContent(server, 'post', postId, 3);
  const photosPath = '/moderation/items?contentType=photo';
  const photos = await server.sendRequest<ModerationPage>('GET', photosPath, { token });
  await reportContent(server, 'photo', photos.items[0]!.contentId, 1);
  await expect(page.getByText(/^Photo by/)).toBeVisible();
  await captureScreen(page, 'report-queue');

  await phone.open('/community');
  await expect(page.getByText('Under review')).toBeVisible();
  await captureScreen(page, 'community-under-review');

  await page.getByText(title).click();
  await expect(page.getByText('No replies yet')).toBeVisible();
  await captureScreen(page, 'community-thread-under-review');

  const blocker = await phone.openSignedIn('/blocked');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'blocked-empty');

  const body = { contentType: 'post', contentId: postId };
  await server.sendRequest('POST', '/blocks', { token: blocker.token, body });
  await expect(page.getByText(displayName)).toBeVisible();
  await captureScreen(page, 'blocked');
});

test('passkeys, devices and account deletion', async ({ phone, page, server }) => {
  const { profile } = await phone.openSignedIn('/passkeys');
  await expect(page.getByText('Skip the code')).toBeVisible();
  await captureScreen(page, 'passkeys-empty');

  const passkeyPage = await createVirtualAuthenticator(page).openPasskeyPage('Add a passkey');
  // The page takes its theme from the app, not from the system's setting.
  await passkeyPage.evaluate(() => {
    const darkScheme = matchMedia('(prefers-color-scheme: dark)');
    darkScheme.onchange = ({ matches }) => {
      document.documentElement.dataset.theme = matches ? 'dark' : 'light';
    };
  });
  await captureScreen(passkeyPage, 'passkey-page');

  await passkeyPage.getByRole('button', { name: 'Create passkey' }).click();
  await expect(page.getByText('Added just now')).toBeVisible();
  await captureScreen(page, 'passkeys');

  await server.createSession({ email: profile.email });
  await phone.open('/devices');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(page, 'devices');

  await phone.open('/settings');
  await page.getByRole('button', { name: /^Name on your posts/ }).click();
  await captureScreen(page, 'display-name');

  await phone.open('/delete-account');
  await expect(page.getByText('What is deleted')).toBeVisible();
  await captureScreen(page, 'delete-account');
});
