import type { Thread } from 'src/api/generated';

import { logShift, pressButton } from '../support/backup';
import { publishDayBoard } from '../support/boards';
import { createPost, getPostRow, writePost } from '../support/community';
import { captureScreen } from '../support/screenshots';
import { expect, RECOVERY_TIMEOUT, test } from './support/fixtures';
import {
  countCloudShifts,
  getBackedUpStatus,
  getBoardStaleBanner,
  getLiveBadge,
  openLiveBoard,
  openSyncedTimebook,
} from './support/phones';

const OUTAGE_MESSAGE = /^Tideflats is unavailable right now/;
const DRAFT_MESSAGE = /^Tideflats is unavailable right now.*Your draft is saved\.$/;

test('a crash while four phones sync, post, reply and read loses and repeats nothing', async ({
  phone: syncingPhone,
  addPhone,
  server,
  deployment,
}) => {
  const postingPhone = await addPhone();
  const replyingPhone = await addPhone();
  const readingPhone = await addPhone();
  const postId = await createPost(server, { title: 'Which gate is open?' });
  const { token } = await openSyncedTimebook(server, [syncingPhone]);
  await postingPhone.openSignedIn('/community', { displayName: 'Wren' });
  await replyingPhone.openSignedIn(`/posts/${postId}`, { displayName: 'Robin' });
  await readingPhone.openSignedIn('/community');
  const replyField = replyingPhone.page.getByRole('textbox', { name: 'Reply' });
  await replyField.fill('Acknowledged before the crash.');
  await pressButton(replyingPhone.page, 'Send reply');
  await expect(replyField).toHaveValue('');
  await replyField.fill('Sent during the crash.');

  await deployment.stopServiceDuringWrites(
    'postgresql',
    ['timebook_records', 'posts', 'replies'],
    async () => {
      await logShift(syncingPhone.page, 'Day', 'Lasher');
      await writePost(postingPhone.page, 'Posted during the crash');
      await pressButton(replyingPhone.page, 'Send reply');
    },
  );

  await test.step('each phone explains the outage and keeps what was typed', async () => {
    await expect(syncingPhone.page.getByRole('button', { name: '1 change waiting' })).toBeVisible();
    await expect(postingPhone.page.getByText(DRAFT_MESSAGE)).toBeVisible();
    await expect(postingPhone.page.getByRole('textbox', { name: 'Message' })).toHaveValue(
      'Details inside.',
    );
    await expect(replyingPhone.page.getByText(DRAFT_MESSAGE)).toBeVisible();
    await expect(replyField).toHaveValue('Sent during the crash.');
    await getPostRow(readingPhone.page, 'Which gate is open').click();
    await expect(readingPhone.page.getByText(OUTAGE_MESSAGE)).toBeVisible();
    await captureScreen(postingPhone.page, 'faults/postgresql-new-post');
    await captureScreen(replyingPhone.page, 'faults/postgresql-reply');
    await captureScreen(readingPhone.page, 'faults/postgresql-thread');
  });

  await deployment.startService('postgresql');

  await test.step('the sync and the read recover without a tap', async () => {
    await expect(getBackedUpStatus(syncingPhone.page)).toBeVisible(RECOVERY_TIMEOUT);
    await expect(readingPhone.page.getByText('Acknowledged before the crash.')).toBeVisible(
      RECOVERY_TIMEOUT,
    );
    expect(await countCloudShifts(server, token)).toBe(2);
  });

  await test.step('each draft, sent again, is stored once', async () => {
    await pressButton(postingPhone.page, 'Post');
    await pressButton(replyingPhone.page, 'Send reply');
    await expect(readingPhone.page.getByText('Sent during the crash.')).toBeVisible();
    const { replies } = await server.sendRequest<Thread>('GET', `/posts/${postId}`, { token });
    expect(replies.map(({ body }) => body)).toEqual([
      'Acknowledged before the crash.',
      'Sent during the crash.',
    ]);
    await pressButton(readingPhone.page, 'Back');
    await expect(getPostRow(readingPhone.page, 'Posted during the crash')).toHaveCount(1);
  });
});

test('an app that starts during the outage stays signed in and gets the next board', async ({
  phone,
  page,
  server,
  deployment,
}) => {
  await openLiveBoard(phone, server, 'Example Delta');

  await deployment.stopService('postgresql');
  await phone.open('/dispatch');
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(getBoardStaleBanner(page)).toHaveText(OUTAGE_MESSAGE);
  await expect(page.getByText('Example Delta')).toBeVisible();
  await captureScreen(page, 'faults/postgresql-dispatch');
  await deployment.startService('postgresql');

  await expect(getLiveBadge(page)).toBeVisible(RECOVERY_TIMEOUT);
  await publishDayBoard(server, 'Example Echo');
  await expect(page.getByText('Example Echo')).toBeVisible();
  await expect(getBoardStaleBanner(page)).toBeHidden();
});
