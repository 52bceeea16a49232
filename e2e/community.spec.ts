import { createPost, getPostRow, reportContent, writePost } from './support/community';
import { expect, test } from './support/fixtures';

test('acceptance check 10: three reports take a post off the list for the others', async ({
  phone,
  page,
  addPhone,
  server,
}) => {
  const postId = await createPost(server, { title: 'Reported by three' });
  await phone.openSignedIn('/community');
  await expect(getPostRow(page, 'Reported by three')).toBeVisible();
  const reporter = await addPhone();

  for (let index = 0; index < 3; index++) {
    await reporter.openSignedIn(`/posts/${postId}`);
    await reporter.page.getByRole('button', { name: /^Report this post/ }).click();
    await reporter.page.getByRole('radio', { name: /^Spam/ }).click();
    await reporter.page.getByRole('button', { name: 'Send report' }).click();
    await expect(reporter.page.getByText('Reported. An editor')).toBeVisible();
  }

  await expect(getPostRow(page, 'Reported by three')).toBeHidden();
});

test('the author sees a hidden post as under review', async ({ phone, page, server }) => {
  const { token } = await phone.openSignedIn('/community');
  const postId = await createPost(server, { title: 'My hidden post' }, token);

  await reportContent(server, 'post', postId, 3);

  await expect(getPostRow(page, 'My hidden post')).toContainText('Under review');
});

test('an editor restores a hidden post from the Report queue', async ({ phone, page, server }) => {
  const postId = await createPost(server, { title: 'Wrongly reported' });
  await reportContent(server, 'post', postId, 3);
  await phone.openSignedIn('/report-queue', { isEditor: true });
  await expect(page.getByText('Wrongly reported')).toBeVisible();

  await page.getByRole('button', { name: 'Restore' }).first().click();
  await expect(page.getByText('Wrongly reported')).toBeHidden();
  await phone.open('/community');

  await expect(getPostRow(page, 'Wrongly reported')).toBeVisible();
});

test('a retry after a lost response posts once', async ({ phone, page, server }) => {
  await phone.openSignedIn('/community', { displayName: 'Wren' });
  let isResponseLost = true;
  await page.route(`${server.url}/posts`, async (route) => {
    if (route.request().method() !== 'POST' || !isResponseLost) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await writePost(page, 'Sent twice');
  await expect(page.getByText(/Your draft is saved/)).toBeVisible();

  isResponseLost = false;
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getPostRow(page, 'Sent twice')).toHaveCount(1);
});

test('a first reply asks for a name and appears under it', async ({ phone, page, server }) => {
  await phone.openSignedIn(`/posts/${await createPost(server, { title: 'Question' })}`);

  await page.getByRole('textbox', { name: 'Reply' }).fill('Try gate 3.');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Robin');
  await page.getByRole('button', { name: 'Send reply' }).click();

  await expect(page.getByRole('heading', { name: '1 reply' })).toBeVisible();
  await expect(page.getByText('Robin', { exact: true })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('');
});

test('an author deletes their post', async ({ phone, page }) => {
  await phone.openSignedIn('/community', { displayName: 'Wren' });
  await writePost(page, 'Second thoughts');

  await page.getByRole('button', { name: 'Delete your post' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Write a post' })).toBeVisible();
  await expect(getPostRow(page, 'Second thoughts')).toBeHidden();
});

test('a blocked author is hidden until unblocked', async ({ phone, page, server }) => {
  await createPost(server, { title: 'From a blocked author' });
  await phone.openSignedIn('/community');
  await getPostRow(page, 'From a blocked author').click();

  await page.getByRole('button', { name: /block Avery/ }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByRole('button', { name: 'Write a post' })).toBeVisible();
  await expect(getPostRow(page, 'From a blocked author')).toBeHidden();

  await phone.open('/blocked');
  await page.getByRole('button', { name: 'Unblock' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await phone.open('/community');
  await expect(getPostRow(page, 'From a blocked author')).toBeVisible();
});

test('scrolling loads older threads', async ({ phone, page, server }) => {
  for (let index = 0; index < 35; index++) {
    const { token } = await server.createSession({ workerClass: 'C' });
    await createPost(server, { title: `Thread ${index} of C`, audience: 'C' }, token);
  }
  await phone.openSignedIn('/community', { workerClass: 'C' });
  await page.getByRole('radio', { name: 'C class' }).click();
  await getPostRow(page, 'Thread 34 of C').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getPostRow(page, 'Thread 0 of C')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a long thread scrolls to the reply just sent', async ({ phone, page, server }) => {
  const { token } = await server.createSession({ displayName: 'Avery' });
  const postId = await createPost(server, { title: 'Long thread' }, token);
  for (let index = 0; index < 25; index++) {
    const body = { id: crypto.randomUUID(), body: `Reply ${index}` };
    await server.sendRequest('POST', `/posts/${postId}/replies`, { token, body });
  }
  await phone.openSignedIn(`/posts/${postId}`, { displayName: 'Wren' });

  await page.getByRole('textbox', { name: 'Reply' }).fill('The last word.');
  await page.getByRole('button', { name: 'Send reply' }).click();

  await expect(page.getByRole('button', { name: 'Delete your reply' })).toBeInViewport();
});
